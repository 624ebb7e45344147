import type { Catalog } from '../../catalog/catalog';
import type { PriceStatistic } from './price-guide';

/** A statistic or a coefficient over fewer records would come close to republishing them. */
export const MIN_PUBLISHED_RECORD_COUNT = 5;

/** Whether the bundled guide may hold `statistic`. The model key of a book or a film is a title. */
export function isPublishable(statistic: PriceStatistic, catalog: Catalog): boolean {
  const type = catalog.getType(statistic.itemType);
  const brand = catalog.findBrand(statistic.brandKey);
  const isCatalogModel = brand && catalog.findModel(type, brand, statistic.modelKey);
  const holdsTitle = type.flags.includes('titled') && statistic.modelKey !== '' && !isCatalogModel;
  return statistic.recordCount >= MIN_PUBLISHED_RECORD_COUNT && !holdsTitle;
}
