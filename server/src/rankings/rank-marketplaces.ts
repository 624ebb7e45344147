import {
  type Level,
  type Marketplace,
  type MarketplaceRank,
  MARKETPLACES,
  type RankingRequest,
} from '@tagworth/contract';
import type { Catalog } from '../catalog/catalog';
import type { CatalogType } from '../catalog/catalog-entries';
import { findRestriction } from '../marketplaces/find-restriction';
import { isAvailableInRegion } from '../marketplaces/marketplace-table';
import { AUDIENCES, estimateDemand } from './estimate-demand';
import { selectTips } from './select-tips';
import { TIP_TEXTS, type TipTexts } from './tips';

/** The points of the fit score that only the seller's own marketplaces earn. */
const OWN_MARKETPLACE_BOOST = 15;
const HIGH_DEMAND_THRESHOLD = 68;
const MEDIUM_DEMAND_THRESHOLD = 42;

/** Ranks the marketplaces that accept the item, best fit first. */
export function rankMarketplaces(request: RankingRequest, catalog: Catalog): MarketplaceRank[] {
  const { item, profile, region, language } = request;
  const type = catalog.resolveType(item.itemType, item.category);
  const scoredMarketplaces = MARKETPLACES.filter(
    marketplace =>
      findRestriction(marketplace, type, item) === null &&
      (profile.marketplaces.includes(marketplace) || isAvailableInRegion(marketplace, region)),
  )
    .map(marketplace => scoreMarketplace(marketplace, type, request))
    .sort((first, second) => second.fitScore - first.fitScore);

  const usedTipIds: (keyof TipTexts)[] = [];
  return scoredMarketplaces.map(score => {
    const tipIds = selectTips({ marketplace: score.marketplace, type, item, profile }, usedTipIds);
    usedTipIds.push(...tipIds);
    return { ...score, tips: tipIds.map(tipId => TIP_TEXTS[language][tipId]) };
  });
}

function scoreMarketplace(
  marketplace: Marketplace,
  type: CatalogType,
  { item, profile, region = '' }: RankingRequest,
): Omit<MarketplaceRank, 'tips'> {
  const isOwnMarketplace = profile.marketplaces.includes(marketplace);
  const regionFactor = AUDIENCES[marketplace].regionFactors?.[region] ?? 1;
  // The device's region may not be where the seller sells, so it never lowers their own marketplaces.
  const appliedRegionFactor = isOwnMarketplace ? Math.max(1, regionFactor) : regionFactor;
  const demand = estimateDemand(marketplace, type, item, appliedRegionFactor);
  const demandPoints = (demand * (100 - OWN_MARKETPLACE_BOOST)) / 100;
  return {
    marketplace,
    fitScore: Math.round(demandPoints) + (isOwnMarketplace ? OWN_MARKETPLACE_BOOST : 0),
    demand: getDemandLevel(demand),
  };
}

function getDemandLevel(demand: number): Level {
  if (demand >= HIGH_DEMAND_THRESHOLD) {
    return 'high';
  }
  return demand >= MEDIUM_DEMAND_THRESHOLD ? 'medium' : 'low';
}
