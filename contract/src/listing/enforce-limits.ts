import type { Marketplace } from '../enums';
import { formatDescriptionField } from './copy-text';
import { LISTING_LIMITS, MAX_TAG_LENGTH } from './limits';
import { sanitizeDescription, sanitizeTag, sanitizeTitle } from './sanitize';
import type { ListingText } from './schemas';
import { countListingLength, truncateAtSentence, truncateAtWord } from './text-length';

export interface FieldUsage {
  count: number;
  limit: number;
}

/** The values for live counters: characters for the title and description, and the number of tags. */
export function measureListing(
  listing: ListingText,
  marketplace: Marketplace,
): Record<keyof ListingText, FieldUsage> {
  const limits = LISTING_LIMITS[marketplace];
  return {
    title: { count: countListingLength(listing.title), limit: limits.maxTitleLength },
    description: {
      count: countListingLength(formatDescriptionField(listing, marketplace)),
      limit: limits.maxDescriptionLength,
    },
    tags: { count: listing.tags.length, limit: limits.maxTagCount },
  };
}

/** Keeps the first tags that are valid and unique. An overlong tag is dropped, not truncated. */
export function enforceTagLimits(tags: string[], marketplace: Marketplace): string[] {
  const validTags = tags
    .map(tag => sanitizeTag(tag, marketplace))
    .filter(tag => tag !== '' && countListingLength(tag) <= MAX_TAG_LENGTH);
  const keys = validTags.map(tag => tag.toLowerCase());
  return validTags
    .filter((tag, index) => keys.indexOf(tag.toLowerCase()) === index)
    .slice(0, LISTING_LIMITS[marketplace].maxTagCount);
}

/** Characters by which the description field exceeds its limit; zero or negative when it fits. */
export function countDescriptionOverflow(listing: ListingText, marketplace: Marketplace): number {
  const { count, limit } = measureListing(listing, marketplace).description;
  return count - limit;
}

/** Returns a valid listing unchanged. Inline hashtags are dropped before the description is truncated. */
export function enforceListingLimits(listing: ListingText, marketplace: Marketplace): ListingText {
  const { maxTitleLength } = LISTING_LIMITS[marketplace];
  const result = {
    title: truncateAtWord(sanitizeTitle(listing.title, marketplace), maxTitleLength),
    description: sanitizeDescription(listing.description, marketplace),
    tags: enforceTagLimits(listing.tags, marketplace),
  };
  // Truncation can raise the title's ratio of capitals.
  result.title = sanitizeTitle(result.title, marketplace);

  const hasInlineTags = LISTING_LIMITS[marketplace].tagFormat === 'inline_hashtags';
  while (
    hasInlineTags &&
    result.tags.length > 0 &&
    countDescriptionOverflow(result, marketplace) > 0
  ) {
    result.tags.pop();
  }
  const maxLength =
    countListingLength(result.description) - countDescriptionOverflow(result, marketplace);
  return { ...result, description: truncateAtSentence(result.description, maxLength) };
}
