import type { FactKey, Marketplace } from '@tagworth/contract';

/** How sellers lay out a listing on a marketplace. Its sentences are in each language's `voices`. */
export interface MarketplaceFormat {
  /** The facts that follow the item's name in a title, in order. */
  titleFacts: FactKey[];
  /** Between the name and the facts, and between two facts. */
  titleSeparators: [afterName: string, betweenFacts: string];
  usesTitleCase: boolean;
  leadsWithEra?: boolean;
  forbidsLikeNewInTitle?: boolean;
  /** A Fast Sale description has one sentence per line. */
  usesShortLines?: boolean;
  hasFollowers?: boolean;
  bullet: string;
  /** Replacements for types whose names contain a word that the marketplace forbids. */
  typeReplacements?: Record<string, string>;
  /** A sentence of the seller's note that matches one of these is left out. */
  forbiddenNotePatterns?: RegExp[];
}

const OUTSIDE_PAYMENT =
  /\b(paypal|venmo|zelle|cash ?app|revolut|bizum|tikkie|blik|pix|iban|bank transfer|wire transfer|western union)\b/i;
const OTHER_MARKETPLACE = /\b(ebay|facebook|poshmark|mercari|depop|etsy|offerup|craigslist)\b/i;
const BIDDING = /\b(auction|bids?|bidder|bidding)\b/i;
const TRADES = /(?<!\bno )\b(trades?|swaps?)\b/i;

// Each of these identifies the product for the few types that have it.
const SPECIFICATIONS: FactKey[] = ['storage', 'carrierLock', 'battery', 'metal', 'edition'];

export const MARKETPLACE_FORMATS: Record<Marketplace, MarketplaceFormat> = {
  ebay: {
    titleFacts: [...SPECIFICATIONS, 'size', 'color', 'material', 'year', 'measurements'],
    titleSeparators: [' ', ' '],
    usesTitleCase: true,
    forbidsLikeNewInTitle: true,
    bullet: '',
    forbiddenNotePatterns: [OUTSIDE_PAYMENT],
  },
  facebook: {
    titleFacts: [...SPECIFICATIONS, 'measurements', 'size', 'color', 'material'],
    titleSeparators: [' - ', ', '],
    usesTitleCase: true,
    bullet: '• ',
  },
  poshmark: {
    titleFacts: [...SPECIFICATIONS, 'color', 'material', 'size'],
    titleSeparators: [' ', ' '],
    usesTitleCase: true,
    hasFollowers: true,
    bullet: '• ',
    forbiddenNotePatterns: [OUTSIDE_PAYMENT],
  },
  mercari: {
    titleFacts: [...SPECIFICATIONS, 'size', 'color', 'material', 'year'],
    titleSeparators: [' ', ' '],
    usesTitleCase: true,
    usesShortLines: true,
    hasFollowers: true,
    bullet: '- ',
    forbiddenNotePatterns: [OUTSIDE_PAYMENT, BIDDING, TRADES],
  },
  vinted: {
    titleFacts: [...SPECIFICATIONS, 'color', 'material', 'size'],
    titleSeparators: [', ', ', '],
    usesTitleCase: false,
    usesShortLines: true,
    hasFollowers: true,
    bullet: '',
    forbiddenNotePatterns: [OUTSIDE_PAYMENT, OTHER_MARKETPLACE, BIDDING],
  },
  depop: {
    titleFacts: [...SPECIFICATIONS, 'color', 'material', 'size'],
    titleSeparators: [' - ', ', '],
    usesTitleCase: false,
    leadsWithEra: true,
    usesShortLines: true,
    hasFollowers: true,
    bullet: '',
    typeReplacements: { oriental_rug: 'rug' },
    forbiddenNotePatterns: [OUTSIDE_PAYMENT],
  },
  etsy: {
    titleFacts: ['year', ...SPECIFICATIONS, 'material', 'color', 'size', 'measurements'],
    titleSeparators: [', ', ', '],
    usesTitleCase: true,
    leadsWithEra: true,
    hasFollowers: true,
    bullet: '• ',
    forbiddenNotePatterns: [OUTSIDE_PAYMENT],
  },
  offerup: {
    titleFacts: [...SPECIFICATIONS, 'size', 'measurements', 'color'],
    titleSeparators: [' - ', ', '],
    usesTitleCase: true,
    usesShortLines: true,
    bullet: '',
  },
  craigslist: {
    titleFacts: [...SPECIFICATIONS, 'size', 'measurements', 'material', 'color', 'year'],
    titleSeparators: [' - ', ', '],
    usesTitleCase: false,
    bullet: '- ',
  },
};
