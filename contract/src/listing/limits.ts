import type { Marketplace } from '../enums';

/** `inline_hashtags` are pasted at the end of the description and count toward its limit. */
export type TagFormat = 'none' | 'keywords' | 'hashtags' | 'inline_hashtags';

export interface ListingLimits {
  /** When false, the title is pasted as the description's first line and counts toward its limit. */
  hasTitleField: boolean;
  maxTitleLength: number;
  maxDescriptionLength: number;
  tagFormat: TagFormat;
  maxTagCount: number;
}

/** Excludes the "#" of a hashtag. */
export const MAX_TAG_LENGTH = 20;

const DEFAULT_LIMITS: ListingLimits = {
  hasTitleField: true,
  maxTitleLength: 100,
  maxDescriptionLength: 2000,
  tagFormat: 'none',
  maxTagCount: 0,
};

/** Each length is the smaller of Tagworth's own limit and the marketplace's. */
export const LISTING_LIMITS: Record<Marketplace, ListingLimits> = {
  ebay: { ...DEFAULT_LIMITS, maxTitleLength: 80 },
  facebook: { ...DEFAULT_LIMITS, maxTitleLength: 99, tagFormat: 'keywords', maxTagCount: 20 },
  poshmark: {
    ...DEFAULT_LIMITS,
    maxTitleLength: 40,
    maxDescriptionLength: 1500,
    tagFormat: 'keywords',
    maxTagCount: 3,
  },
  mercari: {
    ...DEFAULT_LIMITS,
    maxTitleLength: 80,
    maxDescriptionLength: 1000,
    tagFormat: 'hashtags',
    maxTagCount: 3,
  },
  vinted: { ...DEFAULT_LIMITS, tagFormat: 'inline_hashtags', maxTagCount: 5 },
  depop: {
    ...DEFAULT_LIMITS,
    hasTitleField: false,
    maxDescriptionLength: 1000,
    tagFormat: 'inline_hashtags',
    maxTagCount: 5,
  },
  etsy: { ...DEFAULT_LIMITS, tagFormat: 'keywords', maxTagCount: 13 },
  offerup: { ...DEFAULT_LIMITS, maxTitleLength: 50, maxDescriptionLength: 1000 },
  craigslist: { ...DEFAULT_LIMITS, maxTitleLength: 70 },
};
