import { once } from 'node:events';
import { afterAll, afterEach, beforeAll, expect, it, vi } from 'vitest';
import { Clock } from '../src/config/clock';
import { PhotoIdentifier } from '../src/identification/identification';
import { pauseIdentification } from './support/fake-photo-identifier';
import { createSolidImage } from './support/test-device';
import { startTestServer, type TestServer } from './support/test-server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.stop());

function setServerTime(timestamp: string) {
  vi.spyOn(server.app.get(Clock), 'getCurrentTime').mockReturnValue(new Date(timestamp));
}

it('counts a successful scan', async () => {
  const device = server.createDevice();
  await device.scanPhoto();
  expect(await device.getQuota()).toMatchObject({ scansUsed: 1, scansLeft: 4 });
});

it('grants the last scan to exactly one of 20 concurrent requests', async () => {
  const device = server.createDevice();
  await device.scanConcurrently(4);
  expect(await device.scanConcurrently(20)).toEqual([201, ...Array(19).fill(429)]);
});

it('replays a lost response for free, even with no scans left', async () => {
  const device = server.createDevice();
  await device.scanConcurrently(4);
  const lostResponse = await device.scanPhoto({ key: 'draft' });

  expect(await device.scanPhoto({ key: 'draft' })).toMatchObject({
    status: 201,
    body: lostResponse.body,
  });
  expect((await device.getQuota()).scansUsed).toBe(5);
});

it('counts concurrent requests with one idempotency key once', async () => {
  const device = server.createDevice();
  expect(await device.scanConcurrently(6, { key: 'draft' })).toEqual(Array(6).fill(201));
  expect((await device.getQuota()).scansUsed).toBe(1);
});

it('scopes idempotency keys to the device', async () => {
  const firstResponse = await server.createDevice().scanPhoto({ key: 'draft' });
  const secondResponse = await server.createDevice().scanPhoto({ key: 'draft' });
  expect(secondResponse.body.id).not.toBe(firstResponse.body.id);
});

it('does not count a scan whose client disconnected', async () => {
  const device = server.createDevice();
  const identification = pauseIdentification(server.app.get(PhotoIdentifier));
  const photo = await createSolidImage().jpeg().toBuffer();
  const request = device.http.post('/valuations').attach('photo', photo, 'photo.jpg');
  request.end(() => {});

  const aborted = once(await identification.waitForAbortSignal(), 'abort');
  request.abort();
  await aborted;
  identification.resume();

  // This scan queues behind the abandoned one, so both have finished when it returns.
  await device.scanPhoto();
  expect((await device.getQuota()).scansUsed).toBe(1);
});

it('lets a subscriber price 40 drafts in a row', async () => {
  const device = server.createDevice({ 'X-Is-Pro': 'true' });
  for (let draftIndex = 0; draftIndex < 40; draftIndex++) {
    expect((await device.scanPhoto()).status).toBe(201);
  }
});

it("resets at midnight in the device's time zone", async () => {
  const device = server.createDevice({ 'X-Time-Zone': 'Asia/Tokyo' });
  setServerTime('2027-01-31T23:30+09:00');
  await device.scanConcurrently(5);

  setServerTime('2027-02-01T00:30+09:00');
  expect(await device.getQuota()).toEqual({
    scansUsed: 0,
    scansLeft: 5,
    resetsAt: '2027-02-28T15:00:00.000Z',
  });
});

it('does not reset early for a device that changes its time zone', async () => {
  const device = server.createDevice({ 'X-Time-Zone': 'Pacific/Honolulu' });
  setServerTime('2027-02-01T00:30+09:00');
  await device.scanConcurrently(5);

  const sameDeviceInTokyo = server.createDevice({
    'X-Device-Id': device.id,
    'X-Time-Zone': 'Asia/Tokyo',
  });
  expect((await sameDeviceInTokyo.getQuota()).scansLeft).toBe(0);
});

it('does not repeat a month for a device that moves west', async () => {
  const device = server.createDevice({ 'X-Time-Zone': 'Asia/Tokyo' });
  setServerTime('2027-01-31T23:30+09:00');
  await device.scanPhoto();

  setServerTime('2027-02-01T00:30+09:00');
  const sameDeviceInHonolulu = server.createDevice({
    'X-Device-Id': device.id,
    'X-Time-Zone': 'Pacific/Honolulu',
  });
  expect((await sameDeviceInHonolulu.getQuota()).resetsAt).toBe('2027-03-01T10:00:00.000Z');
});
