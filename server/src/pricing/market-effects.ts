import type { TypeGroup } from '../catalog/type-groups';
import { getSubjectLevel, type PriceStatistic } from '../market/guide/price-guide';
import { getBrandLogFactor } from './catalog-prior';
import type { ResolvedItem } from './item-resolver';
import { createFeature, type Effect } from './linear-model';

/** Model-estimated share of its price that one model keeps each year. Other groups keep all of it. */
export const YEARLY_PRICE_FACTORS: Partial<Record<TypeGroup, number>> = {
  phone: 0.84,
  tablet: 0.84,
  computer: 0.82,
  computer_part: 0.88,
  wearable: 0.76,
  headphones: 0.86,
  display: 0.86,
  peripheral: 0.9,
  home_electronics: 0.9,
  camera: 0.94,
  console: 0.94,
  bicycle: 0.9,
  string_instrument: 1.025,
};

export function getYearlyLogChange(item: ResolvedItem): number {
  return Math.log(YEARLY_PRICE_FACTORS[item.type.group] ?? 1);
}

/** Change in log price since the statistic's records were made. */
export function getAgeEffect(
  item: ResolvedItem,
  statistic: PriceStatistic,
  currentYear: number,
): number {
  const logChange = (currentYear - statistic.meanYear) * getYearlyLogChange(item);
  // One model loses value, but the typical item of a type, brand or product line gets replaced.
  const isOneProduct = statistic.modelKey !== '' && !item.model?.flags.includes('product_line');
  return isOneProduct || getYearlyLogChange(item) > 0 ? logChange : 0;
}

/** Log price of the statistic's marketplace and kind, relative to a sale on eBay in North America. */
export function getMarketplaceEffect(item: ResolvedItem, statistic: PriceStatistic): Effect {
  const { kind, marketplace, market } = statistic;
  if (kind === 'sold' && marketplace === 'eBay' && (market === 'US' || market === 'CA')) {
    return { prior: 0, features: [] };
  }
  const level =
    item.model && statistic.modelKey ? 'model' : getSubjectLevel({ ...statistic, modelKey: '' });
  const venue = `${marketplace}/${market}/${kind}`;
  const features = [
    createFeature('marketplace', venue, 'all'),
    createFeature('marketplace', venue, level),
    createFeature('marketplace', venue, `${item.type.category}/${level}`),
  ];
  if (level === 'brand') {
    // A specialist marketplace carries only the costly end of a cheap brand.
    features.push(createFeature('marketplace', venue, 'brandFactor', getBrandLogFactor(item)));
  }
  return { prior: kind === 'asking' ? Math.log(1.2) : 0, features };
}

/** Corrects the catalog's factor for a brand, from its records of every type in the category. */
export function getBrandEffect(item: ResolvedItem): Effect {
  const hasBrandPrice = item.brand && !item.model;
  return {
    prior: 0,
    features: hasBrandPrice ? [createFeature('brand', item.type.category, item.brandKey)] : [],
  };
}
