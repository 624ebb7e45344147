import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { QUOTA } from '../../test/stand-in-backend/responses';
import { createHttpBackend } from './httpBackend';

const CALLER = { deviceId: 'device-id', isPro: true, timeZone: 'Asia/Tokyo' };

let server: Server;
let requestHeaders: IncomingHttpHeaders;

afterEach(() => {
  server?.close();
  server?.closeAllConnections();
});

/** Starts a loopback server with one fixed response, and returns a client for it. */
async function startServer(status: number, body: unknown) {
  server = createServer((request, response) => {
    requestHeaders = request.headers;
    response.writeHead(status).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return createHttpBackend(`http://127.0.0.1:${port}/`).createClient(() => CALLER);
}

test('identifies the caller in headers', async () => {
  const client = await startServer(200, QUOTA);

  await client.getQuota();

  expect(requestHeaders).toMatchObject({
    'x-device-id': 'device-id',
    'x-is-pro': 'true',
    'x-time-zone': 'Asia/Tokyo',
  });
});

test.each([
  [429, { code: 'quota_exceeded', message: '' }, { code: 'quota_exceeded' }],
  [
    422,
    { code: 'not_identified', message: '', cause: 'blurred' },
    { notIdentifiedCause: 'blurred' },
  ],
  [429, 'Rate limit of a proxy', { code: 'internal_error' }],
  [502, 'Bad gateway', { code: 'unreachable' }],
  [200, 'Login page of a captive portal', { code: 'internal_error' }],
])('maps status %i with body %j to %j', async (status, body, expectedError) => {
  const client = await startServer(status, body);
  await expect(client.getQuota()).rejects.toMatchObject(expectedError);
});

test('reports a dropped connection as unreachable', async () => {
  const client = await startServer(200, QUOTA);
  server.prependListener('request', request => request.socket.destroy());

  await expect(client.getQuota()).rejects.toMatchObject({ code: 'unreachable' });
});

test.each([
  ['https://new.example/', '/media/a.jpg', 'https://new.example/media/a.jpg'],
  ['https://new.example/api', '/media/a.jpg', 'https://new.example/api/media/a.jpg'],
  ['https://new.example/api', '/api/media/a.jpg', 'https://new.example/api/media/a.jpg'],
])('with base URL %s, resolves %s to %s', (baseUrl, path, expectedUrl) => {
  const client = createHttpBackend(baseUrl).createClient(() => CALLER);
  expect(client.resolveUrl(path)).toBe(expectedUrl);
});
