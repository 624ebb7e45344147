import { CURRENCIES, LANGUAGES } from '@tagworth/contract';
import { CURRENCY_NAMES } from '../../i18n/names';
import { searchCurrencies, sortCurrencies } from './searchCurrencies';

test.each(LANGUAGES)('has a name for every currency in %s', language => {
  expect(Object.keys(CURRENCY_NAMES[language])).toEqual(CURRENCIES);
});

test('sorts the given currency before the major ones', () => {
  expect(sortCurrencies('CHF', 'de').slice(0, 3)).toEqual(['CHF', 'USD', 'EUR']);
});

test('lists every currency once', () => {
  expect(sortCurrencies('EUR', 'en').sort()).toEqual([...CURRENCIES].sort());
});

test.each([
  ['chf ', 'en', 'CHF'],
  ['danische krone', 'de', 'DKK'],
  ['日本円', 'ja', 'JPY'],
  ['swiss', 'ja', 'CHF'],
] as const)('matches "%s" in %s to %s', (query, language, expectedCurrency) => {
  expect(searchCurrencies(CURRENCIES, query, language)).toEqual([expectedCurrency]);
});
