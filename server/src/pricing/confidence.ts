import {
  type Basis,
  HIGH_CONFIDENCE_THRESHOLD,
  MEDIUM_CONFIDENCE_THRESHOLD,
} from '@tagworth/contract';
import { clamp } from 'es-toolkit';
import { computeSigmoid } from '../common/math';
import { convertMonthToYear } from '../market/guide/price-guide';
import type { ResolvedItem } from './item-resolver';
import { type Coefficients, createFeature, evaluateEffect } from './linear-model';
import type { PricePrediction } from './predict-price';

export const CONFIDENCE_INTERCEPT = createFeature('confidence', 'all', 'intercept');
export const CONFIDENCE_SLOPE = createFeature('confidence', 'all', 'logSpread');

const MAX_CONFIDENCE = 97;
const RECENT_YEARS = 2;

/** Fitted probability that a correctly identified item sells for half to double its predicted price. */
export function getPriceProbability(
  { spreadEffect }: Pick<PricePrediction, 'spreadEffect'>,
  coefficients: Coefficients,
): number {
  const features = [
    CONFIDENCE_INTERCEPT,
    { ...CONFIDENCE_SLOPE, value: evaluateEffect(spreadEffect, coefficients) },
  ];
  return computeSigmoid(evaluateEffect({ prior: 0, features }, coefficients));
}

export function hasRecentRecords(
  { lastMonth }: Pick<Basis, 'lastMonth'>,
  currentYear: number,
): boolean {
  return lastMonth !== null && currentYear - convertMonthToYear(lastMonth) < RECENT_YEARS;
}

function hasRecentSales(basis: Basis, currentYear: number): boolean {
  return basis.kind === 'sales' && hasRecentRecords(basis, currentYear);
}

/** True for a type whose value a photo cannot show, unless records of its model settle it. */
export function hasHiddenValue(item: ResolvedItem, basis: Basis): boolean {
  const hasModelEvidence = basis.level === 'model' && basis.kind !== 'estimate';
  return item.type.flags.includes('hidden_value') && !hasModelEvidence;
}

/** Converts `probability` to a percentage, within the limits that apply whatever the fit says. */
export function scoreConfidence(
  probability: number,
  item: ResolvedItem,
  basis: Basis,
  currentYear: number,
): number {
  const maxScore = Math.min(
    MAX_CONFIDENCE,
    hasRecentSales(basis, currentYear) ? Infinity : HIGH_CONFIDENCE_THRESHOLD - 1,
    hasHiddenValue(item, basis) ? MEDIUM_CONFIDENCE_THRESHOLD - 1 : Infinity,
  );
  return clamp(Math.round(100 * probability), 1, maxScore);
}
