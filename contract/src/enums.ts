import { z } from 'zod';

export const LANGUAGES = [
  'en',
  'es',
  'fr',
  'de',
  'it',
  'pt',
  'nl',
  'pl',
  'tr',
  'ja',
  'ko',
  'zh',
] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const CATEGORIES = [
  'clothing',
  'shoes',
  'bags_accessories',
  'watches_jewelry',
  'electronics',
  'games_toys',
  'home_furniture',
  'tools_appliances',
  'sports_outdoors',
  'books_media',
  'collectibles_art',
  'music_instruments',
] as const;
export const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;

export const MARKETPLACES = [
  'ebay',
  'facebook',
  'poshmark',
  'mercari',
  'vinted',
  'depop',
  'etsy',
  'offerup',
  'craigslist',
] as const;
export const marketplaceSchema = z.enum(MARKETPLACES);
export type Marketplace = z.infer<typeof marketplaceSchema>;

export const MARKETPLACE_NAMES: Record<Marketplace, string> = {
  ebay: 'eBay',
  facebook: 'Facebook Marketplace',
  poshmark: 'Poshmark',
  mercari: 'Mercari',
  vinted: 'Vinted',
  depop: 'Depop',
  etsy: 'Etsy',
  offerup: 'OfferUp',
  craigslist: 'Craigslist',
};

/** Ordered from best to worst. */
export const CONDITIONS = ['new', 'like_new', 'good', 'fair', 'poor'] as const;
export const conditionSchema = z.enum(CONDITIONS);
export type Condition = z.infer<typeof conditionSchema>;

export const LISTING_STYLES = ['fast_sale', 'seo', 'premium'] as const;
export const listingStyleSchema = z.enum(LISTING_STYLES);
export type ListingStyle = z.infer<typeof listingStyleSchema>;

/** The scale shared by confidence labels and marketplace demand. */
export const levelSchema = z.enum(['low', 'medium', 'high']);
export type Level = z.infer<typeof levelSchema>;
