import { getResaleMidpoint } from '@tagworth/contract';
import { mean, median } from 'simple-statistics';
import type { QuotedSale, QuoteVariant } from './quote-held-out-sales';

/** Shares are from 0 to 1. All but `pricedShare` are over the sales that got a price. */
export interface PriceMetrics {
  pricedShare: number;
  /** Median of abs(midpoint / sale price - 1). */
  medianError: number;
  inRangeShare: number;
  /** Share that sold for between half and double the midpoint, which the confidence predicts. */
  hitShare: number;
  meanConfidence: number;
}

/** Returns undefined when none of `sales` got a price. */
export function computePriceMetrics(
  sales: readonly QuotedSale[],
  variant: QuoteVariant,
): PriceMetrics | undefined {
  const outcomes = sales.flatMap(({ record: { priceUsd }, estimates }) => {
    if (!estimates) {
      return [];
    }
    const estimate = estimates[variant];
    return {
      ratio: getResaleMidpoint(estimate) / priceUsd,
      isInRange: estimate.resaleLow <= priceUsd && priceUsd <= estimate.resaleHigh,
      confidence: estimate.confidence,
    };
  });
  if (outcomes.length === 0) {
    return undefined;
  }
  return {
    pricedShare: outcomes.length / sales.length,
    medianError: median(outcomes.map(({ ratio }) => Math.abs(ratio - 1))),
    inRangeShare: mean(outcomes.map(({ isInRange }) => Number(isInRange))),
    hitShare: mean(outcomes.map(({ ratio }) => Number(ratio >= 0.5 && ratio <= 2))),
    meanConfidence: mean(outcomes.map(({ confidence }) => confidence / 100)),
  };
}
