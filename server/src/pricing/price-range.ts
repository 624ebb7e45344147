import type { Prices } from '@tagworth/contract';
import { bisect } from 'simple-statistics';
import { getWeightedMean } from './linear-model';

/** One candidate identity's share of the predicted distribution of log price. */
export interface PriceComponent {
  /** Median log price, relative to that of the named item. */
  logOffset: number;
  /** Median absolute deviation of the log price. */
  spread: number;
  weight: number;
}

const MIN_MEDIAN_PRICE = 1;
const BISECTION_ITERATIONS = 60;
const BISECTION_TOLERANCE = 1e-5;
const MAX_LOG_OFFSET = 30;
/** Keeps the low end of a very uncertain range at a price that is worth listing. */
const MAX_RELATIVE_HALF_WIDTH = 0.75;

/** Pairs of an exclusive upper price in USD and the step that sellers round to below it. */
const ROUNDING_STEPS = [
  [5, 0.5],
  [100, 1],
  [500, 5],
  [2_000, 10],
  [10_000, 50],
  [50_000, 100],
] as const;

/** Monotonic, so that rounding keeps the order of prices. Never returns zero. */
export function roundPrice(price: number): number {
  const step = ROUNDING_STEPS.find(([upperPrice]) => price < upperPrice)?.[1] ?? 1_000;
  return Math.max(Math.round(price / step), 1) * step;
}

/** Sale prices have heavier tails than a log-normal, so each component is log-logistic. */
export function getCumulativeProbability(
  components: readonly PriceComponent[],
  logOffset: number,
): number {
  return getWeightedMean(
    components.map(component => ({
      value: 1 / (1 + 3 ** ((component.logOffset - logOffset) / component.spread)),
      weight: component.weight,
    })),
  );
}

function findRoot(evaluate: (x: number) => number, start: number, end: number): number {
  return bisect(evaluate, start, end, BISECTION_ITERATIONS, BISECTION_TOLERANCE);
}

/**
 * The resale range is the half of the predicted sales that lies nearest the median. Its midpoint,
 * which collections add up, is therefore the median; that of the quartiles would overstate it.
 */
export function computeResalePrices(
  logPrice: number,
  components: readonly PriceComponent[],
): Omit<Prices, 'newPrice'> {
  const medianOffset = findRoot(
    logOffset => getCumulativeProbability(components, logOffset) - 0.5,
    -MAX_LOG_OFFSET,
    MAX_LOG_OFFSET,
  );
  const getCoverage = (halfWidth: number) =>
    getCumulativeProbability(components, medianOffset + Math.log1p(halfWidth)) -
    getCumulativeProbability(components, medianOffset + Math.log1p(-halfWidth));
  const relativeHalfWidth =
    getCoverage(MAX_RELATIVE_HALF_WIDTH) <= 0.5
      ? MAX_RELATIVE_HALF_WIDTH
      : findRoot(halfWidth => getCoverage(halfWidth) - 0.5, 0, MAX_RELATIVE_HALF_WIDTH);

  const medianPrice = Math.max(Math.exp(logPrice + medianOffset), MIN_MEDIAN_PRICE);
  const getPriceAt = (halfWidthCount: number) =>
    roundPrice(medianPrice * (1 + halfWidthCount * relativeHalfWidth));
  return {
    resaleLow: getPriceAt(-1),
    quickSale: getPriceAt(-0.6),
    resaleHigh: getPriceAt(1),
    listPrice: getPriceAt(1.15),
  };
}
