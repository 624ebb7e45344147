import { sumBy } from 'es-toolkit';
import { createNameKey } from '../../catalog/normalize-text';
import { listSpans } from './fuzzy-name-index';
import type { Phrase } from './printed-names';
import type { TypeCues } from './type-cues';

/** A word of this many letters is specific enough to count in full. */
const SPECIFIC_WORD_LENGTH = 9;

export interface TypeWordScores {
  /** From 0 to 1: one of the type's names is printed, as "Impact wrench" is on a rating plate. */
  printedName: number;
  /** From 0 upward: words typical of the type are printed, as "Water resist" is on a watch. */
  typicalWords: number;
}

/** Scores each type by the words in a photo's text. */
export class TypeWordScorer {
  private readonly keysByType: { nameKeys: string[]; wordKeys: string[] }[];

  constructor(typeCues: TypeCues[]) {
    this.keysByType = typeCues.map(({ type, words }) => ({
      nameKeys: [...Object.values(type.names), ...type.synonyms, ...type.aliases].map(
        createNameKey,
      ),
      wordKeys: words.map(createNameKey),
    }));
  }

  /** Returns one entry per type, in the order of the constructor's `typeCues`. */
  scoreTypes(phrases: Phrase[]): TypeWordScores[] {
    const coverageByKey = measureSpanCoverage(phrases);
    return this.keysByType.map(({ nameKeys, wordKeys }) => ({
      printedName: Math.max(
        ...nameKeys.map(key => getSpecificity(key) * Math.sqrt(coverageByKey.get(key) ?? 0)),
      ),
      typicalWords: Math.log1p(
        sumBy(
          wordKeys.filter(key => coverageByKey.has(key)),
          getSpecificity,
        ),
      ),
    }));
  }
}

/** For each run of words, the largest share of a phrase that it fills. */
function measureSpanCoverage(phrases: Phrase[]): Map<string, number> {
  const coverageByKey = new Map<string, number>();
  for (const { tokens } of phrases) {
    const phraseLength = tokens.join('').length;
    for (const span of listSpans(tokens)) {
      coverageByKey.set(span, Math.max(coverageByKey.get(span) ?? 0, span.length / phraseLength));
    }
  }
  return coverageByKey;
}

function getSpecificity(key: string): number {
  // In UTF-8 a CJK character takes three bytes, and it says about as much as three letters.
  return Math.min((Buffer.byteLength(key) - 1) / (SPECIFIC_WORD_LENGTH - 1), 1);
}
