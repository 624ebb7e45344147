import {
  type CatalogSuggestions,
  FREE_SCANS_PER_MONTH,
  type Identity,
  type Listing,
  type Quota,
  type Rankings,
  type RateTable,
  type Report,
  type RepriceRequest,
  type Valuation,
} from '@tagworth/contract';
import { PDF_PATH, PHOTO_PATH } from './media';

/** The `.invalid` top-level domain never resolves (RFC 2606). */
export const BASE_URL = 'https://stand-in.invalid';

/** Round rates, so that expected conversions are easy to compute. */
export const RATE_TABLE: RateTable = {
  date: '2027-01-01',
  rates: { USD: 1, EUR: 0.9, GBP: 0.8, JPY: 150, KWD: 0.3 },
};

const ITEM_TYPE = {
  category: 'watches_jewelry',
  itemType: 'wristwatch',
  typeNames: {
    en: 'Wristwatch',
    es: 'Reloj de pulsera',
    fr: 'Montre',
    de: 'Armbanduhr',
    it: 'Orologio da polso',
    pt: 'Relógio de pulso',
    nl: 'Polshorloge',
    pl: 'Zegarek na rękę',
    tr: 'Kol saati',
    ja: '腕時計',
    ko: '손목시계',
    zh: '手表',
  },
} as const;

const IDENTITY: Identity = { ...ITEM_TYPE, brand: 'Casio', model: 'G-Shock GA-2100' };

export const VALUATION: Valuation = {
  id: '00000000-0000-4000-8000-000000000001',
  ...IDENTITY,
  condition: 'good',
  quantity: 1,
  sources: {
    itemType: 'appearance',
    brand: 'printed',
    model: 'appearance',
    condition: 'appearance',
  },
  alternatives: [{ ...IDENTITY, model: 'G-Shock DW-5600' }],
  facts: { color: 'black' },
  factKeys: ['color', 'material', 'included', 'flaws'],
  essentialFactKey: null,
  resaleLow: 40,
  resaleHigh: 60,
  quickSale: 45,
  listPrice: 65,
  newPrice: 100,
  basis: {
    level: 'model',
    kind: 'estimate',
    count: 0,
    firstMonth: null,
    lastMonth: null,
    marketplaces: [],
    market: null,
  },
  questions: [{ key: 'working', options: ['yes', 'partly', 'no'], value: 'yes', isAssumed: true }],
  cautions: [],
  confidence: 62,
  confidenceLimiters: ['model_uncertain', 'no_recent_records'],
  closeUpsLeft: 2,
  remotePhotoUrl: `${BASE_URL}${PHOTO_PATH}`,
  rates: RATE_TABLE.rates,
  ratesDate: RATE_TABLE.date,
  pricedAt: '2027-01-01T12:00:00.000Z',
};

export const CLOSE_UP_VALUATION: Valuation = {
  ...VALUATION,
  id: '00000000-0000-4000-8000-000000000002',
  sources: { ...VALUATION.sources, model: 'printed' },
  alternatives: [],
  confidence: 78,
  confidenceLimiters: ['no_recent_records'],
  closeUpsLeft: 1,
};

/** Echoes the edited details of `request`; the prices stay fixed. */
export function createRepricedValuation(request: RepriceRequest): Valuation {
  return {
    ...VALUATION,
    id: '00000000-0000-4000-8000-000000000003',
    brand: request.brand,
    model: request.model,
    condition: request.condition,
    quantity: request.quantity ?? VALUATION.quantity,
    facts: request.facts ?? VALUATION.facts,
    sources: { itemType: 'seller', brand: 'seller', model: 'seller', condition: 'seller' },
  };
}

export const LISTING: Listing = {
  title: 'Casio G-Shock GA-2100 Wristwatch, Black',
  description: 'Black Casio G-Shock GA-2100 wristwatch in good used condition.',
  tags: ['Casio', 'G-Shock', 'wristwatch'],
  price: null,
  conditionLabel: null,
  restriction: null,
};

export const RANKINGS: Rankings = {
  rankings: [
    {
      marketplace: 'ebay',
      fitScore: 90,
      demand: 'high',
      tips: ['Put the model number in the title.'],
    },
    {
      marketplace: 'mercari',
      fitScore: 70,
      demand: 'medium',
      tips: ['Show the case back and the strap.'],
    },
    { marketplace: 'craigslist', fitScore: 30, demand: 'low', tips: ['Meet in a public place.'] },
  ],
};

export const REPORT: Report = {
  code: 'STANDIN234',
  pdfUrl: `${BASE_URL}${PDF_PATH}`,
  verifyUrl: `${BASE_URL}/verify/STANDIN234`,
  issuedAt: '2027-01-01T12:05:00.000Z',
};

export const QUOTA: Quota = {
  scansUsed: 0,
  scansLeft: FREE_SCANS_PER_MONTH,
  resetsAt: '2099-01-01T00:00:00.000Z',
};

export const CATALOG_SUGGESTIONS: CatalogSuggestions = {
  types: [ITEM_TYPE],
  brands: [IDENTITY.brand],
  models: [IDENTITY],
};
