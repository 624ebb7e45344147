import type { Category, ListingStyle, Marketplace } from '../enums';
import type { SellerProfile } from '../profile';

type ProfileChoices = Pick<SellerProfile, 'marketplaces' | 'categories'>;

const FASHION: Category[] = ['clothing', 'shoes', 'bags_accessories', 'watches_jewelry'];
const BULKY: Category[] = ['home_furniture', 'tools_appliances', 'sports_outdoors'];

/** Marketplaces that are a default only for the listed categories. */
const SPECIALTIES: Partial<Record<Marketplace, Category[]>> = {
  poshmark: FASHION,
  vinted: FASHION,
  depop: FASHION,
  etsy: ['collectibles_art', 'watches_jewelry'],
};

const DEFAULT_STYLES: Record<Marketplace, ListingStyle> = {
  ebay: 'seo',
  facebook: 'fast_sale',
  poshmark: 'premium',
  mercari: 'seo',
  vinted: 'fast_sale',
  depop: 'fast_sale',
  etsy: 'premium',
  offerup: 'fast_sale',
  craigslist: 'fast_sale',
};

const PREMIUM_CATEGORIES: Category[] = ['watches_jewelry', 'collectibles_art'];

/** Prefers the seller's specialist marketplace for `category`, then their first general one. */
export function getDefaultMarketplace(profile: ProfileChoices, category: Category): Marketplace {
  const { marketplaces } = profile;
  return (
    marketplaces.find(marketplace => SPECIALTIES[marketplace]?.includes(category)) ??
    marketplaces.find(marketplace => !SPECIALTIES[marketplace]) ??
    marketplaces[0] ??
    (BULKY.includes(category) ? 'facebook' : 'ebay')
  );
}

/** Premium for a seller who specializes in watches, jewelry or collectibles; otherwise by marketplace. */
export function getDefaultStyle(
  profile: ProfileChoices,
  category: Category,
  marketplace: Marketplace,
): ListingStyle {
  const isPremiumSpecialty =
    PREMIUM_CATEGORIES.includes(category) && profile.categories.includes(category);
  return isPremiumSpecialty ? 'premium' : DEFAULT_STYLES[marketplace];
}
