import { getResaleMidpoint, type Item, type Marketplace } from '@tagworth/contract';
import type { CatalogType } from '../catalog/catalog-entries';
import { getSegmentDemand } from './demand-table';

type ShippingSize = CatalogType['shippingSize'];

/** A marketplace's buyers. All figures are model-estimated. */
interface Audience {
  /** True when most buyers collect in person, even if the marketplace also offers shipping. */
  isLocal: boolean;
  /** The USD prices at which they usually buy. */
  priceRange: [number, number];
  /** Multiplies demand in the regions where the marketplace is unusually strong or weak. */
  regionFactors?: Record<string, number>;
}

export const AUDIENCES: Record<Marketplace, Audience> = {
  ebay: { isLocal: false, priceRange: [12, Infinity], regionFactors: { JP: 0.7, KR: 0.7 } },
  facebook: { isLocal: true, priceRange: [10, 2000], regionFactors: { JP: 0.5, KR: 0.5, CN: 0.1 } },
  poshmark: { isLocal: false, priceRange: [18, 1000] },
  mercari: { isLocal: false, priceRange: [6, 400], regionFactors: { JP: 1.5 } },
  vinted: { isLocal: false, priceRange: [2, 80], regionFactors: { US: 0.88, AU: 0.88 } },
  depop: { isLocal: false, priceRange: [10, 150] },
  etsy: { isLocal: false, priceRange: [15, 800] },
  offerup: { isLocal: true, priceRange: [15, 1000] },
  craigslist: { isLocal: true, priceRange: [30, 5000] },
};

const SIZE_FACTORS: Record<'local' | 'shipped', Record<ShippingSize, number>> = {
  local: { small: 0.88, medium: 0.96, large: 1.04, freight: 1.08 },
  shipped: { small: 1, medium: 0.96, large: 0.78, freight: 0.5 },
};
/** Applied once for each doubling or halving of the price beyond the audience's range. */
const PRICE_MISMATCH_FACTOR = 0.9;
/** Only eBay has an established market for parts and repair. */
const NOT_WORKING_FACTOR = 0.7;

/** Estimates, from 0 to 100, how readily `marketplace` finds a buyer for the item. */
export function estimateDemand(
  marketplace: Marketplace,
  type: CatalogType,
  item: Item,
  regionFactor: number,
): number {
  const { isLocal, priceRange } = AUDIENCES[marketplace];
  const demand =
    getSegmentDemand(marketplace, type) *
    SIZE_FACTORS[isLocal ? 'local' : 'shipped'][type.shippingSize] *
    getPriceFactor(getResaleMidpoint(item), priceRange) *
    (item.facts.working === 'no' && marketplace !== 'ebay' ? NOT_WORKING_FACTOR : 1) *
    regionFactor;
  return Math.min(100, demand);
}

function getPriceFactor(price: number, [minPrice, maxPrice]: Audience['priceRange']): number {
  const doublingCount = Math.log2(Math.max(1, minPrice / price, price / maxPrice));
  return PRICE_MISMATCH_FACTOR ** doublingCount;
}
