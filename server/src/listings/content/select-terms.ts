import type { Marketplace, SellerTerms } from '@tagworth/contract';
import type { CatalogType } from '../../catalog/catalog-entries';
import { MARKETPLACE_RULES } from '../../marketplaces/marketplace-table';
import { MARKETPLACE_FORMATS } from '../marketplace-formats';
import type { Term } from './listing-content';
import { cleanSellerText, hasContactDetails } from './seller-text';

function selectDeliveryTerm(
  terms: SellerTerms,
  type: CatalogType,
  marketplace: Marketplace,
): Term | undefined {
  const { delivery } = MARKETPLACE_RULES[marketplace];
  // Where every order ships, pickup is not allowed and shipping needs no mention.
  if (delivery === 'shipping') {
    return undefined;
  }
  const canShip = terms.shipping && delivery === 'both' && type.shippingSize !== 'freight';
  if (canShip) {
    return terms.pickup ? 'pickupOrShipping' : 'shipping';
  }
  if (terms.pickup) {
    return terms.shipping === false ? 'pickupOnly' : 'pickup';
  }
  return undefined;
}

export function selectTerms(
  terms: SellerTerms,
  type: CatalogType,
  marketplace: Marketplace,
  price: number | null,
): Term[] {
  const offerTerm = terms.offers === 'firm' && price === null ? undefined : terms.offers;
  return [selectDeliveryTerm(terms, type, marketplace), offerTerm].filter(
    term => term !== undefined,
  );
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
