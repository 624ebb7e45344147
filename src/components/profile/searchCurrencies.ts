import { CURRENCIES, type Currency, type Language } from '@tagworth/contract';
import { createSearchMatcher } from '../../domain';
import { CURRENCY_NAMES } from '../../i18n/names';

const MAJOR_CURRENCIES: Currency[] = ['USD', 'EUR', 'GBP', 'JPY'];

/** Returns `firstCurrency`, then the major currencies, then the rest by their name in `language`. */
export function sortCurrencies(firstCurrency: Currency, language: Language): Currency[] {
  const names = CURRENCY_NAMES[language];
  const collator = new Intl.Collator(language);
  const sortedByName = [...CURRENCIES].sort((first, second) =>
    collator.compare(names[first], names[second]),
  );
  return [...new Set([firstCurrency, ...MAJOR_CURRENCIES, ...sortedByName])];
}

/** Matches `query` against the ISO code, the name in `language` and the English name. */
export function searchCurrencies(
  currencies: Currency[],
  query: string,
  language: Language,
): Currency[] {
  const matchesQuery = createSearchMatcher(query);
  return currencies.filter(currency =>
    matchesQuery(
      `${currency} ${CURRENCY_NAMES[language][currency]} ${CURRENCY_NAMES.en[currency]}`,
    ),
  );
}
