import { describe, expect, test } from 'vitest';
import { getDefaultMarketplace, getDefaultStyle } from './defaults';

describe('getDefaultMarketplace', () => {
  test.each([
    { marketplaces: ['ebay', 'vinted'], category: 'clothing', expected: 'vinted' },
    {
      marketplaces: ['vinted', 'craigslist'],
      category: 'tools_appliances',
      expected: 'craigslist',
    },
    { marketplaces: ['vinted'], category: 'electronics', expected: 'vinted' },
    { marketplaces: [], category: 'electronics', expected: 'ebay' },
    { marketplaces: [], category: 'home_furniture', expected: 'facebook' },
  ])('picks $expected for $category from $marketplaces', ({ marketplaces, category, expected }) => {
    expect(getDefaultMarketplace({ marketplaces, categories: [] }, category)).toBe(expected);
  });
});

describe('getDefaultStyle', () => {
  const profile = { marketplaces: [], categories: ['watches_jewelry'] };

  test("follows the marketplace outside the seller's specialty", () => {
    expect(getDefaultStyle(profile, 'electronics', 'ebay')).toBe('seo');
  });

  test("is Premium for a watch seller's watch", () => {
    expect(getDefaultStyle(profile, 'watches_jewelry', 'ebay')).toBe('premium');
  });
});
