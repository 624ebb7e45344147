import { LISTING_STYLES } from '@tagworth/contract';
import { describe, expect, test } from 'vitest';
import { joinListingText, writeTestListing } from '../../test/support/listing-fixtures';

const LAMP = { itemType: 'table_lamp' };
const SNEAKERS = { itemType: 'sneakers', brand: 'Nike', model: 'Air Max 90' };
const PHONE = { itemType: 'smartphone', brand: 'Apple', model: 'iPhone 13' };

function createSources(modelSource) {
  return { itemType: 'appearance', brand: 'appearance', model: modelSource, condition: 'seller' };
}

describe.each(LISTING_STYLES)('the %s style', style => {
  const writeDescription = (item, options = {}) =>
    writeTestListing(item, { style, ...options }).description;

  test('adds no claim to a fair drill', () => {
    const listing = writeTestListing({ itemType: 'drill', condition: 'fair' }, { style });
    expect(joinListingText(listing)).not.toMatch(/tested|work|mint|authentic|batter|includ|ship/i);
  });

  test('points to the photos of a fair item that has no flaw on record', () => {
    expect(writeDescription({ ...LAMP, condition: 'fair' })).toMatch(/fair.*(pic|see photos)/i);
  });

  test('states every fact that the seller gave', () => {
    const facts = {
      size: '10.5',
      color: 'navy',
      material: 'suede',
      year: '2019',
      included: 'spare laces',
      flaws: 'heel drag',
    };
    const { title, description } = writeTestListing({ ...SNEAKERS, facts }, { style });
    const text = `${title} ${description}`.toLowerCase();
    expect(Object.values(facts).filter(fact => !text.includes(fact))).toEqual([]);
  });

  test("puts a poor item's flaw in the first line", () => {
    const item = { ...SNEAKERS, condition: 'poor', facts: { size: '9', flaws: 'sole is split' } };
    expect(
      writeDescription(item, { marketplace: 'vinted' }).split('\n')[0].toLowerCase(),
    ).toContain('sole is split');
  });

  test('states the grade of a broken item as cosmetic', () => {
    expect(writeDescription({ ...PHONE, facts: { working: 'no' } })).toMatch(
      /not working.*good cosmetic condition/i,
    );
  });

  test('prices four stools as one set', () => {
    const { title, description } = writeTestListing(
      { itemType: 'stool', quantity: 4 },
      { style, price: 100 },
    );
    expect(title).toMatch(/^Set of 4 Stools/);
    expect(description).toContain('$100 for all');
  });

  test('states no price for an item whose value is hidden', () => {
    const listing = writeTestListing({ itemType: 'ring', cautions: ['hidden_value'] }, { style });
    expect(listing).toMatchObject({
      price: null,
      description: expect.not.stringMatching(/\$|price/i),
    });
  });
});

describe('a Fast Sale description', () => {
  const facts = { size: '10.5', color: 'orange', material: 'leather', included: 'box' };
  const item = { ...SNEAKERS, facts };

  test('does not repeat a title that holds every fact', () => {
    expect(writeTestListing(item, { style: 'fast_sale' }).description).not.toContain('Nike');
  });

  test('names the item when the title had to drop a fact', () => {
    const { description } = writeTestListing(item, { style: 'fast_sale', marketplace: 'poshmark' });
    expect(description).toContain('Orange Nike Air Max 90 sneakers, leather, size 10.5.');
  });
});

describe('the asking price', () => {
  test('opens a Fast Sale description, at the quick-sale price', () => {
    expect(writeTestListing(LAMP, { style: 'fast_sale' }).description).toMatch(/^[^.]*\$35/);
  });

  test('is rounded from £487.36 to £485', () => {
    const listing = writeTestListing({ ...LAMP, listPrice: 609.2 }, { currency: 'GBP', rate: 0.8 });
    expect(listing).toMatchObject({ price: 485, description: expect.stringContaining('£485') });
  });

  test('is not rounded when the seller typed it', () => {
    const listing = writeTestListing(LAMP, { currency: 'GBP', rate: 0.8, price: 39.99 });
    expect(listing).toMatchObject({ price: 39.99, description: expect.stringContaining('£39.99') });
  });
});

