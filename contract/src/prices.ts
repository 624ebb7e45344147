import { z } from 'zod';

export const MAX_AMOUNT = 1e12;
export const amountSchema = z.number().positive().max(MAX_AMOUNT);

/** USD, for the item's whole quantity. */
export const pricesSchema = z.object({
  resaleLow: amountSchema,
  resaleHigh: amountSchema,
  quickSale: amountSchema,
  listPrice: amountSchema,
  newPrice: amountSchema.nullable(),
});
export type Prices = z.infer<typeof pricesSchema>;

export function arePricesOrdered(prices: Prices): boolean {
  return (
    prices.resaleLow <= prices.quickSale &&
    prices.quickSale <= prices.resaleHigh &&
    prices.resaleHigh <= prices.listPrice
  );
}

export function getResaleMidpoint(prices: Pick<Prices, 'resaleLow' | 'resaleHigh'>): number {
  return (prices.resaleLow + prices.resaleHigh) / 2;
}

/** Applies `transform` to each price; an unknown `newPrice` stays null. */
export function mapPrices(prices: Prices, transform: (amount: number) => number): Prices {
  return {
    resaleLow: transform(prices.resaleLow),
    resaleHigh: transform(prices.resaleHigh),
    quickSale: transform(prices.quickSale),
    listPrice: transform(prices.listPrice),
    newPrice: prices.newPrice === null ? null : transform(prices.newPrice),
  };
}
