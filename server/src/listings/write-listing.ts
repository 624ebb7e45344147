import type { Listing, ListingRequest } from '@tagworth/contract';
import type { Catalog } from '../catalog/catalog';
import { findRestriction } from '../marketplaces/find-restriction';
import { getConditionLabel } from './condition-labels';
import { selectContent } from './content/select-content';
import { draftListing } from './drafting/draft-listing';
import { fitListing } from './fit-listing';

/** Deterministic. `rate` is units of the request's currency per USD. */
export function writeListing(request: ListingRequest, catalog: Catalog, rate: number): Listing {
  const { item, marketplace } = request;
  const type = catalog.resolveType(item.itemType, item.category);

  const content = selectContent(request, catalog, rate);
  const draft = draftListing(content, request);
  const text = fitListing(draft, marketplace);

  return {
    ...text,
    price: content.price,
    conditionLabel: getConditionLabel(marketplace, type, item),
    restriction: findRestriction(marketplace, type, item),
  };
}
