import { mkdir, rm, writeFile } from 'node:fs/promises';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
  vi,
} from 'vitest';
import { isConnectionError } from '../src/database/connection-errors';
import { createDataSource } from '../src/database/create-data-source';
import { PhotoIdentifier } from '../src/identification/identification';
import { MediaStorage } from '../src/media/media-storage';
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

/** A file at the directory's path blocks access for root too, which permissions would not. */
async function blockMediaDirectory() {
  await rm(server.settings.mediaDirectory, { recursive: true });
  await writeFile(server.settings.mediaDirectory, '');
}

async function restoreMediaDirectory() {
  await rm(server.settings.mediaDirectory);
  await mkdir(server.settings.mediaDirectory);
}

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

  it('fails a scan with 503 when the connection is lost just before the commit', async () => {
    const device = server.createDevice();
    vi.spyOn(server.app.get(MediaStorage), 'writeFile').mockImplementationOnce(async () => {
      await proxy.stop();
      await device.http.get('/health').expect(503);
    });
    const { status } = await device.scanPhoto();
    await proxy.start();

    expect(status).toBe(503);
    expect((await device.getQuota()).scansUsed).toBe(0);
  });
});

describe('unresponsive database', () => {
  const QUERY_TIMEOUT_MS = 2_000;

  async function runStalledTransaction() {
    const stallingProxy = await startDatabaseProxy(database.url);
    const dataSource = await createDataSource(stallingProxy.url, QUERY_TIMEOUT_MS);
    onTestFinished(async () => {
      await stallingProxy.stop();
      await dataSource.destroy();
    });
    const error = await dataSource
      .transaction(manager => {
        stallingProxy.stallConnections();
        return manager.query('SELECT 1');
      })
      .catch(queryError => queryError);
    return { dataSource, error };
  }

  it('times out a query with a connection error', async () => {
    const { error } = await runStalledTransaction();
    expect(isConnectionError(error)).toBe(true);
  });

  it('does not reuse the connection of a query that timed out', async () => {
    const { dataSource } = await runStalledTransaction();
    expect(await dataSource.query('SELECT 1 AS value')).toEqual([{ value: 1 }]);
  });
});

it('fails a scan with 503 while the media directory is unwritable, and counts only its retry', async () => {
  const device = server.createDevice();
  await blockMediaDirectory();
  expect(await device.scanPhoto()).toMatchObject({
    status: 503,
    body: { message: 'Media storage is not writable. Retry later.' },
  });

  await restoreMediaDirectory();
  expect((await device.scanPhoto()).status).toBe(201);
  expect((await device.getQuota()).scansUsed).toBe(1);
});

describe('inaccessible media directory', () => {
  let device, valuationId;
  beforeEach(async () => {
    device = server.createDevice();
    valuationId = (await device.scanPhoto()).body.id;
    await blockMediaDirectory();
  });
  afterEach(restoreMediaDirectory);

  it('fails a report with 503', async () => {
    const request = { valuationId, currency: 'USD', language: 'en' };
    expect((await device.http.post('/reports').send(request)).status).toBe(503);
  });

  it('fails a deletion with 503', async () => {
    expect((await device.http.delete(`/valuations/${valuationId}`)).status).toBe(503);
  });
});
