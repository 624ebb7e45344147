import type { Category, Condition, Currency } from '@tagworth/contract';

export const RECORD_KINDS = ['sold', 'asking', 'retail'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

/** One observed price. It holds nothing about the buyer. */
export interface MarketRecord {
  /** 128-bit hex digest. Equal for one sale in two files, however each file is formatted. */
  deduplicationKey: string;
  source: string;
  /** Display name. */
  marketplace: string;
  kind: RecordKind;
  /** `yyyy-MM-dd`. A month is read as its first day. */
  observedOn: string;
  title: string;
  brand: string;
  model: string;
  category: Category | null;
  /** The marketplace's own category label. */
  sourceCategory: string;
  condition: Condition | null;
  /** Per unit, after discounts, in `currency`. */
  price: number;
  currency: Currency;
  newPrice: number | null;
}

export type RowSkipCause =
  | 'canceled'
  | 'refunded'
  | 'unpaid'
  | 'missing_title'
  | 'missing_source'
  | 'too_many_columns'
  | 'invalid_kind'
  | 'invalid_condition'
  | 'invalid_date'
  | 'invalid_price'
  | 'unknown_currency';

export type MarketFileRow =
  | { status: 'parsed'; lineNumber: number; record: MarketRecord }
  | { status: 'skipped'; lineNumber: number; cause: RowSkipCause };
