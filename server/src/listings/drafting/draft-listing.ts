import type { ListingContent } from '../content/listing-content';
import type { ListingDraft } from '../draft';
import { draftTitle } from './draft-title';
import { draftFastSaleDescription } from './fast-sale-description';
import { draftPremiumDescription } from './premium-description';
import { draftTags } from './search-terms';
import { type DraftOptions, SentenceBuilder } from './sentence-builder';
import { draftSeoDescription } from './seo-description';
import { wordDetails } from './word-details';

const DESCRIPTION_DRAFTERS = {
  fast_sale: draftFastSaleDescription,
  seo: draftSeoDescription,
  premium: draftPremiumDescription,
};

/** Step 2: words the content for a style, a marketplace's voice and a language. Adds no fact. */
export function draftListing(content: ListingContent, options: DraftOptions): ListingDraft {
  const builder = new SentenceBuilder(content, options);
  const details = wordDetails(builder);
  return {
    title: draftTitle(builder, details),
    description: DESCRIPTION_DRAFTERS[options.style](builder, details),
    tags: draftTags(builder, details),
  };
}
