import type { Item, Marketplace, Restriction } from '@tagworth/contract';
import type { CatalogType } from '../catalog/catalog-entries';
import { MARKETPLACE_RULES, type TypeSelector } from './marketplace-table';
import { isVintage } from './vintage';

function matchesType(selector: TypeSelector | undefined, type: CatalogType): boolean {
  const { categories = [], groups = [], typeIds = [] } = selector ?? {};
  return (
    categories.includes(type.category) || groups.includes(type.group) || typeIds.includes(type.id)
  );
}

/** Returns why `marketplace` does not accept the item, or null when it does. */
export function findRestriction(
  marketplace: Marketplace,
  type: CatalogType,
  item: Pick<Item, 'condition' | 'facts' | 'quickSale'>,
): Restriction | null {
  const rules = MARKETPLACE_RULES[marketplace];
  if (matchesType(rules.refusedTypes, type)) {
    return 'category_not_accepted';
  }
  if (rules.isVintageOnly && !isVintage(type, item.facts)) {
    return 'vintage_or_handmade_only';
  }
  if (rules.refusedShippingSizes?.includes(type.shippingSize)) {
    return 'too_large_to_ship';
  }
  if (item.quickSale > (rules.maxPriceUsd ?? Infinity)) {
    return 'price_above_limit';
  }
  if (rules.refusesLockedPhones && item.facts.carrierLock === 'locked') {
    return 'carrier_locked';
  }
  if (item.condition !== 'new' && matchesType(rules.newOnlyTypes, type)) {
    return 'new_only';
  }
  return null;
}
