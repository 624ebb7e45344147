import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { convertToAskingPrice, getDefaultAskingPrice } from './asking-price';

describe('convertToAskingPrice', () => {
  test.each([
    { currency: 'GBP', rate: 0.75, localAmount: 487.36, expected: 485 },
    { currency: 'USD', rate: 1, localAmount: 17.6, expected: 18 },
    { currency: 'USD', rate: 1, localAmount: 63.2, expected: 65 },
    { currency: 'USD', rate: 1, localAmount: 1234, expected: 1250 },
    { currency: 'USD', rate: 1, localAmount: 0.2, expected: 1 },
    { currency: 'JPY', rate: 150, localAmount: 4873, expected: 4900 },
    { currency: 'KRW', rate: 1400, localAmount: 123_456, expected: 125_000 },
    { currency: 'KWD', rate: 0.307, localAmount: 3.412, expected: 3.5 },
  ])('rounds $localAmount $currency to $expected', ({ rate, localAmount, expected }) => {
    expect(convertToAskingPrice(localAmount / rate, rate)).toBe(expected);
  });

  test('preserves the order of two prices', () => {
    const amount = fc.double({ min: 0.01, max: 1e6, noNaN: true });
    const rate = fc.constantFrom(0.307, 0.75, 1, 7.1, 150, 25_000);
    fc.assert(
      fc.property(
        amount,
        amount,
        rate,
        (first, second, fxRate) =>
          convertToAskingPrice(Math.min(first, second), fxRate) <=
          convertToAskingPrice(Math.max(first, second), fxRate),
      ),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('getDefaultAskingPrice', () => {
  const item = { quickSale: 31.4, listPrice: 58.9, cautions: [] };

  test.each([
    ['fast_sale', 31],
    ['seo', 60],
    ['premium', 60],
  ])('prices %s at %d', (style, expected) => {
    expect(getDefaultAskingPrice(item, style, 1)).toBe(expected);
  });

  test('returns null for an item whose value is hidden', () => {
    expect(getDefaultAskingPrice({ ...item, cautions: ['hidden_value'] }, 'seo', 1)).toBeNull();
  });
});
