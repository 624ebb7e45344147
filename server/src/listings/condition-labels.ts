import type { Condition, Item, Marketplace } from '@tagworth/contract';
import type { CatalogType } from '../catalog/catalog-entries';

/** `broken` applies to an item that does not work, and defaults to `poor`. */
type ConditionLabels = Record<Condition, string> & { broken?: string };

// No label says "with tags": the grade does not record whether tags are attached.
// prettier-ignore
const CONDITION_LABELS: Record<Marketplace | 'ebay_fashion' | 'ebay_media', ConditionLabels | null> = {
  ebay: { new: 'New', like_new: 'Used', good: 'Used', fair: 'Used', poor: 'Used', broken: 'For parts or not working' },
  ebay_fashion: { new: 'New without tags', like_new: 'Pre-owned - Excellent', good: 'Pre-owned - Good', fair: 'Pre-owned - Fair', poor: 'Pre-owned - Fair' },
  ebay_media: { new: 'Brand New', like_new: 'Like New', good: 'Good', fair: 'Acceptable', poor: 'Acceptable' },
  facebook: { new: 'New', like_new: 'Used - Like New', good: 'Used - Good', fair: 'Used - Fair', poor: 'Used - Fair' },
  poshmark: { new: 'Like New', like_new: 'Like New', good: 'Good', fair: 'Fair', poor: 'Fair' },
  mercari: { new: 'New', like_new: 'Like New', good: 'Good', fair: 'Fair', poor: 'Poor' },
  vinted: { new: 'New without tags', like_new: 'Very good', good: 'Good', fair: 'Satisfactory', poor: 'Satisfactory' },
  depop: { new: 'Brand new', like_new: 'Like new', good: 'Used - Good', fair: 'Used - Fair', poor: 'Used - Fair' },
  etsy: null,
  offerup: { new: 'New', like_new: 'Used (normal wear)', good: 'Used (normal wear)', fair: 'Used (normal wear)', poor: 'Other', broken: 'For parts' },
  craigslist: { new: 'new', like_new: 'like new', good: 'good', fair: 'fair', poor: 'salvage' },
};

function getConditionLabels(marketplace: Marketplace, type: CatalogType): ConditionLabels | null {
  if (marketplace === 'ebay' && ['clothing', 'shoes'].includes(type.category)) {
    return CONDITION_LABELS.ebay_fashion;
  }
  if (marketplace === 'ebay' && (type.category === 'books_media' || type.group === 'video_game')) {
    return CONDITION_LABELS.ebay_media;
  }
  return CONDITION_LABELS[marketplace];
}

/** The option to select in the marketplace's condition field, as its English form names it. */
export function getConditionLabel(
  marketplace: Marketplace,
  type: CatalogType,
  item: Pick<Item, 'condition' | 'facts'>,
): string | null {
  const labels = getConditionLabels(marketplace, type);
  if (!labels) {
    return null;
  }
  return item.facts.working === 'no' ? (labels.broken ?? labels.poor) : labels[item.condition];
}
