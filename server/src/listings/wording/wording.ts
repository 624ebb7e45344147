import type { Color, Condition, Marketplace } from '@tagworth/contract';
import type {
  Damage,
  Fault,
  Metal,
  OfferTerm,
  Operation,
  Status,
  Term,
  TextDetailKind,
  Topic,
  Usage,
} from '../content/listing-content';

/**
 * Text with two kinds of markup:
 * - `{slot}` inserts a value. An alternative whose slot has no value is never selected.
 * - `[a|b]` selects the form that agrees with the item's noun. Two forms are singular and plural;
 *   four follow the language's `agreement`.
 */
export type Template = string;

/** Interchangeable templates. The request's `variant` selects one. */
export type Alternatives = Template[];

/** The template applies to text that matches the pattern. The first matching rule is used. */
export type TextRule = [pattern: RegExp, template: Template];

export type NamePart =
  'set' | 'vintage' | 'brand' | 'model' | 'color' | 'metal' | 'material' | 'size' | 'type';

export interface Grammar {
  /** `romance`: masculine, feminine, then their plurals. `three_genders`: masculine, feminine, neuter, plural. */
  agreement?: 'romance' | 'three_genders';
  /** Index of the form that an adjective takes away from its noun, where that is not the masculine. */
  baseFormIndex?: number;
  /** Matches the type names and seller's phrases that keep their capital inside a sentence. */
  properNounPattern?: RegExp;
  /** Matches the phrases that follow the item's name without a comma: "with original box". */
  prepositionPattern?: RegExp;
  /** Matches an `included` fact that is a statement ("no charger") instead of a list of things. */
  statementPattern: RegExp;
  /** Matches a typed color or material that can stand before the noun: "olive green", "wool". */
  modifierPattern?: RegExp;
  /** Turn `{flaws}` into a noun phrase for a style's `defects`, or into a clause after the condition. */
  flawPhraseRules?: TextRule[];
  flawClauseRules?: TextRule[];
  pluralizeNoun?: (noun: string) => string;
  toTitleCase?: (text: string) => string;
  /** For an `included` fact: "the original box". */
  addArticle?: (text: string) => string;
  /** The label for a measurement that ends in one of these words: "32 in high". */
  measurementLabels?: Map<string, string>;
  /** States such a measurement as a sentence. */
  adjectiveSentence?: Template;
  /** Corrects the word order of a size's phrase. */
  reorderSize?: (phrase: string) => string;
  /** Replacements for catalog names that sellers do not use, by type ID. */
  typeNames?: Record<string, string>;
  /** By currency, where sellers write `{amount}` differently from `Intl.NumberFormat`. */
  priceFormats?: Record<string, Template>;
}

export interface Punctuation {
  sentenceEnd: string;
  sentenceSeparator: string;
  listSeparator: string;
  labelSeparator: string;
  conjunction: string;
  /** Between a good grade and a flaw's clause. Defaults to `listSeparator`, which suits any grade. */
  contrastSeparator?: string;
  /** Replaces the marketplace's title separators. */
  titleSeparators?: [afterName: string, betweenFacts: string];
}

export const LATIN_PUNCTUATION = {
  sentenceEnd: '.',
  sentenceSeparator: ' ',
  listSeparator: ', ',
  labelSeparator: ': ',
};

export interface DetailWording {
  label: string;
  /** Follows the item's name, and takes `{value}`. Without it, the fact is stated as "label: value". */
  phrase?: Template;
  /** For a Fast Sale description, where the capitalized `phrase` is not a sentence. */
  sentence?: Template;
}

/** How one style states the condition. Each template extends `{condition}`. */
export interface ConditionWording {
  conditions: Record<Condition, Alternatives>;
  /** Takes `{defects}`, a list of noun phrases. */
  defects: Template;
  /** For a fair or poor item with no flaw on record, which must not read as merely used. */
  seePhotos: Template;
  working: Template;
}

/** The sentences that end a listing on one marketplace, by style. */
export interface Voice {
  fastSale: Alternatives;
  seo: Alternatives;
  /** Take `{topic}`. */
  premium: Alternatives;
}