describe('the title', () => {
  test('lists search words in the order of brand, model, type, size and color on eBay', () => {
    const item = { ...SNEAKERS, facts: { color: 'black', size: '10' } };
    expect(writeTestListing(item).title).toMatch(/^Nike Air Max 90 Sneakers .*Size 10 Black/);
  });

  test('keeps the size and drops whole phrases to fit 40 characters', () => {
    const item = { ...SNEAKERS, facts: { size: '10.5', color: 'orange', material: 'leather' } };
    expect(writeTestListing(item, { marketplace: 'poshmark' }).title).toBe(
      'Nike Air Max 90 Sneakers Size 10.5',
    );
  });

  test('cuts an overlong name at a word, and the description keeps it whole', () => {
    const model = 'Air Max 90 Premium Anniversary Edition Infrared';
    const listing = writeTestListing({ ...SNEAKERS, model }, { marketplace: 'poshmark' });
    expect(listing.title).toBe('Nike Air Max 90 Premium Anniversary');
    expect(listing.description).toContain(`Nike ${model}`);
  });

  test('warns that an item does not work', () => {
    expect(writeTestListing({ ...PHONE, facts: { working: 'no' } }).title).toMatch(/For Parts$/);
  });

  test('states a brand once when the model repeats it', () => {
    expect(writeTestListing({ ...SNEAKERS, model: 'Nike Cortez' }).title).toMatch(/^Nike Cortez /);
  });

  test.each(['gold', 'Rose gold'])('does not call a ring gold for the color "%s"', color => {
    expect(writeTestListing({ itemType: 'ring', facts: { color } }).title).not.toMatch(/gold/i);
  });

  test.each([
    ['1974', true],
    ['2021', false],
    ['', false],
  ])('with the year "%s", says vintage: %s', (year, expected) => {
    const { title } = writeTestListing(
      { itemType: 'film_camera', facts: { year } },
      { marketplace: 'etsy' },
    );
    expect(title.startsWith('Vintage')).toBe(expected);
  });
});

describe('catalog facts about a model', () => {
  test.each([
    ['seller', true],
    ['printed', true],
    ['appearance', false],
  ])('with the source "%s", are stated: %s', (source, expected) => {
    const { description } = writeTestListing({ ...PHONE, sources: createSources(source) });
    expect(description.includes('2021')).toBe(expected);
  });
});

describe('tags', () => {
  test('follow a corrected brand', () => {
    const { tags } = writeTestListing({ ...SNEAKERS, brand: 'Puma' }, { marketplace: 'depop' });
    expect(tags).toContain('puma');
    expect(tags.join()).not.toContain('nike');
  });
});

describe('marketplace rules', () => {
  test('report that Etsy does not take a modern drill', () => {
    expect(writeTestListing({ itemType: 'drill' }, { marketplace: 'etsy' }).restriction).toBe(
      'vintage_or_handmade_only',
    );
  });

  test('keep the word "oriental" off Depop', () => {
    const listing = writeTestListing({ itemType: 'oriental_rug' }, { marketplace: 'depop' });
    expect(joinListingText(listing)).not.toMatch(/oriental/i);
  });

  test.each([
    ['ebay', SNEAKERS, 'Pre-owned - Good'],
    ['ebay', { itemType: 'paperback', condition: 'fair' }, 'Acceptable'],
    ['ebay', { ...PHONE, facts: { working: 'no' } }, 'For parts or not working'],
    ['vinted', { ...SNEAKERS, condition: 'poor' }, 'Satisfactory'],
    ['etsy', LAMP, null],
  ])("give %s's own condition label for %j", (marketplace, item, expected) => {
    expect(writeTestListing(item, { marketplace }).conditionLabel).toBe(expected);
  });
});

describe("the seller's profile", () => {
  const terms = { pickup: true, shipping: true, offers: 'welcome' };
  const writeDescription = (item, marketplace, profile) =>
    writeTestListing(item, { marketplace, profile }).description;

  test('closes the listing with the saved terms', () => {
    expect(writeDescription(LAMP, 'facebook', { terms })).toMatch(
      /offers welcome[^]*Local pickup, or I can ship\.$/,
    );
  });

  test('offers no pickup on a marketplace that only ships', () => {
    expect(writeDescription(SNEAKERS, 'vinted', { terms })).not.toMatch(/pickup/i);
  });

  test('offers no shipping on a pickup-only marketplace', () => {
    expect(writeDescription(LAMP, 'offerup', { terms })).not.toMatch(/ship/i);
  });

  test('offers no shipping for a sofa', () => {
    expect(writeDescription({ itemType: 'sofa' }, 'facebook', { terms })).not.toMatch(/ship/i);
  });

  test.each(['Venmo is fine.', 'Text 555-201-3344.', 'Mail sam@example.com.'])(
    'leaves "%s" out of a Mercari note',
    sentence => {
      const profile = { terms: { note: `Pet-free home. ${sentence}` } };
      expect(writeDescription(LAMP, 'mercari', profile)).toMatch(/Pet-free home\.$/);
    },
  );

  test.each([
    [['shoes'], true],
    [['electronics'], false],
  ])('with the categories %j, invites followers: %s', (categories, expected) => {
    const profile = { categories, marketplaces: ['depop'] };
    expect(writeDescription(SNEAKERS, 'depop', profile).includes('Follow me')).toBe(expected);
  });
});
