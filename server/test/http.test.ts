import { DataSource } from 'typeorm';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { ThrottlerStorage } from '@nestjs/throttler';
import { startTestServer, type TestServer } from './support/test-server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const ITEM = {
  category: 'watches_jewelry',
  condition: 'good',
  resaleLow: 10,
  resaleHigh: 20,
  quickSale: 12,
  listPrice: 25,
};

async function createListing(fields) {
  const request = { item: ITEM, marketplace: 'ebay', style: 'seo', ...fields };
  return (await server.createDevice().http.post('/listings').send(request).expect(200)).body;
}

it('serves /health without a device ID', async () => {
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
});

it('rejects a device ID that is not a UUID', async () => {
  const { body } = await server
    .createDevice({ 'X-Device-Id': 'me' })
    .http.get('/rates')
    .expect(400);
  expect(body).toEqual({ code: 'invalid_request', message: 'Header X-Device-Id must be a UUID.' });
});

it.each([
  ['malformed JSON', 400, 'invalid_request', '{"brand":'],
  [
    'a JSON body over the limit',
    413,
    'request_too_large',
    JSON.stringify({ brand: 'x'.repeat(200_000) }),
  ],
])('rejects %s', async (_name, status, code, body) => {
  const response = await server
    .createDevice()
    .http.post('/valuations/reprice')
    .type('json')
    .send(body);
  expect(response).toMatchObject({ status, body: { code } });
});

it('names the expected content type when the body is not JSON', async () => {
  const { body } = await server
    .createDevice()
    .http.post('/listings')
    .type('form')
    .send('{}')
    .expect(400);
  expect(body.message).toContain('Content-Type: application/json');
});

it.each([
  [{ language: null, price: null, profile: null }, {}],
  [{ item: { ...ITEM, model: null, facts: { size: null } } }, {}],
  [{ currency: 'eur' }, { currency: 'EUR' }],
  [{ language: 'de-DE' }, { language: 'de' }],
  [{ language: 'pt_BR' }, { language: 'pt' }],
])('reads the fields %j as %j', async (fields, canonicalFields) => {
  expect(await createListing(fields)).toEqual(await createListing(canonicalFields));
});

it('responds 503, not 429, over the rate limit', async () => {
  const blockedRecord = {
    totalHits: 1e6,
    timeToExpire: 30,
    isBlocked: true,
    timeToBlockExpire: 30,
  };
  vi.spyOn(server.app.get<ThrottlerStorage>(ThrottlerStorage), 'increment').mockResolvedValueOnce(
    blockedRecord,
  );
  expect(await server.createDevice().http.get('/rates')).toMatchObject({
    status: 503,
    headers: { 'retry-after': '30' },
  });
});

it('logs a request without its device ID or idempotency key', async () => {
  const device = server.createDevice();
  await device.http.delete('/valuations/secret-draft-key');

  await expect.poll(() => server.logLines.join()).toContain('DELETE /valuations/:id 204');
  expect(server.logLines.join()).not.toMatch(new RegExp(`${device.id}|secret-draft-key`));
});

it('describes request bodies in the OpenAPI document', async () => {
  const document = await (await fetch(`${server.url}/openapi.json`)).json();
  const { schema } =
    document.paths['/valuations/reprice'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual(['valuationId', 'brand', 'model', 'condition']);
});

it('has migrations that match the entities', async () => {
  const { upQueries } = await server.app.get(DataSource).driver.createSchemaBuilder().log();
  expect(upQueries.map(({ query }) => query)).toEqual([]);
});
