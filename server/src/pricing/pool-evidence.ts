import { getBrandLogFactor, getCatalogLogPrice, type PriceLevel } from './catalog-prior';
import type { ResolvedItem } from './item-resolver';
import { evaluateEffect, getWeightedMean, sumWeights } from './linear-model';
import { getBrandEffect } from './market-effects';
import type { Evidence, MarketEvidence } from './market-evidence';

/** The log price at one level, after that level's records have updated its prior. */
export interface PooledLevel {
  level: PriceLevel;
  logPrice: number;
  evidence: Evidence[];
  /** The records' share of `logPrice`, from 0 to 1. The prior has the rest. */
  evidenceShare: number;
}

/** The number of recent sales that weigh as much as the prior. */
export const PRIOR_WEIGHTS: Record<PriceLevel, number> = { model: 4, brand: 5, type: 8 };

/** Returns the levels that bear on the item's price, most specific first. */
export function poolEvidence(
  item: ResolvedItem,
  market: MarketEvidence,
  currentYear: number,
): [PooledLevel, ...PooledLevel[]] {
  const poolLevel = (level: PriceLevel, priorLogPrice: number): PooledLevel => {
    const evidence = market.listResaleEvidence(item, level, currentYear);
    const prior = { value: priorLogPrice, weight: PRIOR_WEIGHTS[level] };
    return {
      level,
      logPrice: getWeightedMean([prior, ...evidence]),
      evidence,
      evidenceShare: sumWeights(evidence) / sumWeights([prior, ...evidence]),
    };
  };

  if (item.model) {
    return [poolLevel('model', getCatalogLogPrice(item))];
  }
  const typeLevel = poolLevel('type', Math.log(item.type.usedPrice));
  const brandPremium =
    getBrandLogFactor(item) + evaluateEffect(getBrandEffect(item), market.coefficients);
  const brandLevel = poolLevel('brand', typeLevel.logPrice + brandPremium);
  return [poolLevel('model', brandLevel.logPrice), brandLevel, typeLevel];
}
