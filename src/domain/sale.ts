import { convertFromUsd } from '@tagworth/contract';
import { z } from 'zod';
import { type Conversion, moneySchema } from './money';

export const saleSchema = moneySchema.extend({
  /** Units of `currency` per US dollar on the day of the sale. */
  rate: z.number().positive(),
  soldAt: z.iso.datetime(),
});
export type Sale = z.infer<typeof saleSchema>;

/** A sale is never converted into its own currency, so a new rate cannot change its amount. */
export function convertSale(sale: Sale, { currency, rate }: Conversion): number {
  return sale.currency === currency
    ? sale.amount
    : convertFromUsd(sale.amount / sale.rate, rate, currency);
}
