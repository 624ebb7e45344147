import { type Currency, formatMoney, type Language } from '@tagworth/contract';
import type { Grammar } from '../wording/wording';

/** Formats as a seller in the currency's own country would: "$450" for MXN in Spanish, not "450 MXN". */
export function formatPrice(
  amount: number,
  currency: Currency,
  language: Language,
  grammar: Grammar,
): string {
  const template = grammar.priceFormats?.[currency];
  if (template) {
    // Chinese sellers write no thousands separator.
    const useGrouping = language !== 'zh';
    const minimumFractionDigits = Number.isInteger(amount) ? 0 : 2;
    return template.replace(
      '{amount}',
      amount.toLocaleString(language, { minimumFractionDigits, useGrouping }),
    );
  }
  // An ISO 4217 code starts with its region's code. Intl ignores a region that it has no data for.
  const locale = `${language}-${currency.slice(0, 2)}`;
  return formatMoney(amount, currency, locale, { omitZeroFraction: true });
}
