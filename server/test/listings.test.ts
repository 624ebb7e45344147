import { listingSchema } from '@tagworth/contract';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { RatesService } from '../src/rates/rates.service';
import { startTestServer } from './support/test-server';

const WATCH = {
  category: 'watches_jewelry',
  itemType: 'wristwatch',
  brand: 'Casio',
  model: 'A168',
  condition: 'good',
  resaleLow: 16,
  quickSale: 18.2,
  resaleHigh: 28,
  listPrice: 31.7,
};
const REQUEST = { item: WATCH, marketplace: 'ebay', style: 'seo' };

describe('POST /listings', () => {
  let server;

  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.stop());

  function postListing(overrides = {}) {
    return server
      .createDevice()
      .http.post('/listings')
      .send({ ...REQUEST, ...overrides });
  }

  test('returns a listing that matches the contract', async () => {
    const { body } = await postListing().expect(200);
    expect(listingSchema.parse(body)).toMatchObject({
      title: 'Casio A168 Watch - Good Condition',
      price: 32,
      conditionLabel: 'Used',
      restriction: null,
    });
  });

  test('converts the price at the latest rate', async () => {
    await server.app
      .get(RatesService)
      .addTable({ date: '2999-01-01', rates: { USD: 1, JPY: 150 } });
    const { body } = await postListing({ language: 'ja', currency: 'JPY' }).expect(200);
    expect(body.description).toContain('4,800円');
  });

  test('falls back to the category for a type that the catalog lacks', async () => {
    const { body } = await postListing({ item: { ...WATCH, itemType: 'removed_type' } }).expect(
      200,
    );
    expect(body.title).toBe('Casio A168 - Good Condition');
  });

  test.each([
    ['an unknown marketplace', { marketplace: 'amazon' }],
    ['a negative price', { price: -5 }],
    ['a fractional variant', { variant: 1.5 }],
    ['a 301-character flaw', { item: { ...WATCH, facts: { flaws: 'x'.repeat(301) } } }],
  ])('rejects %s', async (_, overrides) => {
    const { body } = await postListing(overrides).expect(400);
    expect(body.code).toBe('invalid_request');
  });

  test('requires a device ID', async () => {
    const { body } = await supertest(server.url).post('/listings').send(REQUEST).expect(400);
    expect(body.code).toBe('invalid_request');
  });
});
