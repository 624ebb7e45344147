import { distance } from 'fastest-levenshtein';
import { createNameKey } from '../../catalog/normalize-text';

const MAX_SPAN_TOKEN_COUNT = 6;
/** Longer text is a sentence, in which a near match is a coincidence. */
const MAX_FUZZY_TEXT_LENGTH = 28;
const MIN_EMBEDDED_KEY_LENGTH = 5;
const CHARACTERS_PER_ERROR = 3.5;

export interface NameMatch<Value> {
  value: Value;
  /** The matched name, as `createNameKey` returns it. */
  key: string;
  errorCount: number;
  /** The name runs into other characters, as when the recognizer drops a space. */
  isEmbedded: boolean;
}

/** Finds names in recognized text, tolerating misread letters and dropped spaces. */
export class FuzzyNameIndex<Value> {
  private readonly valuesByKey = new Map<string, Set<Value>>();
  private readonly keysByBigram = new Map<string, Set<string>>();

  /** A text that is one of `knownWords` is taken as read, and never corrected to a name. */
  constructor(private readonly knownWords: ReadonlySet<string>) {}

  addName(name: string, value: Value): void {
    const key = createNameKey(name);
    this.valuesByKey.set(key, (this.valuesByKey.get(key) ?? new Set<Value>()).add(value));
    for (const bigram of listBigrams(key)) {
      this.keysByBigram.set(bigram, (this.keysByBigram.get(bigram) ?? new Set<string>()).add(key));
    }
  }

  findMatches(tokens: string[]): NameMatch<Value>[] {
    const text = tokens.join('');
    const spans = listSpans(tokens);
    const unknownSpans = spans.filter(
      span => !this.knownWords.has(span) && !this.valuesByKey.has(span),
    );
    const mayBeMisread =
      text.length <= MAX_FUZZY_TEXT_LENGTH && !tokens.every(token => this.knownWords.has(token));
    const isInKnownWord = (key: string) =>
      tokens.some(token => token.includes(key) && this.knownWords.has(token));
    const candidateKeys = new Set([
      ...spans.filter(span => this.valuesByKey.has(span)),
      ...(mayBeMisread ? this.findSimilarKeys(text).filter(key => !isInKnownWord(key)) : []),
    ]);
    return [...candidateKeys].flatMap(key => {
      const match = spans.includes(key)
        ? { errorCount: 0, isEmbedded: false }
        : matchInexactly(key, unknownSpans);
      return match ? [...this.valuesByKey.get(key)!].map(value => ({ value, key, ...match })) : [];
    });
  }

  /** One edit destroys at most two bigrams, so a key that shares too few cannot match. */
  private findSimilarKeys(text: string): string[] {
    const sharedCounts = new Map<string, number>();
    for (const bigram of listBigrams(text)) {
      for (const key of this.keysByBigram.get(bigram) ?? []) {
        sharedCounts.set(key, (sharedCounts.get(key) ?? 0) + 1);
      }
    }
    return [...sharedCounts.keys()].filter(
      key => sharedCounts.get(key)! >= key.length - 1 - 2 * getMaxErrorCount(key),
    );
  }
}

/** Every run of consecutive tokens, joined without spaces. */
export function listSpans(tokens: string[]): string[] {
  return tokens.flatMap((_, start) =>
    tokens
      .slice(start, start + MAX_SPAN_TOKEN_COUNT)
      .map((_token, offset) => tokens.slice(start, start + offset + 1).join('')),
  );
}

function listBigrams(text: string): string[] {
  return Array.from({ length: text.length - 1 }, (_, index) => text.slice(index, index + 2));
}

function getMaxErrorCount(key: string): number {
  return Math.floor((key.length - 1) / CHARACTERS_PER_ERROR);
}

function matchInexactly(
  key: string,
  spans: string[],
): Pick<NameMatch<unknown>, 'errorCount' | 'isEmbedded'> | null {
  if (spans.some(span => isEmbeddedIn(key, span))) {
    return { errorCount: 0, isEmbedded: true };
  }
  const maxErrorCount = getMaxErrorCount(key);
  const digits = extractDigits(key);
  const errorCounts = spans
    .filter(span => Math.abs(span.length - key.length) <= maxErrorCount)
    // A different digit is a different product: A158 is not a misread A168.
    .filter(span => !digits || extractDigits(span) === digits)
    .map(span => distance(key, span));
  const errorCount = Math.min(...errorCounts);
  return errorCount <= maxErrorCount ? { errorCount, isEmbedded: false } : null;
}

function isEmbeddedIn(key: string, span: string): boolean {
  const start = span.indexOf(key);
  if (start < 0) {
    return false;
  }
  if (/\d$/.test(key)) {
    // A model code may carry a letter suffix, as in A168WA, but no further digits.
    return /^[a-z].{3}/.test(key) && start === 0 && !/\d/.test(span.charAt(key.length));
  }
  return key.length >= MIN_EMBEDDED_KEY_LENGTH;
}

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}
