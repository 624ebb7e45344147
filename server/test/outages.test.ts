import { mkdir, rm, writeFile } from 'node:fs/promises';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { PhotoIdentifier } from '../src/identification/identification';
import { startDatabaseProxy } from './support/database-proxy';
import { pauseIdentification } from './support/fake-photo-identifier';
import { createTestDatabase } from './support/test-database';
import { startTestServer, type TestServer } from './support/test-server';

let database, proxy;
let server: TestServer;
beforeAll(async () => {
  database = await createTestDatabase();
  proxy = await startDatabaseProxy(database.url);
  server = await startTestServer({ databaseUrl: proxy.url });
});
afterAll(async () => {
  await server.stop();
  await proxy.stop();
  await database.drop();
});

describe('database outage', () => {
  it('fails the health check until the database is back', async () => {
    await proxy.stop();
    const statusDuringOutage = (await fetch(`${server.url}/health`)).status;
    await proxy.start();

    expect([statusDuringOutage, (await fetch(`${server.url}/health`)).status]).toEqual([503, 200]);
  });

  it('fails a scan in progress with 503, and counts only its retry', async () => {
    const device = server.createDevice();
    const identification = pauseIdentification(server.app.get(PhotoIdentifier));
    const scan = device.scanPhoto({ key: 'draft' });
    await identification.waitForAbortSignal();
    await proxy.stop();
    identification.resume();
    expect(await scan).toMatchObject({
      status: 503,
      body: { message: 'The database is unavailable. Retry later.' },
    });

    await proxy.start();
    expect((await device.scanPhoto({ key: 'draft' })).status).toBe(201);
    expect((await device.getQuota()).scansUsed).toBe(1);
  });
});

it('fails a scan with 503 while the media directory is unwritable, and counts only its retry', async () => {
  const device = server.createDevice();
  const { mediaDirectory } = server.settings;
  // A file at the directory's path blocks writes for root too, which permissions would not.
  await rm(mediaDirectory, { recursive: true });
  await writeFile(mediaDirectory, '');
  expect(await device.scanPhoto()).toMatchObject({
    status: 503,
    body: { message: 'Media storage is not writable. Retry later.' },
  });

  await rm(mediaDirectory);
  await mkdir(mediaDirectory);
  expect((await device.scanPhoto()).status).toBe(201);
  expect((await device.getQuota()).scansUsed).toBe(1);
});
