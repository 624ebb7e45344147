import type { Catalog } from '../../catalog/catalog';
import type { CatalogBrand, CatalogModel, CatalogType } from '../../catalog/catalog-entries';
import {
  containsSpan,
  type Mention,
  PhraseIndex,
  removeNestedMentions,
  type Span,
} from './phrase-index';
import { MODEL_TOKEN_REPLACEMENTS, NON_TYPE_PHRASES } from './title-vocabulary';

export interface CatalogMentions {
  tokens: readonly string[];
  types: Mention<CatalogType>[];
  nonTypePhrases: Span[];
  brands: Mention<CatalogBrand>[];
  /** Includes nested mentions, because the longest may belong to another brand. */
  models: Mention<CatalogModel>[];
}

/** Finds the catalog's types, brands and models in free text. */
export class CatalogMentionFinder {
  private readonly typeIndex = new PhraseIndex<CatalogType>(listSingulars);
  private readonly nonTypeIndex = new PhraseIndex<string>();
  private readonly brandIndex = new PhraseIndex<CatalogBrand>();
  private readonly modelIndex = new PhraseIndex<CatalogModel>(listShorterModelCodes);

  constructor(catalog: Catalog) {
    for (const type of catalog.types) {
      for (const name of [type.names.en, ...type.synonyms, ...type.aliases]) {
        this.typeIndex.addName(name, type);
      }
    }
    for (const phrase of NON_TYPE_PHRASES) {
      this.nonTypeIndex.addName(phrase, phrase);
    }
    for (const brand of catalog.brands) {
      [brand.name, ...brand.aliases].forEach(name => this.brandIndex.addName(name, brand));
    }
    for (const model of catalog.models) {
      [model.name, ...model.aliases].forEach(name => this.modelIndex.addName(name, model));
    }
  }

  findMentions(tokens: readonly string[]): CatalogMentions {
    const nonTypePhrases = this.nonTypeIndex.findMentions(tokens);
    return {
      tokens,
      types: removeNestedMentions(this.typeIndex.findMentions(tokens)).filter(
        mention => !nonTypePhrases.some(phrase => containsSpan(phrase, mention)),
      ),
      nonTypePhrases,
      brands: this.findBrandMentions(tokens),
      models: this.findModelMentions(tokens),
    };
  }

  findBrandMentions(tokens: readonly string[]): Mention<CatalogBrand>[] {
    return removeNestedMentions(this.brandIndex.findMentions(tokens));
  }

  findModelMentions(tokens: readonly string[]): Mention<CatalogModel>[] {
    const mentions = this.modelIndex.findMentions(tokens);
    if (!tokens.some(token => MODEL_TOKEN_REPLACEMENTS.has(token))) {
      return mentions;
    }
    const plainTokens = tokens.map(token => MODEL_TOKEN_REPLACEMENTS.get(token) ?? token);
    return [...mentions, ...this.modelIndex.findMentions(plainTokens)];
  }
}

function listSingulars(key: string, lastToken: string): string[] | undefined {
  if (lastToken.length < 3 || !key.endsWith('s')) {
    return undefined;
  }
  if (/(ies|ves)$/.test(key)) {
    return ['y', 'ie', 'f', 'fe', 've'].map(ending => key.slice(0, -3) + ending);
  }
  return /(s|x|ch|sh)es$/.test(key) ? [key.slice(0, -1), key.slice(0, -2)] : [key.slice(0, -1)];
}

// Three digits, or a short prefix and two: the suffix of "iPhone 16e" or "Pixel 8a" is significant.
const SUFFIXED_CODE_PATTERN = /^(.*\d{3}|[a-z]{1,3}\d{2})([a-z]{1,4})\d{0,2}[a-z]{0,3}$/;

/** Manufacturers append color and region letters to a model code: "A168WA" is an "A168". */
function listShorterModelCodes(key: string, lastToken: string): string[] | undefined {
  const [, code, suffix] = (/\d/.test(lastToken) && SUFFIXED_CODE_PATTERN.exec(key)) || [];
  if (!code || !suffix || /^(gb|mm|cm|ml|hz|lbs?)$/.test(suffix)) {
    return undefined;
  }
  return Array.from(
    { length: suffix.length + 1 },
    (_, removedCount) => code + suffix.slice(0, suffix.length - removedCount),
  );
}
