import type { Grammar } from './wording';

const MINOR_WORDS = new Set(['a', 'and', 'by', 'for', 'in', 'of', 'on', 'or', 'the', 'with']);

/** The first matching rule applies. */
const PLURAL_RULES: [pattern: RegExp, replacement: string][] = [
  [/^(.* film)$/, 'packs of $1'],
  [
    /(ware|wear|gear|equipment|memorabilia|decor|linen|makeup|music|tackle|pottery|lingerie)$/,
    '$1 items',
  ],
  [/mouse$/, 'mice'],
  [/(kni|shel|scar)fe?$/, '$1ves'],
  [/([^aeiou])y$/, '$1ies'],
  [/(s|x|ch|sh)$/, '$1es'],
];

function pluralizeNoun(noun: string): string {
  const rule = PLURAL_RULES.find(([pattern]) => pattern.test(noun));
  return rule ? noun.replace(...rule) : `${noun}s`;
}

/** Leaves words that already contain a capital unchanged: "iPhone". */
function toTitleCase(text: string): string {
  return text.replace(/(?<=^|[ /-])\p{Ll}[\p{Ll}']*(?=$|[ ,/-])/gu, word =>
    MINOR_WORDS.has(word) ? word : word.charAt(0).toUpperCase() + word.slice(1),
  );
}

export const ENGLISH_GRAMMAR: Grammar = {
  properNounPattern:
    /^(Bible|Chelsea|Christmas|Dutch|Egyptian|French|German|Hawaiian|Irish|Italian|Japanese|Mary|Murano|Persian|Scottish|Swiss)\b/,
  statementPattern:
    /^(all|has|just|not?|with|without)\b|\b(comes?|complete|includ\w+|missing|only|present|sealed|is|are)\b/i,
  partPattern:
    /\b(back|band|base|blade|body|bracelet|case|cover|frame|handles?|legs|lining|seats?|shade|shell|soles?|strap|synthetic|top|uppers?|upholstery)\b/i,
  pluralizeNoun,
  toTitleCase,
  typeNames: {
    wristwatch: 'Watch',
    paperback: 'Paperback',
    hardcover_book: 'Hardcover',
    viola: 'Viola',
    recorder_flute: 'Recorder',
    electronics_cable: 'Cable',
    court_sport_shoes: 'Court shoes',
    television: 'TV',
    other_watches_jewelry: 'Jewelry piece',
    other_tools_appliances: 'Equipment',
  },
};
