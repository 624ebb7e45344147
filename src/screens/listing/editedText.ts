import {
  countListingLength,
  LISTING_LIMITS,
  type ListingText,
  type Marketplace,
  MAX_TAG_LENGTH,
  measureListing,
  sanitizeDescription,
  sanitizeTag,
  sanitizeTitle,
} from '@tagworth/contract';

export type ListingField = keyof ListingText;

const KEYWORD_SEPARATOR = /[,，、;；#＃\n]/;
const HASHTAG_SEPARATOR = /[,，、;；#＃\s]/;

/** Splits the text of the tags field into unique tags. A keyword can contain spaces; a hashtag cannot. */
export function parseTags(text: string, marketplace: Marketplace): string[] {
  const hasKeywords = LISTING_LIMITS[marketplace].tagFormat === 'keywords';
  const tags = text
    .split(hasKeywords ? KEYWORD_SEPARATOR : HASHTAG_SEPARATOR)
    .map(tag => sanitizeTag(tag, marketplace))
    .filter(tag => tag !== '');
  return [...new Set(tags)];
}

/** Applies the marketplace's character rules. Never truncates: that could remove a flaw. */
export function sanitizeListingText(text: ListingText, marketplace: Marketplace): ListingText {
  return {
    title: sanitizeTitle(text.title, marketplace),
    description: sanitizeDescription(text.description, marketplace),
    tags: text.tags,
  };
}

export function findOverlongTag(tags: string[]): string | undefined {
  return tags.find(tag => countListingLength(tag) > MAX_TAG_LENGTH);
}

export function isFieldOverLimit(
  text: ListingText,
  marketplace: Marketplace,
  field: ListingField,
): boolean {
  const { count, limit } = measureListing(text, marketplace)[field];
  return count > limit || (field === 'tags' && findOverlongTag(text.tags) !== undefined);
}
