import type { Condition, Facts } from '@tagworth/contract';
import { BROKEN_PATTERN, NUMBER_WORDS } from './title-vocabulary';

// Every function here takes a title's tokens, joined by single spaces.

/** Pairs of a value and the pattern that states it. The first match wins. */
type PatternTable<Value> = readonly (readonly [Value, RegExp])[];

const METAL_PATTERNS: PatternTable<Facts['metal']> = [
  ['silver', /\b(sterling|s?925|vermeil|solid silver|argento|plata de ley)\b/],
  ['plated', /\b(plated?|silverplated?|filled|gf|gp|hge|overlay|finish)\b/],
  ['base_metal', /\b(tone|goldtone|silvertone|costume|stainless|titanium|tungsten|alloy)\b/],
  ['gold', /\b((9|10|14|18|22) ?(k|kt|karat)|(9|14|15|18|22) ?ct (\w+ )?gold|585|solid gold)\b/],
  ['platinum', /\b(pt ?9[05]0|(solid|9[05]0) platinum|platinum 9[05]0)\b/],
];

const CARRIER_LOCK_PATTERNS: PatternTable<Facts['carrierLock']> = [
  ['unlocked', /\b(unlocked|sim free)\b/],
  ['locked', /\b(locked|verizon|at t|att|t ?mobile|sprint|cricket|boost|metro ?pcs|tracfone)\b/],
];

const BATTERY_PATTERNS: PatternTable<Facts['battery']> = [
  ['not_included', /\b((tool|body) only|bare tool|(no|without) batter(y|ies))\b/],
  ['included', /\bbatter(y|ies)\b/],
];

const CONDITION_PATTERNS: PatternTable<Condition> = [
  ['poor', /\b(cracked|shattered) (screen|glass|back)\b/],
  ['like_new', /\b(like new|nwot|nwob|new without|open box)\b/],
  ['new', /\b(nwt|nib|bnib|bnwt|brand new|new (in|with) (box|tags?)|sealed|deadstock)\b/],
];

const TYPE_PATTERNS: PatternTable<string> = [
  ['comic_book', /\b(cgc|cbcs|variant|1st (print|app(earance)?))\b/],
  ['sports_card', /\b(psa \d+|rookie|refractor)\b/],
  ['book', /\b(isbn|(1st|first) ed(ition)?|hcdj|by [a-z]+ [a-z]+( [a-z]+)?( \d{4}|$))/],
  ['other_clothing', /\b((size|sz) (x*[sl]|m|small|medium|large)|x+[sl]|(long|short) sleeve)\b/],
  ['other_shoes', /\b(size|sz) ([5-9]|1[0-3]) 5\b/],
];

const STORAGE_PATTERN = /\b(\d{1,4}) ?(gb|tb|go)\b(?! (of )?(ram|ddr|memory|unified))/g;
const NUMBER_PATTERN = `\\d{1,3}|${[...NUMBER_WORDS.keys()].join('|')}`;
const PACK_SIZE_PATTERN = new RegExp(
  `\\b(?:set|lot|pack|group|bundle|box) of (${NUMBER_PATTERN})\\b|\\b(${NUMBER_PATTERN}) ?(?:packs?|pk|pairs?|pcs?|pieces?)\\b`,
);
const LEADING_WORD_PATTERN = /^([a-z]+) (?!tier|tone|drawer|door|shelf|light)/;

function findStatedValue<Value>(table: PatternTable<Value>, text: string): Value | undefined {
  return table.find(([, pattern]) => pattern.test(text))?.[0];
}

export function listStorageSizesGb(text: string): number[] {
  return [...text.matchAll(STORAGE_PATTERN)]
    .map(([, amount, unit]) => Number(amount) * (unit === 'tb' ? 1024 : 1))
    .filter(sizeGb => sizeGb > 0);
}

/** The facts with a closed set of values that `text` states. */
export function parseChoiceFacts(text: string): Facts {
  return {
    working: BROKEN_PATTERN.test(text) ? 'no' : undefined,
    metal: findStatedValue(METAL_PATTERNS, text),
    carrierLock: findStatedValue(CARRIER_LOCK_PATTERNS, text),
    battery: findStatedValue(BATTERY_PATTERNS, text),
  };
}

export function parseCondition(text: string): Condition | undefined {
  return findStatedValue(CONDITION_PATTERNS, text);
}

/** The type that the wording suggests, for a title that names none. */
export function parseTypeId(text: string): string | undefined {
  return findStatedValue(TYPE_PATTERNS, text);
}

/** "Set of 4 stools" is 4 and "pair of lamps" is 2. Returns 1 when `text` states no count. */
export function parsePackSize(text: string): number {
  const count = PACK_SIZE_PATTERN.exec(text)?.slice(1).find(Boolean);
  if (count) {
    return NUMBER_WORDS.get(count) ?? Math.max(Number(count), 1);
  }
  return /\bpair\b/.test(text) ? 2 : 1;
}

/** Also reads "four stools", which is safe only for types that come in sets: not for "Nine West". */
export function parseUnitCount(text: string): number {
  return NUMBER_WORDS.get(LEADING_WORD_PATTERN.exec(text)?.[1] ?? '') ?? parsePackSize(text);
}
