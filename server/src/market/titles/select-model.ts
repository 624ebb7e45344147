import type { Category } from '@tagworth/contract';
import { maxBy } from 'es-toolkit';
import type { CatalogModel, CatalogType } from '../../catalog/catalog-entries';
import { createNameKey } from '../../catalog/normalize-text';
import type { CatalogMentions } from './catalog-mentions';
import { isCompatibilityTarget } from './find-companion';
import { containsSpan, getSpanLength, type Mention, removeNestedMentions } from './phrase-index';
import { findSubjectEnd, isGenericType } from './select-type';
import { MODEL_VARIANT_WORDS } from './title-vocabulary';

/** Enough of a type's name to compare its last noun, even inside a compound word. */
const NAME_ENDING_LENGTH = 5;
const MODEL_CODE_PATTERN = /^([a-z]{1,5}\d{2,6}[a-z\d]{0,6}|\d{4,6})$/;
const NON_MODEL_CODE_PATTERN = /^((18|19|20)\d\d|s925|(w|l|x|sz|size|eu|us|uk)\d\d|.*\d(gb|mm))$/;

/** Whether a seller could call `model` by the name of `namedType`. */
export function canModelBeOfType(model: CatalogModel, namedType: CatalogType): boolean {
  const { type: modelType, brand, flags } = model;
  if (modelType === namedType) {
    return true;
  }
  if (namedType.flags.includes('accessory')) {
    return false;
  }
  const isSameCategory = modelType.category === namedType.category;
  // An "iPhone 13 speaker" is a part of the phone, not a broader name for it.
  const isBroaderName = isGenericType(namedType) && namedType.id !== 'speaker';
  if (isSameCategory && (modelType.category === 'shoes' || isBroaderName)) {
    return true;
  }
  if (brand.positionsByType.has(namedType.id)) {
    // A product line such as "M18 FUEL" can span the types of its group.
    return (
      modelType.group === namedType.group &&
      (isGenericType(namedType) || !flags.includes('product_line'))
    );
  }
  // A "Yamaha PSR-E373 keyboard" is no computer keyboard, and a "Fenix 7 watch" is a smartwatch.
  return (
    modelType.group === namedType.group || getNameEnding(modelType) === getNameEnding(namedType)
  );
}

function getNameEnding(type: CatalogType): string {
  return type.names.en.slice(-NAME_ENDING_LENGTH);
}

/** False when the title sells something else that carries the model's name: "Xbox One controller". */
export function isModelTheSubject(
  modelMention: Mention<CatalogModel>,
  typeMention: Mention<CatalogType> | undefined,
  { tokens }: CatalogMentions,
  categoryHint: Category | null,
): boolean {
  const modelType = modelMention.value.type;
  if (
    !typeMention ||
    containsSpan(modelMention, typeMention) ||
    canModelBeOfType(modelMention.value, typeMention.value)
  ) {
    return true;
  }
  const subjectEnd = findSubjectEnd(tokens);
  if (modelMention.start >= subjectEnd || isCompatibilityTarget(modelMention, tokens)) {
    return false;
  }
  const { category, group, flags } = typeMention.value;
  const contradictsSource =
    modelType.category === categoryHint &&
    category !== categoryHint &&
    !flags.includes('accessory');
  // A computer's title lists its components, and a watch's its bracelet.
  const isComponent =
    (modelType.group === 'computer' && group === 'computer_part') ||
    (modelType.group === 'watch' && group === 'jewelry');
  return typeMention.start >= subjectEnd || contradictsSource || isComponent;
}

/** Picks the most specific model: a product over its product line, then the longest name. */
export function selectModelMention(
  mentions: Mention<CatalogModel>[],
  namedType: CatalogType | undefined,
): Mention<CatalogModel> | undefined {
  return maxBy(
    removeNestedMentions(mentions),
    mention =>
      10 * Number(!mention.value.flags.includes('product_line')) +
      5 * Number(mention.value.type === namedType) +
      getSpanLength(mention) -
      0.5 * mention.start,
  );
}

/** The model's name, extended by variant words that the catalog does not list for it. */
export function getMentionedModelName(
  mention: Mention<CatalogModel>,
  tokens: readonly string[],
): string {
  const { name, type } = mention.value;
  const words = [name];
  if (type.category === 'electronics' || type.group === 'console') {
    for (const token of tokens.slice(mention.end)) {
      if (!MODEL_VARIANT_WORDS.has(token) || createNameKey(name).includes(token)) {
        break;
      }
      words.push(token.charAt(0).toUpperCase() + token.slice(1));
    }
  }
  return words.join(' ');
}

/** Finds a manufacturer's model number, such as `sbdx017` or `75192`. */
export function findModelCode(tokens: readonly string[]): string | undefined {
  return tokens.find(
    token => MODEL_CODE_PATTERN.test(token) && !NON_MODEL_CODE_PATTERN.test(token),
  );
}
