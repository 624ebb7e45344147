import type { Basis } from '@tagworth/contract';
import type { Coefficients } from '../../pricing/linear-model';
import type { RecordKind } from '../files/market-record';

/** Identifies a type, a brand's items of that type, or a model. Unused keys are empty. */
export interface Subject {
  itemType: string;
  brandKey: string;
  modelKey: string;
}

/** Summarizes one source's records of one subject, from one marketplace and period. */
export interface PriceStatistic extends Subject {
  kind: RecordKind;
  marketplace: string;
  market: Basis['market'];
  recordCount: number;
  firstMonth: string;
  lastMonth: string;
  /** Mean date of the records, as a fractional year. */
  meanYear: number;
  /** Median log USD price of one unit, without the effects of condition, facts and words. */
  logPrice: number;
  /** Median absolute deviation of those log prices. */
  logSpread: number;
  /** The most common storage size, where the titles state one. */
  storageGb: number | null;
}

export interface SourceStatistics {
  source: string;
  statistics: PriceStatistic[];
}

export interface SourceSummary extends SourceStatistics {
  recordCount: number;
  /** Records that count as evidence: matched to the catalog, and not set aside. */
  matchedCount: number;
  firstMonth: string;
  lastMonth: string;
}

export interface PriceGuide<Source extends SourceStatistics = SourceSummary> {
  coefficients: Coefficients;
  sources: Source[];
}

/** Such a source has one summary row for each product, instead of single sales. */
export function isProductSummarySource(source: string): boolean {
  return source.startsWith('guide_');
}

export function createSubjectKey({ itemType, brandKey, modelKey }: Subject): string {
  return `${itemType}/${brandKey}/${modelKey}`;
}

/** The middle of a `YYYY-MM` month, as a fractional year. */
export function convertMonthToYear(month: string): number {
  return Number(month.slice(0, 4)) + (Number(month.slice(5, 7)) - 0.5) / 12;
}

export function formatMonth(date: Date): string {
  return date.toISOString().slice(0, 7);
}
