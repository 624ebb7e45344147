import { getCatalogLogPrice } from '../../pricing/catalog-prior';
import type { ItemResolver } from '../../pricing/item-resolver';
import { FeatureMap } from '../../pricing/feature-map';
import { type Coefficients, createFeature } from '../../pricing/linear-model';
import { getAgeEffect, getMarketplaceEffect } from '../../pricing/market-effects';
import { createSubjectKey, type PriceStatistic, type SourceStatistics } from '../guide/price-guide';
import { RidgeRegression, type TrainingRow } from './ridge-regression';

/** The date that the catalog's prices were estimated for. */
const CATALOG_YEAR = 2027;
/** The record count at which a statistic has half its full weight. */
const HALF_WEIGHT_RECORD_COUNT = 10;
const PENALTIES = { marketplace: 3, age: 300, subject: 1 };

/** Fits the effects of marketplace and age, against eBay's sales of each subject and the catalog. */
export function fitMarketplaceEffects(
  sources: readonly SourceStatistics[],
  itemResolver: ItemResolver,
): Coefficients {
  const createTrainingRow = (statistic: PriceStatistic): TrainingRow => {
    const { itemType, brandKey, modelKey, logPrice, recordCount } = statistic;
    const item = itemResolver.resolveItem({ itemType, brand: brandKey, model: modelKey });
    const marketplaceEffect = getMarketplaceEffect(item, statistic);
    const ageEffect = getAgeEffect(item, statistic, CATALOG_YEAR);
    return {
      target: logPrice - marketplaceEffect.prior + ageEffect.prior - getCatalogLogPrice(item),
      weight: recordCount / (recordCount + HALF_WEIGHT_RECORD_COUNT),
      features: [
        ...marketplaceEffect.features,
        // The age effect is added to a record's price, where the others are subtracted from it.
        ...ageEffect.features.map(feature => ({ ...feature, value: -feature.value })),
        createFeature('subject', 'all', createSubjectKey(statistic)),
      ],
    };
  };
  const regression = new RidgeRegression(
    sources.flatMap(source => source.statistics).filter(statistic => statistic.kind !== 'retail'),
    createTrainingRow,
    { penalties: PENALTIES, minRowCount: 1, huberThreshold: 0.3, sweepCount: 100 },
  );
  return new FeatureMap(
    regression.fitCoefficients().filter(([{ family }]) => family !== 'subject'),
  );
}
