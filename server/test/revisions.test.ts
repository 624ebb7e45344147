import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { PriceEstimator } from '../src/pricing/price-estimate';
import { startTestServer, type TestServer } from './support/test-server';

let server: TestServer;
let device: ReturnType<TestServer['createDevice']>;
let valuation;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  device = server.createDevice();
  valuation = (await device.scanPhoto()).body;
});
afterAll(() => server.stop());

describe('POST /valuations/reprice', () => {
  it('prices the edited details under a new ID', async () => {
    const { body } = await device.repriceValuation(valuation, {
      brand: 'Rolex',
      model: 'Submariner',
    });
    expect(body.id).not.toBe(valuation.id);
    expect(body.resaleLow).toBeGreaterThan(10 * valuation.resaleHigh);
  });

  it('counts no scan', async () => {
    await device.repriceValuation(valuation, { condition: 'fair' }).expect(201);
    expect((await device.getQuota()).scansUsed).toBe(1);
  });

  it('raises the confidence when the seller confirms the details', async () => {
    const { body } = await device.repriceValuation(valuation, { isConfirmed: true });
    expect(body.confidence).toBeGreaterThan(valuation.confidence);
  });

  it('does not treat an answered question as a confirmation', async () => {
    const { body } = await device.repriceValuation(valuation, { facts: { working: 'yes' } });
    expect(body.sources).toEqual(valuation.sources);
  });

  it('takes the type of a catalog model when the request names no type', async () => {
    const { body } = await device.repriceValuation(valuation, {
      brand: 'Apple',
      model: 'iPhone 13',
    });
    expect(body).toMatchObject({ itemType: 'smartphone', category: 'electronics' });
  });

  it('keeps the type that the seller chose while the brand and model are unchanged', async () => {
    const edits = { brand: 'Apple', model: 'iPhone 13', itemType: 'other_electronics' };
    const { body: editedValuation } = await device.repriceValuation(valuation, edits);
    const { body } = await device.repriceValuation(editedValuation, { condition: 'fair' });
    expect(body.itemType).toBe('other_electronics');
  });

  it('keeps the quantity and facts that a later request omits', async () => {
    const edits = { quantity: 4, facts: { flaws: 'Scratched clasp' } };
    const { body: editedValuation } = await device.repriceValuation(valuation, edits);
    expect(
      (await device.repriceValuation(editedValuation, { condition: 'fair' })).body,
    ).toMatchObject(edits);
  });

  it('accepts any brand of up to 60 characters', async () => {
    const brand = '<b>"Ünïcode" 🙂</b>'.padEnd(60, 'x');
    expect((await device.repriceValuation(valuation, { brand })).body.brand).toBe(brand);
  });

  it('drops characters that the database cannot store', async () => {
    expect((await device.repriceValuation(valuation, { brand: 'Sei\0ko\uD83D' })).body.brand).toBe(
      'Seiko',
    );
  });

  it.each([
    ['brand', { brand: 'x'.repeat(61) }],
    ['model', { model: 'x'.repeat(121) }],
    ['facts.flaws', { facts: { flaws: 'x'.repeat(301) } }],
    ['quantity', { quantity: 0 }],
    ['itemType', { itemType: 'no_such_type' }],
  ])('rejects an invalid %s by name', async (fieldName, edits) => {
    const { body } = await device.repriceValuation(valuation, edits).expect(400);
    expect(body).toEqual({ code: 'invalid_request', message: expect.stringContaining(fieldName) });
  });

  it('responds 404 when the scan is deleted while it is being priced', async () => {
    const priceEstimator = server.app.get(PriceEstimator);
    vi.spyOn(priceEstimator, 'estimatePrice').mockImplementationOnce(async query => {
      await device.http.delete(`/valuations/${valuation.id}`);
      return priceEstimator.estimatePrice(query);
    });
    expect((await device.repriceValuation(valuation)).status).toBe(404);
  });

  it("responds 404 for another device's valuation", async () => {
    expect((await server.createDevice().repriceValuation(valuation)).status).toBe(404);
  });
});

describe('POST /valuations/:id/photos', () => {
  it('refines the valuation without counting a scan', async () => {
    expect((await device.addCloseUp(valuation)).body).toMatchObject({
      model: 'F-91W',
      closeUpsLeft: 1,
    });
    expect((await device.getQuota()).scansUsed).toBe(1);
  });

  it('accepts two of three concurrent close-ups', async () => {
    const responses = await Promise.all([1, 2, 3].map(() => device.addCloseUp(valuation)));
    expect(responses.map(response => response.status).sort()).toEqual([201, 201, 400]);
  });

  it('replays a close-up with the same idempotency key', async () => {
    const { body } = await device.addCloseUp(valuation, { key: 'label' });
    expect(await device.addCloseUp(valuation, { key: 'label' })).toMatchObject({
      status: 201,
      body,
    });
  });

  it("responds 404 for another device's valuation", async () => {
    expect((await server.createDevice().addCloseUp(valuation)).status).toBe(404);
  });
});
