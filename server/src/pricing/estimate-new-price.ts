import { getCatalogLogPrice, getCatalogNewPrice } from './catalog-prior';
import { isExactProduct, type ResolvedItem } from './item-resolver';
import { getWeightedMean } from './linear-model';
import type { MarketEvidence } from './market-evidence';

/** The number of retail records that weigh as much as the catalog's price. */
const CATALOG_WEIGHT = 5;
/** A shop lists many variants of its costly products, so only one product's records are typical. */
const MAX_PRODUCT_WEIGHT = 20;
const MAX_RANGE_WEIGHT = 1;

/** Retail USD price of one unit that sells for `goodLogPrice` in good condition; null if unknown. */
export function estimateNewPrice(
  item: ResolvedItem,
  goodLogPrice: number,
  market: MarketEvidence,
): number | null {
  const level = item.modelKey ? 'model' : 'brand';
  const maxWeight = isExactProduct(item) ? MAX_PRODUCT_WEIGHT : MAX_RANGE_WEIGHT;
  const logPrices = market
    .listRetailStatistics(item, level)
    // A shop's price below the resale price is that of an accessory or a game.
    .filter(statistic => statistic.logPrice > goodLogPrice)
    .map(({ logPrice, recordCount }) => ({
      value: logPrice,
      weight: Math.min(recordCount, maxWeight),
    }));

  const catalogPrice = getCatalogNewPrice(item);
  if (catalogPrice !== null) {
    // Without a model, what raises the resale price (cashmere, gold) raises the retail price too.
    const premium = item.model ? 0 : Math.max(goodLogPrice - getCatalogLogPrice(item), 0);
    const isModelUnlisted = level === 'model' && !item.model;
    logPrices.push({
      value: Math.log(catalogPrice) + premium,
      weight: isModelUnlisted ? 1 / CATALOG_WEIGHT : CATALOG_WEIGHT,
    });
  }
  return logPrices.length > 0 ? Math.exp(getWeightedMean(logPrices)) : null;
}
