import { CURRENCIES, formatMoney, getFractionDigits, LANGUAGES } from '@tagworth/contract';
import { formatAmountInput, parseAmount } from './parseAmount';

test.each([
  ['90', 'USD', 'en', 90],
  [' 39.99 ', 'USD', 'en', 39.99],
  ['.5', 'USD', 'en', 0.5],
  ['5.', 'USD', 'en', 5],
  ['1,234', 'USD', 'en', 1234],
  ['$1,234.50', 'USD', 'en', 1234.5],
  ['$90', 'CAD', 'en', 90],
  ['1,23,456', 'INR', 'en-IN', 123456],
  ['19,99', 'EUR', 'de', 19.99],
  ['19.99', 'EUR', 'de', 19.99],
  ['1.234', 'EUR', 'de', 1234],
  ['1.234,56', 'EUR', 'de', 1234.56],
  ['€ 90', 'EUR', 'de', 90],
  ['90 eur', 'EUR', 'de', 90],
  ['1’234.50', 'CHF', 'de-CH', 1234.5],
  ['1 234', 'EUR', 'fr', 1234],
  ['1\u202F234,5', 'EUR', 'fr', 1234.5],
  ['１２００', 'JPY', 'ja', 1200],
  ['１，２００円', 'JPY', 'ja', 1200],
  ['1.234', 'KWD', 'en', 1.234],
] as const)('parses %j as %s in %s', (text, currency, locale, amount) => {
  expect(parseAmount(text, currency, locale)).toEqual({ amount });
});

test.each([
  ['  ', 'USD', 'en', 'empty'],
  ['abc', 'USD', 'en', 'invalid'],
  ['5k', 'USD', 'en', 'invalid'],
  ['1e3', 'USD', 'en', 'invalid'],
  ['10-20', 'USD', 'en', 'invalid'],
  ['1万', 'JPY', 'ja', 'invalid'],
  ['$90', 'EUR', 'de', 'otherCurrency'],
  ['-5', 'USD', 'en', 'notPositive'],
  ['0,00', 'EUR', 'de', 'notPositive'],
  ['1.234', 'EUR', 'fr', 'ambiguous'],
  ['1.2.3', 'USD', 'en', 'ambiguous'],
  ['12 34', 'USD', 'en', 'ambiguous'],
  ['1,234,56', 'USD', 'en', 'ambiguous'],
  ['1,234', 'EUR', 'de', 'tooPrecise'],
  ['19.999', 'USD', 'en', 'tooPrecise'],
  ['100.5', 'JPY', 'ja', 'tooPrecise'],
  ['9999999999999', 'USD', 'en', 'tooLarge'],
] as const)('rejects %j as %s in %s: %s', (text, currency, locale, error) => {
  expect(parseAmount(text, currency, locale)).toEqual({ error });
});

describe.each([...LANGUAGES, 'de-AT', 'de-CH', 'en-IN', 'es-MX', 'pt-PT'])('in %s', locale => {
  const samples = CURRENCIES.flatMap(currency =>
    [5, 1234, 123456789].map(minorUnits => ({
      currency,
      amount: minorUnits / 10 ** getFractionDigits(currency),
    })),
  );

  test('parses the output of formatAmountInput', () => {
    for (const { amount, currency } of samples) {
      expect(parseAmount(formatAmountInput(amount, currency, locale), currency, locale)).toEqual({
        amount,
      });
    }
  });

  test('parses a displayed price', () => {
    expect(parseAmount(formatMoney(12345.67, 'EUR', locale), 'EUR', locale)).toEqual({
      amount: 12345.67,
    });
  });
});
