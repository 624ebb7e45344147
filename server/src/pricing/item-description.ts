import type { FactKey, Facts } from '@tagworth/contract';
import type { CatalogBrand, CatalogModel, CatalogType } from '../catalog/catalog-entries';
import { tokenizeText } from '../catalog/normalize-text';
import type { ItemIdentity } from '../identification/identification';
import { parseUnitCount } from '../market/titles/title-facts';
import { CONDITION_WORDS, STOP_WORDS } from '../market/titles/title-vocabulary';
import type { ResolvedItem } from './item-resolver';
import { collectKnownFacts, type PriceFacts } from './price-facts';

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
  const tokens = tokenizeText(
    [furtherText, identity.brand, identity.model, ...factTexts].join(' '),
  );
  const text = tokens.join(' ');
  const nameTokenSets = [item.type, item.brand, item.model].flatMap(entry =>
    entry ? [getNameTokens(entry)] : [],
  );
  const words = tokens.filter(
    token =>
      !STOP_WORDS.has(token) &&
      !CONDITION_WORDS.has(token) &&
      !/^\d+[gt]b$/.test(token) &&
      !nameTokenSets.some(nameTokens => nameTokens.has(token)),
  );
  return {
    knownFacts: collectKnownFacts(item.type, facts, text),
    words: [...new Set(words.map(normalizeWord))],
    packSize: item.type.questions.includes('quantity') ? 1 : parseUnitCount(text),
  };
}

function getNameTokens(entry: CatalogType | CatalogBrand | CatalogModel): Set<string> {
  let nameTokens = nameTokenCache.get(entry);
  if (!nameTokens) {
    // A type's aliases stay descriptive, because they name subtypes that differ in price.
    const names = 'names' in entry ? [entry.names.en] : [entry.name, ...entry.aliases];
    nameTokens = new Set(names.map(tokenizeText).flatMap(tokens => [...tokens, tokens.join('')]));
    nameTokenCache.set(entry, nameTokens);
  }
  return nameTokens;
}

/** Merges the spellings of a decade, whose single years are too rare to fit. */
function normalizeWord(word: string): string {
  if (/^1[89]\d\ds?$/.test(word)) {
    return `${word.slice(0, 3)}0s`;
  }
  if (/^[2-9]0s$/.test(word)) {
    return `19${word}`;
  }
  return word === 'vtg' ? 'vintage' : word;
}
