import { type Currency, getFractionDigits } from './currencies';

export function roundToMinorUnit(amount: number, currency: Currency): number {
  const scale = 10 ** getFractionDigits(currency);
  return Math.round(amount * scale) / scale;
}

/** Monotonic in `usdAmount`, so converted prices keep their order. */
export function convertFromUsd(usdAmount: number, rate: number, currency: Currency): number {
  return roundToMinorUnit(usdAmount * rate, currency);
}

export interface MoneyFormatOptions {
  /** Formats 485 as "£485" instead of "£485.00"; 39.99 keeps its fraction. */
  omitZeroFraction?: boolean;
  currencyDisplay?: 'symbol' | 'code';
}

// Constructing an Intl.NumberFormat costs far more than calling it, most of all on Hermes.
const formatterCache = new Map<string, Intl.NumberFormat>();

export function formatMoney(
  amount: number,
  currency: Currency,
  locale: string,
  { omitZeroFraction = false, currencyDisplay = 'symbol' }: MoneyFormatOptions = {},
): string {
  const fractionDigits =
    omitZeroFraction && Number.isInteger(amount) ? 0 : getFractionDigits(currency);
  const cacheKey = [locale, currency, currencyDisplay, fractionDigits].join();
  let formatter = formatterCache.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      currencyDisplay,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    formatterCache.set(cacheKey, formatter);
  }
  return formatter.format(amount);
}
