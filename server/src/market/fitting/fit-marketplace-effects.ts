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
export const PENALTIES = { marketplace: 3, subject: 1 };

/** Fits each marketplace's price level, against eBay's sales of the same subjects and the catalog. */
export function fitMarketplaceEffects(
  sources: readonly SourceStatistics[],
  itemResolver: ItemResolver,
): Coefficients {
  const createTrainingRow = (statistic: PriceStatistic): TrainingRow => {
    const { itemType, brandKey, modelKey, logPrice, recordCount } = statistic;
    const item = itemResolver.resolveItem({ itemType, brand: brandKey, model: modelKey });
    const { prior, features } = getMarketplaceEffect(item, statistic);
    const currentLogPrice = logPrice + getAgeEffect(item, statistic, CATALOG_YEAR);
    return {
      target: currentLogPrice - prior - getCatalogLogPrice(item),
      weight: recordCount / (recordCount + HALF_WEIGHT_RECORD_COUNT),
      features: [...features, createFeature('subject', 'all', createSubjectKey(statistic))],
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
