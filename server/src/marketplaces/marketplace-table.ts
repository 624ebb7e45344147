import type { Category, Marketplace } from '@tagworth/contract';
import type { CatalogType } from '../catalog/catalog-entries';
import type { TypeGroup } from '../catalog/type-groups';

/** Selects catalog types by category, group or ID. */
export interface TypeSelector {
  categories?: Category[];
  groups?: TypeGroup[];
  typeIds?: string[];
}

export interface MarketplaceRules {
  delivery: 'shipping' | 'pickup' | 'both';
  /** ISO 3166-1 alpha-2 codes of the regions that sellers can list from; null for most of the world. */
  sellerRegions: string[] | null;
  refusedTypes?: TypeSelector;
  /** Types that are accepted only in `new` condition. */
  newOnlyTypes?: TypeSelector;
  refusedShippingSizes?: CatalogType['shippingSize'][];
  maxPriceUsd?: number;
  refusesLockedPhones?: boolean;
  isVintageOnly?: boolean;
}

// prettier-ignore
const VINTED_REGIONS = [
  'US', 'GB', 'AU', 'AT', 'BE', 'CZ', 'DE', 'DK', 'EE', 'ES', 'FI', 'FR', 'GR', 'HR',
  'HU', 'IE', 'IT', 'LT', 'LU', 'LV', 'NL', 'PL', 'PT', 'RO', 'SE', 'SI', 'SK',
];

const MEDICAL_DEVICES = ['blood_pressure_monitor', 'breast_pump'];
const COSMETICS: TypeSelector = { groups: ['cosmetics'] };
const COSMETICS_AND_UNDERWEAR: TypeSelector = {
  groups: ['cosmetics'],
  typeIds: ['underwear', 'socks'],
};

export const MARKETPLACE_RULES: Record<Marketplace, MarketplaceRules> = {
  ebay: { delivery: 'both', sellerRegions: null, newOnlyTypes: COSMETICS_AND_UNDERWEAR },
  facebook: {
    delivery: 'both',
    sellerRegions: null,
    refusedTypes: { typeIds: [...MEDICAL_DEVICES, 'sword'] },
  },
  poshmark: {
    delivery: 'shipping',
    sellerRegions: ['US', 'CA'],
    refusedTypes: {
      categories: ['music_instruments'],
      groups: [
        'seating',
        'table',
        'storage_furniture',
        'bed',
        'power_tool',
        'hand_tool',
        'garden_machine',
        'workshop_equipment',
        'major_appliance',
        'bicycle',
        'fitness_machine',
      ],
      typeIds: ['perfume', 'body_mist', 'nail_polish', ...MEDICAL_DEVICES, 'sword'],
    },
    newOnlyTypes: COSMETICS_AND_UNDERWEAR,
    refusedShippingSizes: ['large', 'freight'],
  },
  mercari: {
    delivery: 'shipping',
    sellerRegions: ['US', 'JP'],
    refusedTypes: { typeIds: ['sword'] },
    refusedShippingSizes: ['freight'],
    maxPriceUsd: 2000,
  },
  vinted: {
    delivery: 'shipping',
    sellerRegions: VINTED_REGIONS,
    refusedTypes: {
      groups: ['seating', 'table', 'storage_furniture', 'bed', 'major_appliance', 'garden_machine'],
      typeIds: ['fur_coat', 'sword'],
    },
    newOnlyTypes: COSMETICS,
    refusedShippingSizes: ['freight'],
  },
  depop: {
    delivery: 'shipping',
    sellerRegions: ['US', 'GB', 'AU'],
    refusedTypes: {
      categories: ['tools_appliances'],
      typeIds: ['sword'],
      // Depop refuses electronics other than cameras.
      groups: [
        'phone',
        'tablet',
        'computer',
        'computer_part',
        'peripheral',
        'display',
        'audio',
        'headphones',
        'wearable',
        'home_electronics',
        'console',
        'gaming_accessory',
        'music_electronics',
      ],
    },
    newOnlyTypes: COSMETICS,
    refusedShippingSizes: ['large', 'freight'],
  },
  etsy: { delivery: 'shipping', sellerRegions: null, isVintageOnly: true },
  offerup: {
    delivery: 'pickup',
    sellerRegions: ['US'],
    refusedTypes: { typeIds: ['streaming_player', 'sword'] },
    newOnlyTypes: COSMETICS,
    refusesLockedPhones: true,
  },
  craigslist: {
    delivery: 'pickup',
    sellerRegions: ['US', 'CA'],
    refusedTypes: { typeIds: [...MEDICAL_DEVICES, 'sword'] },
  },
};

/** An unknown `region` excludes no marketplace. */
export function isAvailableInRegion(marketplace: Marketplace, region: string | undefined): boolean {
  const { sellerRegions } = MARKETPLACE_RULES[marketplace];
  return !region || !sellerRegions || sellerRegions.includes(region);
}
