import type { Basis } from '@tagworth/contract';
import { median } from 'simple-statistics';
import { clamp } from 'es-toolkit';
import type { Catalog } from '../catalog/catalog';
import type { BrandPosition, CatalogBrand, CatalogType } from '../catalog/catalog-entries';
import type { ResolvedItem } from './item-resolver';

export type PriceLevel = Basis['level'];

// Share of a brand's log premium that carries over to a type that the catalog does not list for it.
const SAME_CATEGORY_CARRYOVER = 0.8;
const OTHER_CATEGORY_CARRYOVER = 0.4;
const MAX_ORDINARY_BRAND_FACTOR = 3;

export function estimateBrandPosition(
  catalog: Catalog,
  brand: CatalogBrand,
  type: CatalogType,
): BrandPosition {
  const listedPosition = brand.positionsByType.get(type.id);
  if (listedPosition) {
    return listedPosition;
  }
  const categoryPositions = [...brand.positionsByType]
    .filter(([typeId]) => catalog.getType(typeId).category === type.category)
    .map(([, position]) => position);
  const isInCategory = categoryPositions.length > 0;
  const positions = isInCategory ? categoryPositions : [...brand.positionsByType.values()];
  const carryover = isInCategory ? SAME_CATEGORY_CARRYOVER : OTHER_CATEGORY_CARRYOVER;
  return {
    newFactor: median(positions.map(position => position.newFactor)) ** carryover,
    usedFactor: median(positions.map(position => position.usedFactor)) ** carryover,
    popularity: 1,
    isOftenFaked: positions.some(position => position.isOftenFaked),
  };
}

/** The most specific level at which the catalog has a price for `item`. */
export function getCatalogLevel(item: ResolvedItem): PriceLevel {
  if (item.model) {
    return 'model';
  }
  return item.brandPosition ? 'brand' : 'type';
}

export function getBrandLogFactor(item: ResolvedItem): number {
  return Math.log(item.brandPosition?.usedFactor ?? 1);
}

/** Luxury watches and unbranded ones say nothing about each other's prices. */
export function isPremiumBrand(item: ResolvedItem): boolean {
  return getBrandLogFactor(item) > Math.log(MAX_ORDINARY_BRAND_FACTOR);
}

/** The catalog's model-estimated log price of one unit in good condition. */
export function getCatalogLogPrice(item: ResolvedItem): number {
  return item.model
    ? Math.log(item.model.usedPrice)
    : Math.log(item.type.usedPrice) + getBrandLogFactor(item);
}

export function getCatalogNewPrice({ type, brandPosition, model }: ResolvedItem): number | null {
  if (model) {
    return model.newPrice;
  }
  return type.newPrice === null ? null : type.newPrice * (brandPosition?.newFactor ?? 1);
}

/** Scales a log price for use as a feature: 0 at about $55, limited to the range that the sales cover. */
export function getPriceTier(logPrice: number): number {
  return clamp((logPrice - 4) / 2, -1, 1.5);
}
