import type { Basis } from '@tagworth/contract';
import { maxBy } from 'es-toolkit';
import { getCatalogLevel, getPriceTier } from './catalog-prior';
import { describeBasis } from './describe-basis';
import type { ItemDescription } from './item-description';
import { getFactEffect } from './item-effects';
import type { ResolvedItem } from './item-resolver';
import { createFeature, type Effect, evaluateEffect, getWeightedMean } from './linear-model';
import type { MarketEvidence } from './market-evidence';
import { poolEvidence, type PooledLevels } from './pool-evidence';
import { getCatalogFacts, type PriceFacts } from './price-facts';
import { evaluateWords } from './word-effect';

/** The predicted sale price of one unit, given that the item is identified correctly. */
export interface PricePrediction {
  /** For a working unit in good condition. */
  goodLogPrice: number;
  /** Evaluates to the log of the median absolute error of the log price. */
  spreadEffect: Effect;
  /** The known facts, completed with assumptions. */
  facts: PriceFacts;
  basis: Basis;
}

// Model-estimated median absolute deviations of log price.
const TYPE_SPREADS = { narrow: 0.35, normal: 0.45, wide: 0.6 };
const MODEL_SPREAD = 0.22;
const PRODUCT_LINE_SPREAD = 0.38;
const MIN_OBSERVED_SPREAD = 0.05;
const MIN_RECORDS_FOR_SPREAD = 5;
const SPREAD_PRIOR_WEIGHT = 10;

export function predictPrice(
  item: ResolvedItem,
  description: ItemDescription,
  market: MarketEvidence,
  currentYear: number,
): PricePrediction {
  const levels = poolEvidence(item, market, currentYear);
  const [{ logPrice, evidence }] = levels;
  const catalogFacts = getCatalogFacts(item);
  const sales = evidence.filter(({ statistic }) => statistic.kind === 'sold');
  const usualStorageGb = maxBy(sales, ({ weight }) => weight)?.statistic.storageGb;
  const facts = {
    ...catalogFacts,
    storageGb: usualStorageGb ?? catalogFacts.storageGb,
    ...description.knownFacts,
  };
  const wordEffect = evaluateWords(item, description, market.coefficients);
  return {
    goodLogPrice:
      logPrice + wordEffect + evaluateEffect(getFactEffect(item, facts), market.coefficients),
    spreadEffect: getSpreadEffect(item, description, levels, wordEffect),
    facts,
    basis: describeBasis(item, levels),
  };
}

function getSpreadEffect(
  item: ResolvedItem,
  description: ItemDescription,
  levels: PooledLevels,
  wordEffect: number,
): Effect {
  const { type, model } = item;
  const isProductLine = model?.flags.includes('product_line') ?? false;
  const modelSpread = isProductLine ? PRODUCT_LINE_SPREAD : MODEL_SPREAD;
  const prior = Math.log(model ? modelSpread : TYPE_SPREADS[type.priceSpread]);
  const catalogLevel = isProductLine ? 'productLine' : getCatalogLevel(item);
  const observedSpreads = levels
    .flatMap(level => level.evidence)
    .filter(({ statistic }) => statistic.recordCount >= MIN_RECORDS_FOR_SPREAD)
    .map(({ statistic, weight }) => ({
      value: Math.log(Math.max(statistic.logSpread, MIN_OBSERVED_SPREAD)),
      weight,
    }));
  const observedLogSpread = getWeightedMean([
    { value: prior, weight: SPREAD_PRIOR_WEIGHT },
    ...observedSpreads,
  ]);

  return {
    prior,
    features: [
      createFeature('spread', catalogLevel, 'all'),
      createFeature('spread', 'all', model ? 'catalogModel' : type.priceSpread),
      createFeature('spread', 'all', 'observed', observedLogSpread - prior),
      createFeature('spread', 'all', 'wordPremium', Math.max(wordEffect, 0)),
      createFeature('spread', 'all', 'wordDiscount', Math.max(-wordEffect, 0)),
      createFeature('spread', catalogLevel, 'noWords', Number(description.words.length === 0)),
      createFeature('spread', catalogLevel, 'priceTier', getPriceTier(levels[0].logPrice)),
      ...levels.map(({ level, evidenceShare }) =>
        createFeature('spread', catalogLevel, `${level}Evidence`, evidenceShare),
      ),
      createFeature('groupSpread', type.category, 'all'),
      createFeature('groupSpread', type.category, type.group),
    ],
  };
}
