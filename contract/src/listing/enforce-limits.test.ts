import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MARKETPLACES } from '../enums';
import { enforceListingLimits, measureListing } from './enforce-limits';

const LISTING = { title: 'Casio A168', description: 'Good condition.', tags: [] };

function enforceTitle(title, marketplace) {
  return enforceListingLimits({ ...LISTING, title }, marketplace).title;
}

describe('enforceListingLimits', () => {
  test('leaves a valid 80-character eBay title unchanged', () => {
    const title = 'Black & Decker Drill/Driver w/ Case '.padEnd(80, 'x');
    expect(enforceTitle(title, 'ebay')).toBe(title);
  });

  test('truncates a 90-character eBay title at a word', () => {
    expect(enforceTitle(`${'Keyboard '.repeat(9)}Keyboards`, 'ebay')).toBe(
      'Keyboard '.repeat(9).trim(),
    );
  });

  test.each([
    ['ebay', 'Nike™ ♥ Boots 9½ 🔥', 'Nike Boots 9 1/2'],
    ['etsy', 'Cup & Saucer & Plate 45° $5', 'Cup & Saucer Plate 45 5'],
    ['etsy', 'IBM PC XT CRT MONITOR', 'IBM PC XT Crt Monitor'],
    ['vinted', 'LEGO Star Wars', 'Lego Star Wars'],
    ['vinted', 'Zara wool coat, size XL', 'Zara wool coat, size XL'],
    ['depop', 'Levi’s 501 🔥', 'Levi’s 501 🔥'],
  ])('rewrites the %s title "%s" as "%s"', (marketplace, title, expected) => {
    expect(enforceTitle(title, marketplace)).toBe(expected);
  });

  test('drops inline hashtags before truncating a 1,990-character description', () => {
    const description = 'x'.repeat(1990);
    const listing = { ...LISTING, description, tags: ['casio', 'digitalwatch'] };
    expect(enforceListingLimits(listing, 'vinted')).toMatchObject({ description, tags: ['casio'] });
  });

  test('drops duplicate and overlong tags', () => {
    const tags = ['Watch', 'watch', 'stainless steel digital watch'];
    expect(enforceListingLimits({ ...LISTING, tags }, 'etsy').tags).toEqual(['Watch']);
  });

  const anyListing = fc.record({
    title: fc.string({ unit: 'grapheme', maxLength: 150, size: 'max' }),
    description: fc.string({ unit: 'grapheme', maxLength: 1500, size: 'max' }),
    tags: fc.array(fc.string({ unit: 'grapheme' }), { maxLength: 25 }),
  });
  const anyMarketplace = fc.constantFrom(...MARKETPLACES);

  test('brings any text within the limits', () => {
    fc.assert(
      fc.property(anyListing, anyMarketplace, (listing, marketplace) => {
        const usage = measureListing(enforceListingLimits(listing, marketplace), marketplace);
        return Object.values(usage).every(({ count, limit }) => count <= limit);
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  test('is idempotent', () => {
    fc.assert(
      fc.property(anyListing, anyMarketplace, (listing, marketplace) => {
        const validListing = enforceListingLimits(listing, marketplace);
        expect(enforceListingLimits(validListing, marketplace)).toEqual(validListing);
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('measureListing', () => {
  test("counts Depop's headline and hashtags toward the description", () => {
    const listing = { title: 'abc', description: 'de', tags: ['f'] };
    expect(measureListing(listing, 'depop').description).toEqual({ count: 15, limit: 1000 });
  });
});
