import {
  amountSchema,
  type Currency,
  currencySchema,
  type RateTable,
  roundToMinorUnit,
} from '@tagworth/contract';
import { z } from 'zod';

export const moneySchema = z.object({ amount: amountSchema, currency: currencySchema });
export type Money = z.infer<typeof moneySchema>;

export interface Conversion {
  currency: Currency;
  /** Units of `currency` per US dollar. */
  rate: number;
}

export function getRate(currency: Currency, rateTable: RateTable | null): number | null {
  return currency === 'USD' ? 1 : (rateTable?.rates[currency] ?? null);
}

/** Falls back to USD when `rateTable` has no rate for `preferredCurrency`. */
export function getDisplayConversion(
  preferredCurrency: Currency,
  rateTable: RateTable | null,
): Conversion {
  const rate = getRate(preferredCurrency, rateTable);
  return rate === null ? { currency: 'USD', rate: 1 } : { currency: preferredCurrency, rate };
}

export function sumAmounts(amounts: number[], currency: Currency): number {
  const sum = amounts.reduce((total, amount) => total + amount, 0);
  return roundToMinorUnit(sum, currency);
}
