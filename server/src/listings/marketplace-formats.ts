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
  /** A Fast Sale description puts its price, body and invitation on separate lines. */
  usesShortLines?: boolean;
  /** Even a Fast Sale description avoids casual words for the condition. */
  isFormal?: boolean;
  hasFollowers?: boolean;
  /** The title is the description's first line, so the next line must not repeat it. */
  showsTitleInline?: boolean;
  /** The site shows the condition beside the title, so only an SEO title repeats it. */
  omitsGradeFromTitle?: boolean;
  /** An SEO table lists every fact, even those that the first sentence has. */
  expectsFullTable?: boolean;
  /** An SEO title adds a synonym, and an SEO table lists the brand and model of a known product. */
  isSearchDriven?: boolean;
  /** Elsewhere, shipping is either assumed or not allowed. */
  mentionsShipping?: boolean;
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
    titleFacts: [...SPECIFICATIONS, 'size', 'color', 'material', 'measurements', 'year'],
    titleSeparators: [' ', ' '],
    usesTitleCase: true,
    forbidsLikeNewInTitle: true,
    expectsFullTable: true,
    isSearchDriven: true,
    forbiddenNotePatterns: [OUTSIDE_PAYMENT],
  },
  facebook: {
    titleFacts: [...SPECIFICATIONS, 'measurements', 'size', 'color', 'material', 'year'],
    titleSeparators: [' - ', ', '],
    usesTitleCase: true,
    mentionsShipping: true,
  },
  poshmark: {
    titleFacts: [...SPECIFICATIONS, 'color', 'material', 'size', 'year'],
    titleSeparators: [' ', ' '],
    usesTitleCase: true,
    isSearchDriven: true,
    hasFollowers: true,
    forbiddenNotePatterns: [OUTSIDE_PAYMENT],
  },
  mercari: {
    titleFacts: [...SPECIFICATIONS, 'size', 'color', 'material', 'year'],
    titleSeparators: [' ', ' '],
    usesTitleCase: true,
    isSearchDriven: true,
    usesShortLines: true,
    hasFollowers: true,
    forbiddenNotePatterns: [OUTSIDE_PAYMENT, BIDDING, TRADES],
  },
  vinted: {
    titleFacts: [...SPECIFICATIONS, 'color', 'material', 'size', 'year'],
    titleSeparators: [', ', ', '],
    usesTitleCase: false,
    omitsGradeFromTitle: true,
    usesShortLines: true,
    hasFollowers: true,
    forbiddenNotePatterns: [OUTSIDE_PAYMENT, OTHER_MARKETPLACE, BIDDING],
  },
  depop: {
    titleFacts: [...SPECIFICATIONS, 'color', 'material', 'size', 'year'],
    titleSeparators: [' - ', ', '],
    usesTitleCase: false,
    leadsWithEra: true,
    showsTitleInline: true,
    usesShortLines: true,
    hasFollowers: true,
    typeReplacements: { oriental_rug: 'rug' },
    forbiddenNotePatterns: [OUTSIDE_PAYMENT],
  },
  etsy: {
    titleFacts: ['year', ...SPECIFICATIONS, 'material', 'color', 'size', 'measurements'],
    titleSeparators: [', ', ', '],
    usesTitleCase: true,
    leadsWithEra: true,
    isFormal: true,
    isSearchDriven: true,
    hasFollowers: true,
    forbiddenNotePatterns: [OUTSIDE_PAYMENT],
  },
  offerup: {
    titleFacts: [...SPECIFICATIONS, 'size', 'measurements', 'color', 'material', 'year'],
    titleSeparators: [' - ', ', '],
    usesTitleCase: true,
    usesShortLines: true,
  },
  craigslist: {
    titleFacts: [...SPECIFICATIONS, 'size', 'measurements', 'material', 'color', 'year'],
    titleSeparators: [' - ', ', '],
    usesTitleCase: false,
    mentionsShipping: true,
  },
};
