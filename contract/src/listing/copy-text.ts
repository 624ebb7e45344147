import type { Marketplace } from '../enums';
import { LISTING_LIMITS } from './limits';
import type { ListingText } from './schemas';

function joinParagraphs(paragraphs: string[]): string {
  return paragraphs.filter(paragraph => paragraph !== '').join('\n\n');
}

/** "#nike #sneakers" or "nike, sneakers", as the marketplace expects them. */
export function formatTags(tags: string[], marketplace: Marketplace): string {
  switch (LISTING_LIMITS[marketplace].tagFormat) {
    case 'none':
      return '';
    case 'keywords':
      return tags.join(', ');
    default:
      return tags.map(tag => `#${tag}`).join(' ');
  }
}

/** The text for the marketplace's description field, with the headline and hashtags where they share it. */
export function formatDescriptionField(listing: ListingText, marketplace: Marketplace): string {
  const { hasTitleField, tagFormat } = LISTING_LIMITS[marketplace];
  return joinParagraphs([
    hasTitleField ? '' : listing.title,
    listing.description,
    tagFormat === 'inline_hashtags' ? formatTags(listing.tags, marketplace) : '',
  ]);
}

/** The text of Copy all. Where there is no title field, it equals the description field's text. */
export function formatWholeListing(listing: ListingText, marketplace: Marketplace): string {
  return joinParagraphs([
    listing.title,
    listing.description,
    formatTags(listing.tags, marketplace),
  ]);
}
