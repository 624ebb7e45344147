import type { Color, Condition, Marketplace } from '@tagworth/contract';
import type {
  Damage,
  Fault,
  Metal,
  Status,
  Term,
  TextDetailKind,
  Topic,
  Usage,
} from '../content/listing-content';

/**
 * Text with two kinds of markup:
 * - `{slot}` inserts a value. A template whose slot has no value is never selected.
 * - `[a|b]` selects the form that agrees with the item's noun. Two forms are singular and plural;
 *   four follow the language's `agreement`.
 */
export type Template = string;

/** Interchangeable templates. `variant` selects one. */
export type Alternatives = Template[];

export type NamePart =
  'set' | 'vintage' | 'brand' | 'model' | 'color' | 'metal' | 'material' | 'type';
export type WornCondition = Extract<Condition, 'fair' | 'poor'>;

export interface Grammar {
  /** `romance`: masculine, feminine, then their plurals. `three_genders`: masculine, feminine, neuter, plural. */
  agreement?: 'romance' | 'three_genders';
  /** Matches the type names and seller's phrases that keep their capital inside a sentence. */
  properNounPattern?: RegExp;
  /** Matches an `included` fact that is a statement ("no charger") instead of a list of things. */
  statementPattern: RegExp;
  /** Matches a `material` fact that names a part ("oak legs"), which "made of" cannot precede. */
  partPattern?: RegExp;
  pluralizeNoun?: (noun: string) => string;
  toTitleCase?: (text: string) => string;
  /** Replacements for catalog names that sellers do not use, by type ID. */
  typeNames?: Record<string, string>;
  /** By currency, where sellers write `{amount}` differently from `Intl.NumberFormat`. */
  priceFormats?: Record<string, Template>;
}

export interface Punctuation {
  sentenceEnd: string;
  sentenceSeparator: string;
  listSeparator: string;
  lastClauseSeparator: string;
  labelSeparator: string;
  /** Replaces the marketplace's title separators. */
  titleSeparators?: [afterName: string, betweenFacts: string];
}

export const LATIN_PUNCTUATION = {
  sentenceEnd: '.',
  sentenceSeparator: ' ',
  listSeparator: ', ',
  labelSeparator: ': ',
};

/** One form per style. A missing form falls back to "label: value". */
export interface DetailWording {
  /** SEO. */
  label: string;
  /** Fast Sale: an entry in the list that follows the name. Takes `{value}`. */
  brief?: Template;
  /** Premium: a clause of `premium.clauseSentence`. Takes `{value}`. */
  clause?: Template;
}

export interface StatusWording extends Required<Omit<DetailWording, 'label'>> {
  /** A working status has none: its value is added to the condition's line. */
  label?: string;
  value: Template;
}

/** The sentences that end a listing on one marketplace, by style. */
export interface Voice {
  fastSale: Alternatives;
  seo: Alternatives;
  /** Takes `{topic}`. */
  premium: Alternatives;
}

/**
 * Every word that listings use in one language. Sentences omit their final period.
 *
 * Slots available to all sentences:
 * - `{name}`: the item's name. `{noun}`: the same, only when it can follow an article.
 * - `{price}`: the price of the whole quantity. `{amount}`: the same, only for a single item.
 * - `{used}`, `{unused}`: the words of `usages`, only when they are true of the item.
 */
export interface Wording {
  grammar: Grammar;
  punctuation: Punctuation;
  names: {
    /** Parts that are not listed follow the name in a title. */
    order: NamePart[];
    colored: Template;
    quoted: Template;
    authored: Template;
    forPlatform: Template;
    /** Joins `{name}`, a title with its author, and `{product}`, the brand and type. */
    titled: Template;
    set: Template;
    setPrice: Template;
    /** Replaces `setPrice` for a set of two. */
    pairPrice?: Template;
  };
  title: {
    set: Template;
    vintage: string;
    author: Template;
    conditions: Record<Condition, Template>;
    /** For titles that may not say "like new". */
    excellent: Template;
  };
  labels: Record<
    | 'brand'
    | 'model'
    | 'title'
    | 'type'
    | 'format'
    | 'quantity'
    | 'releaseYear'
    | 'condition'
    | 'flaws',
    string
  >;
  /** `shoeSize` defaults to `size`. */
  details: Record<Exclude<TextDetailKind, 'shoeSize'>, DetailWording> & {
    shoeSize?: DetailWording;
  };
  /** `runs` and `plays` default to `works`. */
  statuses: Record<Exclude<Status, 'runs' | 'plays'>, StatusWording> &
    Partial<Record<Status, StatusWording>>;
  colors: Record<Color, Template>;
  metals: Record<Metal, string>;
  usages: Record<Exclude<Usage, 'displayed'>, { used: Template; unused: Template }>;
  damages: Record<Damage, { name: string; sentence: Template }>;
  faults: Record<Fault, { title: Template; sentence: Template }>;
  /** Replace the condition when the grade is good or better but the item is faulty. */
  cosmeticConditions: Record<'like_new' | 'good', Template>;
  topics: Record<Topic, string>;
  terms: Record<Term, { brief: Template; formal: Template }>;
  followInvitation: Template;
  fastSale: {
    leads: Alternatives;
    leadsWithoutPrice: Alternatives;
    /** The item's name with its condition. */
    summaries: Record<Condition, Alternatives>;
    /** Stated when a fair or poor item has no flaw on record. */
    wear: Record<WornCondition, Template>;
    flaws: Alternatives;
    included: Alternatives;
  };
  seo: {
    intros: Alternatives;
    /** Replace `intros` for a new item. */
    newIntros?: Alternatives;
    conditions: Record<Condition, Alternatives>;
    wear: Record<WornCondition, Template>;
    priceLabels: Alternatives;
  };
  premium: {
    /** For an item with few facts. Take `{condition}`. */
    intros: Alternatives;
    /** For an item with more facts. One that takes `{clauses}` replaces the first `clauseSentence`. */
    detailedIntros: Alternatives;
    conditionSentence: Template;
    conditions: Record<Condition, Alternatives>;
    /** Takes `{clauses}`. */
    clauseSentence: Template;
    wear: Record<WornCondition, Template>;
    flaws: Alternatives;
    included: Alternatives;
    prices: Alternatives;
  };
  voices: Record<Marketplace, Voice>;
}
