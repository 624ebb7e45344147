import type { Marketplace, SellerTerms } from '@tagworth/contract';
import type { CatalogType } from '../../catalog/catalog-entries';
import { MARKETPLACE_RULES } from '../../marketplaces/marketplace-table';
import { MARKETPLACE_FORMATS } from '../marketplace-formats';
import type { DeliveryTerm } from './listing-content';
import { cleanSellerText, hasContactDetails } from './seller-text';

export function selectDeliveryTerm(
  terms: SellerTerms,
  type: CatalogType,
  marketplace: Marketplace,
): DeliveryTerm | null {
  const canPickUp = terms.pickup && MARKETPLACE_RULES[marketplace].delivery !== 'shipping';
  // A standing offer to ship does not cover a sofa, unless it is the seller's only delivery.
  const isTooLarge = type.shippingSize === 'freight' && canPickUp;
  const canShip =
    terms.shipping && MARKETPLACE_FORMATS[marketplace].mentionsShipping && !isTooLarge;
  if (canShip) {
    return canPickUp ? 'pickupOrShipping' : 'shipping';
  }
  if (canPickUp) {
    return terms.shipping === false ? 'pickupOnly' : 'pickup';
  }
  return null;
}

/** The seller's note, without the sentences that the marketplace forbids. */
export function selectNote({ note = '' }: SellerTerms, marketplace: Marketplace): string {
  const { forbiddenNotePatterns = [] } = MARKETPLACE_FORMATS[marketplace];
  const allowedSentences = note
    .split(/(?<=[.!?] |[。！？\n])/)
    .filter(sentence => !hasContactDetails(sentence))
    .filter(sentence => !forbiddenNotePatterns.some(pattern => pattern.test(sentence)));
  return cleanSellerText(allowedSentences.join(''), marketplace);
}
