import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Client } from 'pg';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createDatabaseUrl } from '../src/database/local-database';
import { findFreePort, type ServerProcess, startServerProcess } from './support/server-process';
import { createTestDatabase } from './support/test-database';
import { createTestDevice } from './support/test-device';

const WATCH_PHOTO_PATH = path.resolve(__dirname, '../../test/fixtures/photos/watch.jpg');

let database, environment, photo: Buffer;
let servers: ServerProcess[] = [];

beforeAll(async () => {
  photo = await readFile(WATCH_PHOTO_PATH);
  database = await createTestDatabase();
  environment = {
    DATABASE_URL: database.url,
    MEDIA_DIR: await mkdtemp(path.join(tmpdir(), 'tagworth-media-')),
  };
  // Started together on an empty database, so that they race to migrate it.
  servers = await Promise.all([startServerProcess(environment), startServerProcess(environment)]);
});
afterAll(async () => {
  await Promise.all(servers.map(server => server.stop()));
  await database.drop();
  await rm(environment.MEDIA_DIR, { recursive: true });
});

/** Returns one client per server, all with the same device ID. */
function createClients(serverProcesses: ServerProcess[]) {
  const headers = { 'X-Device-Id': crypto.randomUUID() };
  return serverProcesses.map(server => createTestDevice(server.url, headers));
}

describe('two processes on one database and media directory', () => {
  it('enforce one quota', async () => {
    const statuses = await Promise.all(
      createClients(servers).map(client => client.scanConcurrently(4, { photo })),
    );
    expect(statuses.flat().sort()).toEqual([201, 201, 201, 201, 201, 429, 429, 429]);
  });

  it("serve each other's valuations and photos", async () => {
    const [firstClient, secondClient] = createClients(servers);
    const { body: valuation } = await firstClient.scanPhoto({ photo });
    const { body: repricedValuation } = await secondClient.repriceValuation(valuation).expect(201);
    expect((await fetch(repricedValuation.remotePhotoUrl)).status).toBe(200);
  });
});

it('counts nothing when the server is killed between counting and storing a scan', async () => {
  const killedServer = await startServerProcess(environment);
  const connection = new Client(database.url);
  onTestFinished(() => killedServer.stop('SIGKILL'));
  onTestFinished(() => connection.end());
  const [killedClient, survivingClient] = createClients([killedServer, servers[0]]);

  // The table lock suspends the scan's transaction after it has updated the quota.
  await connection.connect();
  await connection.query('BEGIN; LOCK TABLE valuations IN SHARE MODE');
  const scanResult = killedClient.scanPhoto({ photo }).catch(error => error);
  const blockedInsertQuery = `SELECT FROM pg_locks WHERE relation = 'valuations'::regclass AND NOT granted`;
  await expect
    .poll(async () => (await connection.query(blockedInsertQuery)).rowCount, { timeout: 30_000 })
    .toBe(1);
  await killedServer.stop('SIGKILL');
  await connection.query('ROLLBACK');

  expect(await scanResult).toMatchObject({ code: 'ECONNRESET' });
  expect((await survivingClient.scanPhoto({ photo })).status).toBe(201);
  expect((await survivingClient.getQuota()).scansUsed).toBe(1);
}, 120_000);

describe('start-up failure', () => {
  it('prints one line when the database is unreachable', async () => {
    const DATABASE_URL = `postgresql://127.0.0.1:${await findFreePort()}/tagworth`;
    await expect(startServerProcess({ ...environment, DATABASE_URL })).rejects.toThrow(
      /^Tagworth failed to start\. PostgreSQL is unreachable.*DATABASE_URL.*$/,
    );
  });

  it('prints one line when the database does not exist', async () => {
    const DATABASE_URL = createDatabaseUrl('tagworth_missing');
    await expect(startServerProcess({ ...environment, DATABASE_URL })).rejects.toThrow(
      /^Tagworth failed to start\..*createdb NAME.*$/,
    );
  });
});
