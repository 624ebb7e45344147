import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CURRENCIES } from './currencies';
import { convertFromUsd, formatMoney } from './money';

it.each([
  ['JPY', 149.37, 1866],
  ['EUR', 0.9137, 11.41],
  ['KWD', 0.30712, 3.836],
])('rounds %s to its minor unit', (currency, rate, expectedAmount) => {
  expect(convertFromUsd(12.49, rate, currency)).toBe(expectedAmount);
});

it('preserves the order of two prices in every currency', () => {
  const centsArbitrary = fc.nat(1e7);
  const rateArbitrary = fc.double({ min: 0.1, max: 30_000, noNaN: true });
  fc.assert(
    fc.property(
      centsArbitrary,
      centsArbitrary,
      rateArbitrary,
      fc.constantFrom(...CURRENCIES),
      (lowCents, gapCents, rate, currency) => {
        const highPrice = convertFromUsd((lowCents + gapCents) / 100, rate, currency);
        expect(convertFromUsd(lowCents / 100, rate, currency)).toBeLessThanOrEqual(highPrice);
      },
    ),
    { seed: 1 },
  );
});

it('formats yen without a fraction', () => {
  expect(formatMoney(5000, 'JPY', 'en')).toBe('¥5,000');
});

it.each([
  [485, '£485'],
  [39.9, '£39.90'],
])('formats %d as %s with omitZeroFraction', (amount, expectedText) => {
  expect(formatMoney(amount, 'GBP', 'en', { omitZeroFraction: true })).toBe(expectedText);
});
