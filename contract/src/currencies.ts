import { z } from 'zod';

// Fraction digits are data because Node, Chromium and Hermes ship different CLDR versions.
// prettier-ignore
const FRACTION_DIGITS = {
  AED: 2, ARS: 2, AUD: 2, AZN: 2, BAM: 2, BDT: 2, BHD: 3, BOB: 2, BRL: 2, CAD: 2,
  CHF: 2, CLP: 0, CNY: 2, COP: 2, CRC: 2, CZK: 2, DKK: 2, DOP: 2, DZD: 2, EGP: 2,
  EUR: 2, GBP: 2, GEL: 2, GHS: 2, GTQ: 2, HKD: 2, HUF: 2, IDR: 2, ILS: 2, INR: 2,
  ISK: 0, JMD: 2, JOD: 3, JPY: 0, KES: 2, KRW: 0, KWD: 3, KZT: 2, LKR: 2, MAD: 2,
  MDL: 2, MKD: 2, MXN: 2, MYR: 2, NGN: 2, NOK: 2, NPR: 2, NZD: 2, OMR: 3, PEN: 2,
  PHP: 2, PKR: 2, PLN: 2, PYG: 0, QAR: 2, RON: 2, RSD: 2, SAR: 2, SEK: 2, SGD: 2,
  THB: 2, TND: 3, TRY: 2, TWD: 2, TZS: 2, UAH: 2, UGX: 0, USD: 2, UYU: 2, VND: 0,
  XAF: 0, XOF: 0, ZAR: 2,
} as const;

export type Currency = keyof typeof FRACTION_DIGITS;
export const CURRENCIES = Object.keys(FRACTION_DIGITS) as Currency[];
export const currencySchema = z.enum(CURRENCIES);

/** Units of each currency per US dollar. */
export const exchangeRatesSchema = z.record(z.string(), z.number().positive());
export type ExchangeRates = z.infer<typeof exchangeRatesSchema>;

export const rateTableSchema = z.object({
  date: z.iso.date(),
  rates: exchangeRatesSchema,
});
export type RateTable = z.infer<typeof rateTableSchema>;

export function getFractionDigits(currency: Currency): number {
  return FRACTION_DIGITS[currency];
}
