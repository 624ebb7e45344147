import type { CatalogType } from '../../src/catalog/catalog-entries';
import { createNameKey, tokenizeText } from '../../src/catalog/normalize-text';
import type { PhotoLabel } from './labelled-photos';

/** Finds the type whose name is the longest ending of the label: "leather ankle boots" is `ankle_boots`. */
export function resolveLabelType(
  label: Pick<PhotoLabel, 'category' | 'item_type'>,
  types: readonly CatalogType[],
): CatalogType | undefined {
  const categoryTypes = types.filter(type => type.category === label.category);
  const tokens = tokenizeText(label.item_type);
  return tokens
    .map((_, start) => createSingularKey(tokens.slice(start).join('')))
    .map(ending =>
      categoryTypes.find(type =>
        [type.names.en, ...type.synonyms, ...type.aliases].map(createSingularKey).includes(ending),
      ),
    )
    .find(Boolean);
}

export function isSameBrand(actual: string, expected: string): boolean {
  return actual !== '' && createNameKey(actual) === createNameKey(expected);
}

/**
 * True when `actual` has at least half of the label's words, more than half of its own words are
 * the label's, and its words with digits, if both have any, are all the label's.
 */
export function isSameModel(actual: string, label: Pick<PhotoLabel, 'brand' | 'model'>): boolean {
  const brandWords = splitModelWords(label.brand);
  const [actualWords, expectedWords] = [actual, label.model].map(model =>
    splitModelWords(model).filter(word => !brandWords.includes(word)),
  ) as [string[], string[]];
  const isExpected = (word: string) => expectedWords.includes(word);
  const hasDigit = (word: string) => /\d/.test(word);
  return (
    expectedWords.filter(word => actualWords.includes(word)).length >= expectedWords.length / 2 &&
    actualWords.filter(isExpected).length > actualWords.length / 2 &&
    (!expectedWords.some(hasDigit) || actualWords.filter(hasDigit).every(isExpected))
  );
}

export function isDamaged(condition: string): boolean {
  return condition === 'fair' || condition === 'poor';
}

function splitModelWords(model: string): string[] {
  // A letter suffix after a number is ignored: A168WA is A168.
  return model
    .split(' ')
    .map(word => createNameKey(word).replace(/(?<=\d)[a-z]+$/, ''))
    .filter(Boolean);
}

function createSingularKey(name: string): string {
  return createNameKey(name).replace(/s$/, '');
}
