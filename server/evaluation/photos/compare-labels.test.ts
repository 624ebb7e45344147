import { describe, expect, it } from 'vitest';
import { readCatalog } from '../../src/catalog/read-catalog';
import { isSameModel, resolveLabelType } from './compare-labels';

describe('isSameModel', () => {
  it.each([
    ['DW-5600', 'DW5600E', true],
    ['DW-5600', 'DW-6900', false],
    ['Casio Edifice', 'Edifice', true],
    ['G-Shock', 'G-Shock DW-5600', true],
    ['Pro', 'Pro Trek PRG-270', false],
    ['G-Shock Frogman', 'G-Shock Rangeman', false],
    ['Pro Trek PRG-240', 'Pro Trek PRG-270', false],
    ['', 'Edifice', false],
  ])('compares "%s" with the label "%s"', (actual, model, expected) => {
    expect(isSameModel(actual, { brand: 'Casio', model })).toBe(expected);
  });
});

describe('resolveLabelType', () => {
  it('matches the longest ending of the label', () => {
    const { types } = readCatalog(['shoes']);
    expect(resolveLabelType({ category: 'shoes', item_type: 'suede Chelsea boot' }, types).id).toBe(
      'chelsea_boots',
    );
  });
});
