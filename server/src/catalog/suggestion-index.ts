import { tokenizeText } from './normalize-text';

const MAX_SUGGESTIONS = 8;
const MATCH_SCORES = { exact: 40, wordPrefix: 20, substring: 5, none: -Infinity };
// The seller sees the primary name, so a match on it is easier to recognize than one on an alias.
const PRIMARY_NAME_BONUS = 10;
// Substrings serve compounds ("Armbanduhr") and unspaced scripts, but one or two Latin letters match too much.
const SHORT_LATIN_QUERY = /^[a-z0-9]{1,2}$/;

/** A name's key from each of its words onward: "Air Max 90" is `airmax90`, `max90` and `90`. */
type WordSuffixes = string[];

/** Ranks entries by how well one of their names completes the typed text. */
export class SuggestionIndex<Entry> {
  private readonly indexedEntries: { entry: Entry; names: WordSuffixes[]; joinedKeys: string }[];

  /** `getNames` returns the primary name first. */
  constructor(entries: readonly Entry[], getNames: (entry: Entry) => string[]) {
    this.indexedEntries = entries.map(entry => {
      const names = getNames(entry).map(createWordSuffixes);
      // One substring test on `joinedKeys` rules out most entries before they are scored.
      return { entry, names, joinedKeys: names.map(([nameKey]) => nameKey).join(' ') };
    });
  }

  findEntries(
    queryKey: string,
    getBoost: (entry: Entry) => number,
    isEligible: (entry: Entry) => boolean = () => true,
  ): Entry[] {
    return this.indexedEntries
      .filter(({ entry, joinedKeys }) => joinedKeys.includes(queryKey) && isEligible(entry))
      .map(({ entry, names }) => ({ entry, score: scoreNames(names, queryKey) + getBoost(entry) }))
      .filter(({ score }) => score > MATCH_SCORES.none)
      .sort((first, second) => second.score - first.score)
      .slice(0, MAX_SUGGESTIONS)
      .map(({ entry }) => entry);
  }
}

function createWordSuffixes(name: string): WordSuffixes {
  return tokenizeText(name).map((_word, index, words) => words.slice(index).join(''));
}

function scoreNames(names: WordSuffixes[], queryKey: string): number {
  return Math.max(
    ...names.map(
      (name, index) => scoreName(name, queryKey) + (index === 0 ? PRIMARY_NAME_BONUS : 0),
    ),
  );
}

function scoreName(suffixes: WordSuffixes, queryKey: string): number {
  const nameKey = suffixes[0] ?? '';
  if (!nameKey.includes(queryKey)) {
    return MATCH_SCORES.none;
  }
  if (nameKey === queryKey) {
    return MATCH_SCORES.exact;
  }
  if (suffixes.some(suffix => suffix.startsWith(queryKey))) {
    return MATCH_SCORES.wordPrefix;
  }
  return SHORT_LATIN_QUERY.test(queryKey) ? MATCH_SCORES.none : MATCH_SCORES.substring;
}
