import { isColor } from '@tagworth/contract';
import type { CatalogType } from '../../catalog/catalog-entries';
import type { TypeGroup } from '../../catalog/type-groups';
import type { CatalogMentions } from './catalog-mentions';
import type { Span } from './phrase-index';
import { findSubjectEnd } from './select-type';
import { listStorageSizesGb } from './title-facts';
import {
  ACCESSORY_NOUNS,
  COMPATIBILITY_WORDS,
  CONDITION_WORDS,
  CONSOLE_PATTERN,
  PART_PATTERN,
} from './title-vocabulary';

/** Below this USD price, an item and its parts cost much the same. */
const MIN_PRICE_WITH_PARTS = 25;
const MAX_NOUN_DISTANCE = 3;

const CASE_TYPE_IDS: Partial<Record<TypeGroup, string>> = {
  phone: 'phone_case',
  tablet: 'tablet_case',
  headphones: 'earbud_case',
  computer: 'laptop_bag',
  string_instrument: 'guitar_case',
  eyewear: 'glasses_case',
};

const PART_TYPE_IDS: Partial<Record<TypeGroup, string>> = {
  camera: 'camera_accessory',
  optics: 'camera_accessory',
  console: 'console_accessory',
  kitchen_appliance: 'appliance_part',
  home_appliance: 'appliance_part',
  major_appliance: 'appliance_part',
  bicycle: 'bike_part',
  string_instrument: 'guitar_part',
  baby_gear: 'stroller_accessory',
};

export interface Companion {
  typeId: string;
  /** Null for a game, which is an item in its own right. */
  cause: 'accessory' | 'part' | null;
}

/** Detects that a title names a product, at `productSpan`, only to sell something that goes with it. */
export function findCompanion(
  mentions: CatalogMentions,
  productType: CatalogType,
  productSpan: Span,
  productPrice: number,
): Companion | null {
  const { tokens } = mentions;
  const { flags, group, category } = productType;
  if (
    flags.includes('accessory') ||
    flags.includes('titled') ||
    productPrice < MIN_PRICE_WITH_PARTS
  ) {
    return null;
  }

  const text = tokens.join(' ');
  const caseTypeId = CASE_TYPE_IDS[group];
  const isByCaseMaker = mentions.brands.some(
    ({ value: { positionsByType }, start }) =>
      start < productSpan.start &&
      positionsByType.has(caseTypeId ?? '') &&
      !positionsByType.has(productType.id),
  );
  const isAccessory =
    isByCaseMaker ||
    isFittedProduct(mentions, productSpan) ||
    hasAccessoryNoun(mentions, productType, productSpan);
  const isBareBox = tokens.slice(productSpan.end).join(' ') === 'box';
  if (isAccessory || isBareBox || PART_PATTERN.test(text)) {
    const isCase = caseTypeId && (isByCaseMaker || /\b(case|cover|sleeve)\b/.test(text));
    return {
      typeId: isCase ? caseTypeId : (PART_TYPE_IDS[group] ?? `other_${category}`),
      cause: isAccessory ? 'accessory' : 'part',
    };
  }
  const isGame = group === 'console' && isGameTitle(mentions, productSpan);
  return isGame ? { typeId: 'video_game', cause: null } : null;
}

/** A game's title names its console last, as in "Halo 3 Xbox 360", or calls itself a game. */
function isGameTitle({ tokens, brands }: CatalogMentions, consoleSpan: Span): boolean {
  const nameStart = Math.min(consoleSpan.start, ...brands.map(brand => brand.start));
  const leadingWords = tokens
    .slice(0, nameStart)
    .filter(token => !CONDITION_WORDS.has(token) && !isColor(token));
  const endsWithGame = tokens.slice(consoleSpan.end, findSubjectEnd(tokens)).includes('game');
  return (leadingWords.length >= 2 || endsWithGame) && !CONSOLE_PATTERN.test(tokens.join(' '));
}

export function isCompatibilityTarget({ start }: Span, tokens: readonly string[]): boolean {
  return tokens.some(
    (token, index) =>
      index < start &&
      index >= start - 2 &&
      COMPATIBILITY_WORDS.has(token) &&
      !/^(sale|trade|parts|repair)$/.test(tokens[index + 1] ?? ''),
  );
}

/** "Beater for KitchenAid stand mixer". */
function isFittedProduct({ tokens, brands, models }: CatalogMentions, productSpan: Span): boolean {
  return [...brands, ...models, productSpan].some(
    span => span.start <= productSpan.start && isCompatibilityTarget(span, tokens),
  );
}

/** "Dyson V8 filter", but not "iPhone 13 128GB 90% battery" or "44mm steel case". */
function hasAccessoryNoun(
  { tokens, types }: CatalogMentions,
  { category, group }: CatalogType,
  productSpan: Span,
): boolean {
  if (category === 'clothing' || category === 'shoes' || group === 'handbag') {
    return false;
  }
  const maxDistance = category === 'home_furniture' ? 1 : MAX_NOUN_DISTANCE;
  const searchEnd = Math.min(productSpan.end + maxDistance, findSubjectEnd(tokens));
  const followingTokens = tokens.slice(productSpan.end, searchEnd);
  const nounIndex = followingTokens.findIndex(token =>
    ACCESSORY_NOUNS.has(token.replace(/s$/, '')),
  );
  const namesProductAfterNoun = types.some(
    mention => mention.value.group === group && mention.end > productSpan.end + nounIndex,
  );
  return (
    nounIndex !== -1 &&
    !namesProductAfterNoun &&
    !followingTokens.slice(0, nounIndex).some(token => /^(and|new|good|\d.*)$/.test(token)) &&
    !/^(powered|operated|included|health|wind|winding|focus)$/.test(
      tokens[productSpan.end + nounIndex + 1] ?? '',
    ) &&
    listStorageSizesGb(tokens.join(' ')).length === 0
  );
}
