import { describe, expect, test } from 'vitest';
import { Catalog } from '../catalog/catalog';
import { readCatalog } from '../catalog/read-catalog';
import { findRestriction } from './find-restriction';
import { isAvailableInRegion } from './marketplace-table';

const catalog = new Catalog(readCatalog());

describe('findRestriction', () => {
  test.each([
    ['etsy', 'drill', {}, 'vintage_or_handmade_only'],
    ['etsy', 'drill', { facts: { year: 'c. 1974' } }, null],
    ['etsy', 'dress', { facts: { year: '90s' } }, null],
    ['etsy', 'tube_radio', {}, null],
    ['etsy', 'film_camera', { facts: { year: '2023' } }, 'vintage_or_handmade_only'],
    ['depop', 'smartphone', {}, 'category_not_accepted'],
    ['depop', 'film_camera', {}, null],
    ['vinted', 'fur_coat', {}, 'category_not_accepted'],
    ['mercari', 'sofa', {}, 'too_large_to_ship'],
    ['mercari', 'wristwatch', { quickSale: 2500 }, 'price_above_limit'],
    ['offerup', 'smartphone', { facts: { carrierLock: 'locked' } }, 'carrier_locked'],
    ['ebay', 'lipstick', {}, 'new_only'],
    ['ebay', 'lipstick', { condition: 'new' }, null],
    ['facebook', 'sofa', {}, null],
  ])('on %s, a %s with %j gives %s', (marketplace, typeId, overrides, expected) => {
    const item = { condition: 'good', facts: {}, quickSale: 40, ...overrides };
    expect(findRestriction(marketplace, catalog.getType(typeId), item)).toBe(expected);
  });
});

describe('isAvailableInRegion', () => {
  test.each([
    ['offerup', 'DE', false],
    ['vinted', 'DE', true],
    ['ebay', 'BR', true],
    ['offerup', undefined, true],
  ])('%s in region %s gives %s', (marketplace, region, expected) => {
    expect(isAvailableInRegion(marketplace, region)).toBe(expected);
  });
});
