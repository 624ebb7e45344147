import {
  getResaleMidpoint,
  type Item,
  type Marketplace,
  type SellerProfile,
} from '@tagworth/contract';
import type { CatalogType } from '../catalog/catalog-entries';
import { FACT_PROFILES, type FactProfile, type TypeGroup } from '../catalog/type-groups';
import { AUDIENCES } from './estimate-demand';
import type { TipTexts } from './tips';

type TipId = keyof TipTexts;
/** Whether each tip applies, in order of importance. */
type TipConditions = Partial<Record<TipId, boolean>>;

interface TipContext {
  marketplace: Marketplace;
  type: CatalogType;
  item: Item;
  profile: SellerProfile;
}

const MAX_BUNDLE_PRICE_USD = 10;
const MIN_INSURED_PRICE_USD = 150;

const PERSONAL_DATA_GROUPS: TypeGroup[] = ['phone', 'tablet', 'computer', 'wearable', 'console'];
const FURNITURE_GROUPS: TypeGroup[] = ['seating', 'table', 'storage_furniture', 'bed'];
const FRAGILE_GROUPS: TypeGroup[] = [
  'lighting',
  'display',
  'optics',
  'antique',
  'figurine',
  'string_instrument',
];
const INSTRUMENT_GROUPS: TypeGroup[] = [
  'string_instrument',
  'keyboard_instrument',
  'wind_instrument',
  'percussion',
];

/**
 * Selects up to one tip each on the item, the marketplace and the seller's situation, skipping
 * `usedTipIds`. Every marketplace has an unconditional tip of its own, so the result is never empty.
 */
export function selectTips(context: TipContext, usedTipIds: readonly TipId[]): TipId[] {
  const tipGroups = [getItemTips(context), getMarketplaceTips(context), getSellerTips(context)];
  return tipGroups.flatMap(conditions => {
    const tipIds = Object.keys(conditions) as TipId[];
    return tipIds.find(tipId => conditions[tipId] && !usedTipIds.includes(tipId)) ?? [];
  });
}

function getItemTips({ marketplace, type, item }: TipContext): TipConditions {
  const { category, group } = type;
  const { cautions, condition, facts } = item;
  const { isLocal } = AUDIENCES[marketplace];
  const isFaulty = facts.working === 'no' || facts.working === 'partly';
  const isUsed = condition !== 'new';
  const { factKeys }: FactProfile = FACT_PROFILES[group];
  const isDevice =
    factKeys.includes('working') &&
    group !== 'video_game' &&
    group !== 'lighting' &&
    !INSTRUMENT_GROUPS.includes(group);
  const isTestable = isDevice && isUsed && !isFaulty;
  return {
    eraseData: isUsed && PERSONAL_DATA_GROUPS.includes(group),
    describeFault: isFaulty,
    showFlaws: condition === 'fair' || condition === 'poor' || Boolean(facts.flaws || facts.damage),
    showProof: cautions.includes('often_faked'),
    findHallmark: group === 'jewelry',
    avoidCleaning: group === 'trading_card' || group === 'coin_stamp',
    findMakersMark: group === 'artwork' || group === 'antique' || group === 'figurine',
    checkRecalls: group === 'baby_gear',
    showWholeSet: item.quantity > 1,
    showPackaging: !isUsed,
    stateBatteryHealth: isUsed && !isFaulty && (group === 'phone' || group === 'tablet'),
    measureFlat: category === 'clothing' && group !== 'underwear' && !facts.measurements,
    showSoles: category === 'shoes',
    showBagWear: isUsed && (group === 'handbag' || group === 'luggage'),
    giveDimensions:
      (FURNITURE_GROUPS.includes(group) || group === 'major_appliance') && !facts.measurements,
    giveFrameSize: group === 'bicycle' && !facts.size,
    countPieces: isUsed && (group === 'building_set' || group === 'board_game'),
    nameEdition: (category === 'books_media' || group === 'video_game') && !facts.edition,
    recordSound: !isFaulty && INSTRUMENT_GROUPS.includes(group),
    offerDemo: isTestable && isLocal,
    testFunctions: isTestable && !isLocal,
    findModelLabel: isDevice && !item.model,
    useDaylight: true,
  };
}

function getMarketplaceTips({ marketplace, type, item, profile }: TipContext): TipConditions {
  const acceptsOffers = profile.terms.offers !== 'firm';
  const isFreight = type.shippingSize === 'freight';
  switch (marketplace) {
    case 'ebay':
      return {
        ebayPickup: isFreight || (profile.terms.pickup && !profile.terms.shipping),
        ebayAuction: item.cautions.includes('hidden_value'),
        ebayTitle: Boolean(item.brand && item.model),
        ebaySpecifics: true,
      };
    case 'facebook':
      return { facebookGroups: profile.categories.includes(type.category), facebookRenew: true };
    case 'poshmark':
      return { poshmarkOffers: acceptsOffers, poshmarkCover: true };
    case 'mercari':
      return { mercariPriceDrop: acceptsOffers, mercariHashtags: true };
    case 'vinted':
      return { vintedParcel: type.shippingSize !== 'small', vintedPhotos: true };
    case 'depop':
      return {
        depopOutfit: type.category === 'clothing' && type.group !== 'underwear',
        depopHashtags: true,
      };
    case 'etsy':
      return { etsyAge: !item.facts.year, etsyTags: true };
    case 'offerup':
      return { offerupHaggling: acceptsOffers, offerupReplies: true };
    case 'craigslist':
      return { craigslistScams: true };
  }
}

function getSellerTips({ marketplace, type, item, profile }: TipContext): TipConditions {
  const { isLocal } = AUDIENCES[marketplace];
  const isOwnMarketplace = profile.marketplaces.includes(marketplace);
  const isBulky = type.shippingSize === 'large' || type.shippingSize === 'freight';
  const isShipped = !isLocal && type.shippingSize !== 'freight';
  const price = getResaleMidpoint(item);
  return {
    mentionOtherListings: isOwnMarketplace && profile.categories.includes(type.category),
    completeProfile:
      !isOwnMarketplace && profile.marketplaces.length > 0 && marketplace !== 'craigslist',
    stateFirmPrice: profile.terms.offers === 'firm',
    planTransport: type.shippingSize === 'freight',
    meetInPublic: isLocal && !isBulky,
    confirmPayment: isLocal,
    insureParcel: isShipped && price >= MIN_INSURED_PRICE_USD,
    packFragile: isShipped && FRAGILE_GROUPS.includes(type.group),
    sellAsBundle:
      isShipped && price < MAX_BUNDLE_PRICE_USD && !item.cautions.includes('hidden_value'),
    weighParcel: isShipped && type.shippingSize !== 'small',
  };
}
