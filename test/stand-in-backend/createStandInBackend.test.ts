import {
  arePricesOrdered,
  catalogSuggestionsSchema,
  listingSchema,
  quotaSchema,
  rankingsSchema,
  rateTableSchema,
  reportSchema,
  valuationSchema,
} from '@tagworth/contract';
import { createMemoryStorage } from './createMemoryStorage';
import { BACKEND_SCENARIO_KEY, createStandInBackend } from './createStandInBackend';

const CALLER = { deviceId: 'device', isPro: false, timeZone: 'UTC' };
const PHOTO = { uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg' };
const UPLOAD_OPTIONS = { idempotencyKey: 'key', signal: new AbortController().signal };
const EDITED_DETAILS = { brand: 'Seiko', model: 'SKX007', condition: 'fair' } as const;
const REPRICE_REQUEST = { valuationId: 'id', ...EDITED_DETAILS };

function createClient(storage = createMemoryStorage()) {
  return createStandInBackend(storage).createClient(() => CALLER);
}

test.each([
  ['createValuation', [PHOTO, UPLOAD_OPTIONS], valuationSchema],
  ['createDemoValuation', [], valuationSchema],
  ['addCloseUp', ['id', PHOTO, UPLOAD_OPTIONS], valuationSchema],
  ['repriceValuation', [REPRICE_REQUEST], valuationSchema],
  ['createListing', [], listingSchema],
  ['rankMarketplaces', [], rankingsSchema],
  ['createReport', [], reportSchema],
  ['getQuota', [], quotaSchema],
  ['getRates', [], rateTableSchema],
  ['searchCatalog', [], catalogSuggestionsSchema],
])('the response of %s satisfies the contract', async (methodName, args, schema) => {
  const response = await createClient()[methodName](...args);

  expect(schema.parse(response)).toEqual(response);
});

test('the valuation has ordered prices', async () => {
  expect(arePricesOrdered(await createClient().createDemoValuation())).toBe(true);
});

test('a re-price echoes the edited details', async () => {
  expect(await createClient().repriceValuation(REPRICE_REQUEST)).toMatchObject(EDITED_DETAILS);
});

test.each(['not_identified', 'quota_exceeded', 'timeout'])(
  'an existing client rejects a scan once the scenario is %s',
  async scenario => {
    const storage = createMemoryStorage();
    const client = createClient(storage);

    await storage.setMany({ [BACKEND_SCENARIO_KEY]: scenario });

    await expect(client.createValuation(PHOTO, UPLOAD_OPTIONS)).rejects.toMatchObject({
      name: 'ApiError',
      code: scenario,
    });
  },
);

test('an aborted upload rejects as canceled', async () => {
  const controller = new AbortController();
  const upload = createClient().createValuation(PHOTO, {
    ...UPLOAD_OPTIONS,
    signal: controller.signal,
  });

  controller.abort();

  await expect(upload).rejects.toMatchObject({ code: 'canceled' });
});

test("resolves the report's PDF path without a network", async () => {
  const client = createClient();
  const { pdfUrl } = await client.createReport({
    valuationId: 'id',
    currency: 'USD',
    language: 'en',
  });

  expect(client.resolveUrl(new URL(pdfUrl).pathname)).toMatch(/^data:application\/pdf;/);
});
