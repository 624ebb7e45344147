import type { FactKey, Facts } from '@tagworth/contract';
import type { CatalogBrand, CatalogModel, CatalogType } from '../catalog/catalog-entries';
import { tokenizeText } from '../catalog/normalize-text';
import type { ItemIdentity } from '../identification/identification';
import { parsePackSize } from '../market/titles/title-facts';
import { CONDITION_WORDS, METAL_WORD_PATTERN, STOP_WORDS } from '../market/titles/title-vocabulary';
import { isExactProduct, type ResolvedItem } from './item-resolver';
import { collectKnownFacts, type PriceFacts } from './price-facts';
import { listConcepts, normalizeWord } from './word-concepts';

/** What an item's text says beyond its identity. */
export interface ItemDescription {
  knownFacts: Partial<PriceFacts>;
  /** Distinct descriptive words, such as `cashmere` or `signed`. */
  words: string[];
  /** Units in a lot or pack that the text states, for types that are not counted by quantity. */
  packSize: number;
}

// Not `flaws`, whose words must never raise a price, nor `color`, where gold is no metal.
const DESCRIPTIVE_FACT_KEYS: FactKey[] = [
  'size',
  'material',
  'measurements',
  'year',
  'platform',
  'author',
  'edition',
];

const nameTokenCache = new WeakMap<CatalogType | CatalogBrand | CatalogModel, Set<string>>();

/** Reads a scan's model and facts, and a sale's title, in the same way. */
export function describeItem(
  item: ResolvedItem,
  identity: ItemIdentity,
  facts: Facts,
  furtherText = '',
): ItemDescription {
  const factTexts = DESCRIPTIVE_FACT_KEYS.map(key => facts[key] ?? '');
  // The model of a book or a film repeats its sale's title.
  const texts = new Set([furtherText, identity.brand, identity.model, ...factTexts]);
  const tokens = tokenizeText([...texts].join(' '));
  const text = tokens.join(' ');
  const nameTokenSets = [item.type, item.brand, item.model].flatMap(entry =>
    entry ? [getNameTokens(entry)] : [],
  );
  const knownFacts = collectKnownFacts(item.type, facts, text);
  const words = tokens.filter(
    token =>
      !STOP_WORDS.has(token) &&
      !isPricedSeparately(token, item, knownFacts) &&
      !nameTokenSets.some(nameTokens => nameTokens.has(token)),
  );
  return {
    knownFacts,
    words: [
      ...new Set(words.map(normalizeWord)),
      ...listConcepts(text, knownFacts.metal !== undefined),
    ],
    packSize:
      item.type.questions.includes('quantity') || isExactProduct(item) ? 1 : parsePackSize(text),
  };
}

function isPricedSeparately(
  token: string,
  item: ResolvedItem,
  knownFacts: Partial<PriceFacts>,
): boolean {
  // Beside a product's name, a word that mixes letters and digits is its part number.
  const isPartNumber = isExactProduct(item) && /[a-z]\d|^\d$/.test(token);
  return (
    isPartNumber ||
    CONDITION_WORDS.has(token) ||
    /^\d+[gt]b$/.test(token) ||
    (knownFacts.metal !== undefined && METAL_WORD_PATTERN.test(token))
  );
}

function getNameTokens(entry: CatalogType | CatalogBrand | CatalogModel): Set<string> {
  let nameTokens = nameTokenCache.get(entry);
  if (!nameTokens) {
    // A type's aliases stay descriptive, because they name subtypes that differ in price.
    const names =
      'names' in entry ? [entry.names.en, ...entry.synonyms] : [entry.name, ...entry.aliases];
    nameTokens = new Set(names.map(tokenizeText).flatMap(tokens => [...tokens, tokens.join('')]));
    nameTokenCache.set(entry, nameTokens);
  }
  return nameTokens;
}
