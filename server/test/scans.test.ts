import { arePricesOrdered, MAX_PHOTO_BYTES, valuationSchema } from '@tagworth/contract';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { PhotoIdentifier } from '../src/identification/identification';
import { MAX_QUEUED_SCANS } from '../src/valuations/scan-queue';
import { pauseIdentification } from './support/fake-photo-identifier';
import { createSolidImage } from './support/test-device';
import { startTestServer, type TestServer } from './support/test-server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

describe('POST /valuations', () => {
  it('returns a valuation with ordered prices', async () => {
    const valuation = valuationSchema.parse((await server.createDevice().scanPhoto()).body);
    expect(valuation).toMatchObject({ brand: 'Casio', category: 'watches_jewelry' });
    expect(arePricesOrdered(valuation)).toBe(true);
  });

  it('stores the photo upright and without metadata', async () => {
    const photo = await createSolidImage(64, 48)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .jpeg()
      .toBuffer();
    const { body } = await server.createDevice().scanPhoto({ photo });

    const storedPhoto = await (await server.fetchPublicUrl(body.remotePhotoUrl)).arrayBuffer();
    const { width, height, exif } = await sharp(storedPhoto).metadata();
    expect({ width, height, exif }).toEqual({ width: 48, height: 64, exif: undefined });
  });

  it('reports an unidentified photo with its cause, and neither counts nor stores it', async () => {
    vi.spyOn(server.app.get(PhotoIdentifier), 'identifyItem').mockResolvedValueOnce({
      status: 'not_identified',
      cause: 'too_dark',
    });
    const device = server.createDevice();
    const initialFileCount = await server.countMediaFiles();

    expect(await device.scanPhoto()).toMatchObject({
      status: 422,
      body: { code: 'not_identified', cause: 'too_dark' },
    });
    expect((await device.getQuota()).scansUsed).toBe(0);
    expect(await server.countMediaFiles()).toBe(initialFileCount);
  });

  it.each([
    ['a text file', 415, 'unreadable_photo', async () => Buffer.from('not an image')],
    ['an empty file', 415, 'unreadable_photo', async () => Buffer.alloc(0)],
    [
      'a file one byte over 20 MB',
      413,
      'photo_too_large',
      async () => Buffer.alloc(MAX_PHOTO_BYTES + 1),
    ],
    ['a 40 MB file', 413, 'photo_too_large', async () => Buffer.alloc(2 * MAX_PHOTO_BYTES)],
    [
      'an image over 64 megapixels',
      413,
      'photo_too_large',
      () => createSolidImage(8100, 8000).jpeg().toBuffer(),
    ],
  ])('rejects %s without counting a scan', async (_name, status, code, createPhoto) => {
    const device = server.createDevice();
    expect(await device.scanPhoto({ photo: await createPhoto() })).toMatchObject({
      status,
      body: { code },
    });
    expect((await device.getQuota()).scansUsed).toBe(0);
  });

  it('rejects a request without a photo part', async () => {
    const response = await server.createDevice().http.post('/valuations').send({});
    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
  });

  it('responds 503 with Retry-After while the queue is full', async () => {
    const identification = pauseIdentification(server.app.get(PhotoIdentifier));
    const scans = Array.from({ length: MAX_QUEUED_SCANS + 1 }, () =>
      server.createDevice().scanPhoto(),
    );

    expect(await Promise.race(scans)).toMatchObject({
      status: 503,
      headers: { 'retry-after': '5' },
    });
    identification.resume();
    const responses = await Promise.all(scans);
    expect(responses.filter(response => response.ok)).toHaveLength(MAX_QUEUED_SCANS);
  });
});

it('values the demo photo without counting or storing it', async () => {
  const device = server.createDevice();
  const { body } = await device.http.post('/valuations/demo').expect(200);

  expect((await server.fetchPublicUrl(body.remotePhotoUrl)).status).toBe(200);
  expect((await device.getQuota()).scansUsed).toBe(0);
  expect((await device.repriceValuation(body)).status).toBe(404);
});

describe('DELETE /valuations/:id', () => {
  it("deletes the whole scan by a later valuation's ID", async () => {
    const device = server.createDevice();
    const { body: firstValuation } = await device.scanPhoto();
    const { body: secondValuation } = await device.repriceValuation(firstValuation);

    await device.http.delete(`/valuations/${secondValuation.id}`).expect(204);
    expect((await device.repriceValuation(firstValuation)).status).toBe(404);
  });

  it("deletes the photo by the draft's idempotency key", async () => {
    const device = server.createDevice();
    const { body } = await device.scanPhoto({ key: 'draft-1' });

    await device.http.delete('/valuations/draft-1').expect(204);
    expect((await server.fetchPublicUrl(body.remotePhotoUrl)).status).toBe(404);
  });

  it("leaves another device's scan intact", async () => {
    const owner = server.createDevice();
    const { body } = await owner.scanPhoto();

    await server.createDevice().http.delete(`/valuations/${body.id}`);
    expect((await owner.repriceValuation(body)).status).toBe(201);
  });
});
