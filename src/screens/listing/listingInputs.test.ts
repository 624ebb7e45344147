import { createPricedItem } from '../../../test/app/createTestServices';
import { LISTING } from '../../../test/stand-in-backend/responses';
import {
  createListingRequest,
  createSavedListing,
  isListingOutdated,
  type ListingSettings,
  type ListingSource,
} from './listingInputs';

const SOURCE: ListingSource = {
  item: createPricedItem({ facts: { color: 'black', material: 'Resin' } }),
  profile: { marketplaces: [], categories: [], terms: {} },
  conversion: { currency: 'GBP', rate: 0.8 },
};
const SETTINGS: ListingSettings = {
  marketplace: 'ebay',
  style: 'seo',
  language: 'en',
  typedPrice: null,
};
const TYPED_PRICE_SETTINGS: ListingSettings = {
  ...SETTINGS,
  typedPrice: { amount: 39.99, currency: 'EUR' },
};
const JPY_CONVERSION = { currency: 'JPY', rate: 150 } as const;

function createListing(settings = SETTINGS, response = LISTING) {
  return createSavedListing(SOURCE, settings, createListingRequest(SOURCE, settings, 0), response);
}

describe('createListingRequest', () => {
  test('rounds a list price of £487.36 to £485', () => {
    const item = createPricedItem({ listPrice: 609.2 });
    expect(createListingRequest({ ...SOURCE, item }, SETTINGS, 0)).toMatchObject({
      price: 485,
      currency: 'GBP',
    });
  });

  test('uses the quick-sale price for the fast_sale style', () => {
    expect(createListingRequest(SOURCE, { ...SETTINGS, style: 'fast_sale' }, 0).price).toBe(36);
  });

  test('sends a typed price unrounded and in its own currency', () => {
    expect(createListingRequest(SOURCE, TYPED_PRICE_SETTINGS, 0)).toMatchObject({
      price: 39.99,
      currency: 'EUR',
    });
  });

  test('sends no default price for a hidden_value item', () => {
    const item = createPricedItem({ cautions: ['hidden_value'] });
    expect(createListingRequest({ ...SOURCE, item }, SETTINGS, 0).price).toBeUndefined();
  });
});

describe('createSavedListing', () => {
  test('truncates a 90-character eBay title at a word boundary', () => {
    const title = `${'Casio '.repeat(13)}Chronographs`;
    expect(createListing(SETTINGS, { ...LISTING, title }).title).toBe('Casio '.repeat(13).trim());
  });

  test('leaves a valid 80-character title unchanged', () => {
    const title = 'Black & Decker drill/driver '.padEnd(80, 'x');
    expect(createListing(SETTINGS, { ...LISTING, title }).title).toBe(title);
  });

  test('drops inline hashtags before truncating a 1,990-character description', () => {
    const description = 'x'.repeat(1990);
    const listing = createListing(
      { ...SETTINGS, marketplace: 'vinted' },
      { ...LISTING, description },
    );
    expect(listing).toMatchObject({ description, tags: ['Casio'] });
  });
});

describe('isListingOutdated', () => {
  const { facts } = SOURCE.item;

  test.each<[string, Partial<ListingSource>]>([
    ['brand', { item: createPricedItem({ facts, brand: 'Puma' }) }],
    ['condition', { item: createPricedItem({ facts, condition: 'fair' }) }],
    ['quantity', { item: createPricedItem({ facts, quantity: 4 }) }],
    ['list price', { item: createPricedItem({ facts, listPrice: 90 }) }],
    ['facts', { item: createPricedItem({ facts: { ...facts, flaws: 'Scratched' } }) }],
    ['currency', { conversion: JPY_CONVERSION }],
    ['seller terms', { profile: { ...SOURCE.profile, terms: { pickup: true } } }],
  ])('is true after a change of the %s', (_name, changes) => {
    expect(isListingOutdated({ ...SOURCE, ...changes }, createListing())).toBe(true);
  });

  test.each<[string, Partial<ListingSource>]>([
    ['exchange rate', { conversion: { currency: 'GBP', rate: 0.9 } }],
    ['confidence', { item: createPricedItem({ facts, confidence: 90 }) }],
    [
      'order of the facts',
      { item: { ...SOURCE.item, facts: { material: 'Resin', color: 'black' } } },
    ],
  ])('is false after a change of the %s', (_name, changes) => {
    expect(isListingOutdated({ ...SOURCE, ...changes }, createListing())).toBe(false);
  });

  test('is false after a currency change when the price was typed', () => {
    const listing = createListing(TYPED_PRICE_SETTINGS);
    expect(isListingOutdated({ ...SOURCE, conversion: JPY_CONVERSION }, listing)).toBe(false);
  });
});
