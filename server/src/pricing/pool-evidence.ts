import {
  getBrandLogFactor,
  getCatalogLogPrice,
  isPremiumBrand,
  type PriceLevel,
} from './catalog-prior';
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

/** The levels that bear on an item's price, most specific first. */
export type PooledLevels = [PooledLevel, ...PooledLevel[]];

/** The number of recent sales that weigh as much as the prior. */
const PRIOR_WEIGHTS: Record<PriceLevel, number> = { model: 6, brand: 6, type: 10 };
/** A few sales may all be of one end of a product line. */
const PRODUCT_LINE_PRIOR_WEIGHT = 15;
/** The catalog prices a brand apart from its models, so they share only part of an error. */
const MODEL_TO_BRAND_CARRYOVER = 0.5;

export function poolEvidence(
  item: ResolvedItem,
  market: MarketEvidence,
  currentYear: number,
): PooledLevels {
  const poolLevel = (level: PriceLevel, priorLogPrice: number): PooledLevel => {
    const evidence = market.listResaleEvidence(item, level, currentYear);
    const isProductLine = item.model?.flags.includes('product_line');
    const prior = {
      value: priorLogPrice,
      weight: isProductLine ? PRODUCT_LINE_PRIOR_WEIGHT : PRIOR_WEIGHTS[level],
    };
    return {
      level,
      logPrice: getWeightedMean([prior, ...evidence]),
      evidence,
      evidenceShare: sumWeights(evidence) / sumWeights([prior, ...evidence]),
    };
  };

  const modelRangeOffset = market.getModelRangeOffset(item, currentYear);
  if (item.model) {
    return [poolLevel('model', getCatalogLogPrice(item) + modelRangeOffset)];
  }
  const brandPremium =
    getBrandLogFactor(item) +
    evaluateEffect(getBrandEffect(item), market.coefficients) +
    MODEL_TO_BRAND_CARRYOVER * modelRangeOffset;
  const catalogLogPrice = Math.log(item.type.usedPrice);
  const typeLevels = isPremiumBrand(item) ? [] : [poolLevel('type', catalogLogPrice)];
  const brandLevel = poolLevel(
    'brand',
    (typeLevels[0]?.logPrice ?? catalogLogPrice) + brandPremium,
  );
  return [poolLevel('model', brandLevel.logPrice), brandLevel, ...typeLevels];
}
