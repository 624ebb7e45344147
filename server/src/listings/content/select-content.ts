import { getDefaultAskingPrice, type ListingRequest } from '@tagworth/contract';
import type { Catalog } from '../../catalog/catalog';
import type { CatalogType } from '../../catalog/catalog-entries';
import { hasVintageYear } from '../../marketplaces/vintage';
import { MARKETPLACE_FORMATS } from '../marketplace-formats';
import type { ListingContent } from './listing-content';
import { selectDetails } from './select-details';
import { selectIdentity } from './select-identity';
import { selectDeliveryTerm, selectNote } from './select-terms';
import { cleanSellerText, isEmptyAnswer, isNegativeAnswer, joinLines } from './seller-text';
import { getTypeTraits } from './type-traits';

function selectPrice(request: ListingRequest, type: CatalogType, rate: number): number | null {
  const { item, style, price } = request;
  // Covers an item that was sent without its valuation's `cautions`.
  const isValueHidden = type.flags.includes('hidden_value') && !item.model;
  return price ?? (isValueHidden ? null : getDefaultAskingPrice(item, style, rate));
}

/** Step 1: selects what the listing states. Every value comes from the request or the catalog. */
export function selectContent(
  request: ListingRequest,
  catalog: Catalog,
  rate: number,
): ListingContent {
  const { item, marketplace, profile } = request;
  const { facts } = item;
  const { offers = null } = profile.terms;
  const format = MARKETPLACE_FORMATS[marketplace];
  const itemType = catalog.resolveType(item.itemType, item.category);
  const type = catalog.getType(format.typeReplacements?.[itemType.id] ?? itemType.id);
  const { usage, operation, topic, unmeasuredTopic = topic } = getTypeTraits(type);

  const identity = selectIdentity(item, type, catalog, marketplace);
  const nameSaysVintage = /vintage/i.test(`${identity.brand} ${identity.model} ${type.id}`);
  const price = selectPrice(request, type, rate);
  const flaws = joinLines(cleanSellerText(facts.flaws, marketplace), '; ');
  const fault = facts.working === 'partly' || facts.working === 'no' ? facts.working : null;
  const buyerTopic = facts.measurements ? topic : unmeasuredTopic;

  const isRegularSeller =
    profile.categories.includes(item.category) && profile.marketplaces.includes(marketplace);

  return {
    type,
    ...identity,
    quantity: item.quantity,
    isVintage: hasVintageYear(facts) && !nameSaysVintage,
    usage,
    condition: item.condition,
    // Saying that a new item works would cast doubt on its being new.
    operation: facts.working === 'yes' && item.condition !== 'new' ? operation : null,
    fault,
    damage: facts.damage ?? null,
    flaws: isEmptyAnswer(flaws) ? '' : flaws,
    hasNoFlaws:
      isNegativeAnswer(flaws) &&
      !facts.damage &&
      !fault &&
      ['like_new', 'good'].includes(item.condition),
    details: selectDetails(facts, type, catalog, marketplace),
    price,
    // A new or faulty item is not bought on its close-ups or measurements.
    topic: item.condition === 'new' || fault ? 'photos' : buyerTopic,
    invitesFollowers: isRegularSeller && format.hasFollowers === true,
    deliveryTerm: selectDeliveryTerm(profile.terms, type, marketplace),
    offerTerm: offers === 'firm' && price === null ? null : offers,
    note: selectNote(profile.terms, marketplace),
  };
}
