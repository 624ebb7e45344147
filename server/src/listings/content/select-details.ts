import { type FactKey, type Facts, isColor, type Marketplace } from '@tagworth/contract';
import type { Catalog } from '../../catalog/catalog';
import type { CatalogType } from '../../catalog/catalog-entries';
import { FACT_PROFILES } from '../../catalog/type-groups';
import type { Detail, DetailValue, TextDetailKind } from './listing-content';
import { cleanSellerText, isEmptyAnswer, joinLines } from './seller-text';
import { getTypeTraits, type TypeTraits } from './type-traits';

type DetailFactKey = Exclude<FactKey, 'flaws' | 'damage'>;
type TextFactKey = Exclude<DetailFactKey, 'working' | 'carrierLock' | 'battery' | 'metal'>;

// prettier-ignore
const READING_ORDER: DetailFactKey[] = [
  'author', 'platform', 'size', 'storage', 'carrierLock', 'color', 'metal', 'material',
  'measurements', 'edition', 'year', 'working', 'battery', 'included', 'isbn', 'barcode',
];

const MAX_PHRASE_LENGTH = 60;
const SENTENCE_PUNCTUATION = /[!?:;。！？：；]|\p{L}{3}\. /u;

/** The forms that read correctly inside a sentence: "measures 80 x 40 cm", but not "measures waist 32". */
const PHRASE_PATTERNS: Partial<Record<FactKey, RegExp>> = {
  size: /^[^,]{1,16}$/,
  storage: /^\d+ ?[GTM][Bo]$/i,
  color: /^[^,]{1,24}$/,
  material: /^[^,]{1,30}$/,
  measurements: /^\d(?!.*\p{L}{7})/u,
  year: /^\d{4}$/,
};

function getTextKind(factKey: TextFactKey, traits: TypeTraits): TextDetailKind {
  switch (factKey) {
    case 'size':
    case 'material':
    case 'measurements':
    case 'year':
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
    case 'working':
      return facts.working === 'yes' ? { source: 'status', status: traits.working } : undefined;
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
    return isRedundant ? undefined : { source: 'color', color };
  }
  return { source: 'text', kind: getTextKind(factKey, traits), text: normalizeCode(text) };
}

function isPhrase(factKey: FactKey, value: DetailValue, traits: TypeTraits): boolean {
  if (value.source === 'color') {
    return traits.color !== 'metallic' || !['gold', 'silver'].includes(value.color);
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
  return READING_ORDER.flatMap(factKey => {
    const value = readValue(factKey, facts, traits, marketplace);
    if (!value) {
      return [];
    }
    return {
      ...value,
      factKey,
      isPhrase: isPhrase(factKey, value, traits),
      isEssential: factKey === FACT_PROFILES[type.group].essentialFactKey,
      startsWithBrand: value.source === 'text' && startsWithBrand(value.text, type, catalog),
    };
  });
}