/**
 * Every word that listings use in one language. Sentences omit their final period.
 *
 * Slots available to all templates:
 * - `{name}`: the item's name. `{noun}`: the same, only when it can follow an article.
 * - `{price}`: the price of the whole quantity. `{amount}`: the same, only for a single item.
 * - `{unused}`: a word of `unused`, only when it is true of the item. `{works}`: a verb of `operations`.
 */
export interface Wording {
  grammar: Grammar;
  punctuation: Punctuation;
  names: {
    /** Parts that are not listed follow the name in a title. */
    order: NamePart[];
    /** Replaces `order` for a book, a film or a record. */
    titledOrder?: NamePart[];
    colored: Template;
    /** Takes `{year}`. Without it, the year follows the name. */
    vintage?: Template;
    quoted: Template;
    authored: Template;
    authoredBeforeVowel?: Template;
    forPlatform: Template;
    /** For a language in which a bare name is not a sentence. */
    sentence?: Template;
    set: Template;
    setPrice: Template;
    /** Replace `set` and `setPrice` for a set of two. */
    pair?: Template;
    pairPrice?: Template;
  };
  title: {
    set: Template;
    /** Can take `{year}`. */
    vintage: Template;
    author: Template;
    conditions: Record<Condition, Template>;
    /** The search word for a title that may not say "like new". */
    used?: string;
  };
  labels: Record<
    'brand' | 'model' | 'type' | 'releaseYear' | 'condition' | 'flaws' | 'price',
    string
  >;
  /** `shoeSize` defaults to `size`, `decade` to `year` and `metallicColor` to `color`. */
  details: Record<Exclude<TextDetailKind, 'shoeSize' | 'decade'>, DetailWording> &
    Partial<Record<TextDetailKind | 'metal' | 'metallicColor', DetailWording>>;
  statuses: Record<Status, DetailWording & { value: string }>;
  colors: Record<Color, Template>;
  /** As a part of the item's name. */
  metals: Record<Metal, Template>;
  unused: Record<Exclude<Usage, 'displayed'>, Template>;
  operations?: Record<Operation, Template>;
  /** `name` follows a label; `phrase` goes into a style's `defects`; `synonyms` are only matched. */
  damages: Record<Damage, [name: string, phrase: string, ...synonyms: string[]]>;
  /** `value` follows the label; `phrase` extends `{condition}`. */
  noFlaws: { value: string; phrase: Template };
  /** A `phrase` takes the grade's position, so that it comes first. A `sentence` follows the grade. */
  faults: Record<Fault, { title: Template } & ({ phrase: Template } | { sentence: Template })>;
  /** Replace the condition when the grade is good or better but the item is faulty. */
  cosmeticConditions: Record<'like_new' | 'good', Template>;
  topics: Record<Topic, string>;
  terms: Record<Term, Template>;
  followInvitation: Template;
  fastSale: ConditionWording & {
    leads: Alternatives;
    leadsWithoutPrice: Alternatives;
    /** State a firm price, in place of the `firm` term. */
    firmLeads?: Alternatives;
  };
  seo: Omit<ConditionWording, 'defects'> & {
    /** With these, `conditions` are the values of a row. Without, they follow the name in the first sentence. */
    intros?: Alternatives;
    /** Replace `intros` for an item that has been used. */
    usedIntros?: Alternatives;
  };
  premium: ConditionWording & {
    /** What is said of an item in `{condition}`. `working` replaces it for an item that works. */
    predicate: Template;
    /** The two as whole sentences, where the pronoun contracts with the verb. */
    withPronoun?: Record<'predicate' | 'working', Template>;
    /**
     * Take `{predicate}`, or `{Predicate}` to start a sentence with it. `{condition}`, and `{summary}`
     * for the name with it, are available when there is no more than the grade to state.
     */
    intros: Alternatives;
    /** For an item with facts. `{name}` and `{noun}` then include them; `{bareName}` and `{facts}` are the two parts. */
    detailedIntros: Alternatives;
    prices: Alternatives;
    /** Extend `{sentence}`, the price. */
    priceTerms: Record<OfferTerm, Template>;
  };
  voices: Record<Marketplace, Voice>;
}
