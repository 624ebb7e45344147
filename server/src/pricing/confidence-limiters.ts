import type { Basis, ConfidenceLimiter, PriceQuestion } from '@tagworth/contract';
import type { Identification } from '../identification/identification';
import { hasHiddenValue, hasRecentRecords } from './confidence';
import type { ResolvedItem } from './item-resolver';

export interface LimiterInput {
  item: ResolvedItem;
  probabilities: Identification['probabilities'];
  priceProbability: number;
  basis: Basis;
  questions: PriceQuestion[];
  currentYear: number;
}

const MIN_REPORTED_LOSS = 0.1;
const FEW_SALES_COUNT = 20;
const WIDE_SPREAD_PROBABILITY = 0.75;

/** Lists what lowers the confidence, by the approximate share of the score that each cause costs. */
export function listConfidenceLimiters({
  item,
  probabilities,
  priceProbability,
  basis,
  questions,
  currentYear,
}: LimiterInput): ConfidenceLimiter[] {
  const priceLoss = 1 - priceProbability;
  const isTitled = item.type.flags.includes('titled');
  const isRecent = hasRecentRecords(basis, currentYear);
  const saleCount = basis.kind === 'sales' ? basis.count : 0;
  const lacksModel = !item.modelKey || item.model?.flags.includes('product_line');
  const hasAssumedFacts = questions.some(({ key, isAssumed }) => isAssumed && key !== 'quantity');

  const losses: Record<ConfidenceLimiter, number> = {
    type_uncertain: 1 - probabilities.itemType,
    brand_uncertain: 1 - probabilities.brand,
    model_uncertain: 1 - probabilities.model,
    hidden_value: hasHiddenValue(item, basis) ? 0.5 : 0,
    brand_unknown: !item.brandKey && !isTitled ? 0.8 * priceLoss : 0,
    model_unknown: lacksModel && (item.brandKey || isTitled) ? 0.7 * priceLoss : 0,
    wide_price_spread: priceProbability < WIDE_SPREAD_PROBABILITY ? 0.5 * priceLoss : 0,
    no_recent_records: isRecent ? 0 : 0.2,
    few_records: isRecent && saleCount < FEW_SALES_COUNT ? 0.12 : 0,
    unanswered_questions: hasAssumedFacts ? MIN_REPORTED_LOSS : 0,
  };
  return (Object.keys(losses) as ConfidenceLimiter[])
    .filter(limiter => losses[limiter] >= MIN_REPORTED_LOSS)
    .sort((first, second) => losses[second] - losses[first]);
}
