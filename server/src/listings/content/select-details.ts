import { type FactKey, type Facts, isColor, type Marketplace } from '@tagworth/contract';
import type { Catalog } from '../../catalog/catalog';
import type { CatalogType } from '../../catalog/catalog-entries';
import { FACT_PROFILES } from '../../catalog/type-groups';
import type { Detail, DetailValue, TextDetailKind } from './listing-content';
import { cleanSellerText, isEmptyAnswer, joinLines } from './seller-text';
import { getTypeTraits, type TypeTraits } from './type-traits';

type DetailFactKey = Exclude<FactKey, 'working' | 'flaws' | 'damage'>;
type TextFactKey = Exclude<DetailFactKey, 'carrierLock' | 'battery' | 'metal'>;

// prettier-ignore
const READING_ORDER: DetailFactKey[] = [
  'author', 'platform', 'color', 'metal', 'material', 'year', 'size', 'storage', 'carrierLock',
  'measurements', 'edition', 'isbn', 'barcode', 'battery', 'included',
];

const MAX_PHRASE_LENGTH = 60;
/** Keeps the item's sentence readable, and short enough to always fit beside the flaws. */
const MAX_TOTAL_PHRASE_LENGTH = 120;
const SENTENCE_PUNCTUATION = /[!?:;。！？：；]|\p{L}{3}\. /u;

/** The values that read correctly inside a sentence: "from 1998", but not "from bought last year". */
const PHRASE_PATTERNS: Partial<Record<FactKey, RegExp>> = {
  size: /^[^,]{1,16}$/,
  storage: /^\d+ ?[GTM][Bo]\b/i,
  year: /^(\d{4}|\d{1,3}0'?s)$/,
};

function getTextKind(factKey: TextFactKey, text: string, traits: TypeTraits): TextDetailKind {
  switch (factKey) {
    case 'year':
      return /0'?s$/.test(text) ? 'decade' : traits.year;
    case 'size':
    case 'material':
    case 'measurements':
    case 'author':
      return traits[factKey];
    default:
      return factKey;
  }
}

/** Uppercases sizes and storage amounts typed in lower case: "xl", "128gb". */
function normalizeCode(text: string): string {
  return /^(\d?x{0,3}[sl]|m|\d+ ?[gt]b)$/.test(text) ? text.toUpperCase() : text;
}

function readValue(
  factKey: DetailFactKey,
  facts: Facts,
  traits: TypeTraits,
  marketplace: Marketplace,
): DetailValue | undefined {
  switch (factKey) {
    case 'carrierLock':
      return facts.carrierLock && { source: 'status', status: facts.carrierLock };
    case 'battery': {
      const status = facts.battery === 'included' ? 'withBattery' : 'withoutBattery';
      return facts.battery && { source: 'status', status };
    }
    case 'metal':
      return facts.metal && { source: 'metal', metal: facts.metal };
  }

  const text = joinLines(cleanSellerText(facts[factKey], marketplace), ', ').replace(/[.。,]$/, '');
  if (!text || isEmptyAnswer(text)) {
    return undefined;
  }
  const color = text.toLowerCase();
  if (factKey === 'color' && isColor(color)) {
    const isRedundant = traits.color === 'ignored' || color === facts.metal;
    const isMetallic = traits.color === 'metallic' && ['gold', 'silver'].includes(color);
    return isRedundant ? undefined : { source: 'color', color, isMetallic };
  }
  return { source: 'text', kind: getTextKind(factKey, text, traits), text: normalizeCode(text) };
}

function isPhrase(factKey: FactKey, value: DetailValue, traits: TypeTraits): boolean {
  // "Rose gold ring" would claim the metal, so such a color keeps its label.
  if (
    value.source === 'text' &&
    factKey === 'color' &&
    traits.color === 'metallic' &&
    /gold|silver/i.test(value.text)
  ) {
    return false;
  }
  return (
    value.source !== 'text' ||
    (value.text.length <= MAX_PHRASE_LENGTH &&
      !SENTENCE_PUNCTUATION.test(value.text) &&
      (PHRASE_PATTERNS[factKey]?.test(value.text) ?? true))
  );
}

function startsWithBrand(text: string, type: CatalogType, catalog: Catalog): boolean {
  const [firstWord = '', secondWord = ''] = text.split(' ');
  return [firstWord, `${firstWord} ${secondWord}`].some(name => {
    const brand = catalog.findBrand(name);
    return brand !== undefined && (!brand.isCommonWord || brand.positionsByType.has(type.id));
  });
}

export function selectDetails(
  facts: Facts,
  type: CatalogType,
  catalog: Catalog,
  marketplace: Marketplace,
): Detail[] {
  const traits = getTypeTraits(type);
  let totalPhraseLength = 0;
  return READING_ORDER.flatMap(factKey => {
    const value = readValue(factKey, facts, traits, marketplace);
    if (!value) {
      return [];
    }
    const length = value.source === 'text' ? value.text.length : 0;
    const fitsSentence =
      isPhrase(factKey, value, traits) && totalPhraseLength + length <= MAX_TOTAL_PHRASE_LENGTH;
    totalPhraseLength += fitsSentence ? length : 0;
    return {
      ...value,
      factKey,
      isPhrase: fitsSentence,
      isEssential: factKey === FACT_PROFILES[type.group].essentialFactKey,
      startsWithBrand: value.source === 'text' && startsWithBrand(value.text, type, catalog),
    };
  });
}
