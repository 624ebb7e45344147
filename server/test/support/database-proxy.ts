import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { Client } from 'pg';
import { findFreePort } from './server-process';

/** A TCP proxy to PostgreSQL, so that a test can simulate an outage without stopping the shared server. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new Client(databaseUrl);
  const upstreamAddress = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const clientSockets = new Set<Socket>();
  const server = createServer(clientSocket => {
    clientSockets.add(clientSocket);
    pipeline(clientSocket, connect(upstreamAddress), clientSocket, () =>
      clientSockets.delete(clientSocket),
    );
  });

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.searchParams.delete('host');
  proxyUrl.host = `127.0.0.1:${await findFreePort()}`;

  const proxy = {
    url: proxyUrl.href,
    async start() {
      await once(server.listen(Number(proxyUrl.port), proxyUrl.hostname), 'listening');
    },
    /** Stops forwarding queries on the open connections, without closing them. */
    stallConnections() {
      clientSockets.forEach(socket => socket.unpipe());
    },
    async stop() {
      const closed = once(server.close(), 'close');
      clientSockets.forEach(socket => socket.destroy());
      await closed;
    },
  };
  await proxy.start();
  return proxy;
}
