import type { TypeGroup } from '../catalog/type-groups';
import type { PriceStatistic } from '../market/guide/price-guide';
import { getBrandLogFactor, getCatalogLevel } from './catalog-prior';
import type { ResolvedItem } from './item-resolver';
import { createFeature, type Effect } from './linear-model';

/** Model-estimated share of its price that one product keeps each year. Other groups keep all of it. */
const YEARLY_PRICE_FACTORS: Partial<Record<TypeGroup, number>> = {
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

/** Model-estimated ratio of an asking price to a sale price. */
const ASKING_FACTOR = 1.2;

const NO_EFFECT: Effect = { prior: 0, features: [] };

export function getTypicalYearlyLogChange(item: ResolvedItem): number {
  return Math.log(YEARLY_PRICE_FACTORS[item.type.group] ?? 1);
}

/** Change in log price from the date of the statistic's records to `targetYear`. */
export function getAgeEffect(
  item: ResolvedItem,
  statistic: PriceStatistic,
  targetYear: number,
): Effect {
  const yearlyLogChange = getTypicalYearlyLogChange(item);
  // One product ages, but the typical item of a type, brand or product line gets replaced.
  const isOneProduct = statistic.modelKey !== '' && !item.model?.flags.includes('product_line');
  if (yearlyLogChange === 0 || !isOneProduct) {
    return NO_EFFECT;
  }
  const ageYears = targetYear - statistic.meanYear;
  return {
    prior: ageYears * yearlyLogChange,
    features: [createFeature('age', item.type.group, 'years', ageYears)],
  };
}

export function isNorthAmerican({ market }: PriceStatistic): boolean {
  return market === 'US' || market === 'CA';
}

/** Log price of the statistic's marketplace and kind, relative to a sale on eBay in North America. */
export function getMarketplaceEffect(item: ResolvedItem, statistic: PriceStatistic): Effect {
  const { kind, marketplace, market, brandKey } = statistic;
  if (kind === 'sold' && marketplace === 'eBay' && isNorthAmerican(statistic)) {
    return NO_EFFECT;
  }
  const level = brandKey ? getCatalogLevel(item) : 'type';
  const scope = `${marketplace}/${market}/${kind}`;
  const features = [
    createFeature('marketplace', scope, 'all'),
    createFeature('marketplace', scope, level),
    createFeature('marketplace', scope, `${item.type.category}/${level}`),
  ];
  if (level === 'brand') {
    // A specialist marketplace carries only the costly end of a cheap brand.
    features.push(createFeature('marketplace', scope, 'brandFactor', getBrandLogFactor(item)));
  }
  return { prior: kind === 'asking' ? Math.log(ASKING_FACTOR) : 0, features };
}

/** Corrects the catalog's factor for a brand, from its records of every type in the category. */
export function getBrandEffect({ type, brand, brandKey, model }: ResolvedItem): Effect {
  return brand && !model
    ? { prior: 0, features: [createFeature('brand', type.category, brandKey)] }
    : NO_EFFECT;
}
