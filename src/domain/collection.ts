import { convertFromUsd, createTextSchema, getResaleMidpoint } from '@tagworth/contract';
import { z } from 'zod';
import type { SavedItem } from './item';
import { type Conversion, sumAmounts } from './money';
import { convertSale } from './sale';

const MAX_COLLECTION_NAME_LENGTH = 40;

export const collectionNameSchema = createTextSchema(MAX_COLLECTION_NAME_LENGTH).min(1);

export const collectionSchema = z.object({
  id: z.string(),
  name: collectionNameSchema,
  createdAt: z.iso.datetime(),
});
export type Collection = z.infer<typeof collectionSchema>;

interface ItemTotals {
  itemCount: number;
  /** The sum of the unsold items' resale midpoints. */
  totalValue: number;
  soldTotal: number;
}

/** Converts and rounds each item before adding, so that a total equals the sum of its rows. */
export function getItemTotals(items: SavedItem[], conversion: Conversion): ItemTotals {
  const { currency, rate } = conversion;
  const midpoints = items.flatMap(({ valuation, sale }) =>
    valuation && !sale ? convertFromUsd(getResaleMidpoint(valuation), rate, currency) : [],
  );
  const soldAmounts = items.flatMap(({ sale }) => (sale ? convertSale(sale, conversion) : []));
  return {
    itemCount: items.length,
    totalValue: sumAmounts(midpoints, currency),
    soldTotal: sumAmounts(soldAmounts, currency),
  };
}
