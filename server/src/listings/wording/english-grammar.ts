import type { Grammar } from './wording';

const MINOR_WORDS = new Set(['a', 'and', 'by', 'for', 'in', 'of', 'on', 'or', 'the', 'with']);

const DETERMINERS = 'an?|some|one|two|three|several|\\d+';
const VERBS = "is|are|has|have|needs?|sticks?|wobbles?|doesn['’]t|don['’]t|won['’]t";
/** The first sentence has no verb or negation, so it is a noun phrase. */
const NO_VERB = `(?![^.]*\\b(${VERBS}|was|were|shows?|see|there|it|no|not|but)\\b)`;
const MODIFIERS = '((?!(on|in|at|and|with) )[a-z-]+ ){0,3}';
const COUNTABLE_DEFECTS =
  'scratch|scuff|stain|mark|hole|dent|ding|chip|crack|tear|rip|ring|spot|crease|snag|nick|scrape|burn';
const UNCOUNTABLE_DEFECTS =
  'wear|pilling|fading|rust|tarnish|creasing|yellowing|discoloration|peeling|fraying|crazing|damage';
const PART_NOUNS =
  '(back|band|base|battery|blade|body|box|bracelet|button|case|clasp|corner|cover|door|drawer|edge|fabric|finish|frame|handle|heel|hinge|leg|lid|lining|page|paint|screen|seat|shade|shell|sole|spine|strap|tire|top|upper|upholstery|wheel|zipper)s?';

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
  return text.replace(
    /(?<=^|[ /-])\p{Ll}[\p{Ll}']*(?=$|[ ,/-])/gu,
    (word: string, index: number) =>
      index > 0 && MINOR_WORDS.has(word) ? word : word.charAt(0).toUpperCase() + word.slice(1),
  );
}

export const ENGLISH_GRAMMAR: Grammar = {
  properNounPattern:
    /^(Bible|Chelsea|Christmas|Dutch|Egyptian|French|German|Hawaiian|Irish|Italian|Japanese|Mary|Murano|Persian|Scottish|Swiss)\b/,
  statementPattern:
    /^(has|just|with)\b|\b(not?|without|comes?|complete|includ\w+|missing|only|present|sealed|is|are)\b/i,
  prepositionPattern: /^(in|from|with) /,
  modifierPattern: new RegExp(
    `^(?!.*\\b(${PART_NOUNS}|synthetic|with)\\b)(100% )?[a-z/-]+( and)?( [a-z-]+)?$`,
    'i',
  ),
  flawPhraseRules: [
    [
      new RegExp(
        `^${NO_VERB}(${DETERMINERS}) ${MODIFIERS}(${COUNTABLE_DEFECTS}|${UNCOUNTABLE_DEFECTS})`,
        'i',
      ),
      '{flaws}',
    ],
    [
      new RegExp(
        `^${NO_VERB}${MODIFIERS}((${COUNTABLE_DEFECTS})e?s|${UNCOUNTABLE_DEFECTS})\\b`,
        'i',
      ),
      '{flaws}',
    ],
    [new RegExp(`^${NO_VERB}(?![aeiou])${MODIFIERS}(${COUNTABLE_DEFECTS})\\b`, 'i'), 'a {flaws}'],
  ],
  flawClauseRules: [
    [new RegExp(`^(${DETERMINERS}|the) ([a-z-]+ ){1,3}(${VERBS}) `, 'i'), '{flaws}'],
    [new RegExp(`^([a-z-]+ )?(${PART_NOUNS}) (${VERBS}) `, 'i'), 'the {flaws}'],
  ],
  reorderSize: phrase =>
    phrase.replace(
      /^size (US|UK|EU|(?:wom|m)en['’]?s|kids['’]?|youth|toddler) /i,
      (_, group: string) => `${group.length > 2 ? group.toLowerCase() : group.toUpperCase()} size `,
    ),
  addArticle: text =>
    text
      .replace(/^(original|box|manual|instructions|charger|power (cable|cord)|remote)\b/, 'the $&')
      .replace(/^((gift|dust|carry|gig|hard|detachable|shoulder) \w+[^s ]|pouch|bulb)\b/, 'a $&'),
  measurementLabels: new Map([
    ['tall', 'Height'],
    ['high', 'Height'],
    ['long', 'Length'],
    ['wide', 'Width'],
  ]),
  adjectiveSentence: "[It's|They're] {value}",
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
    solid_state_drive: 'SSD',
    jewelry_charm: 'Charm',
    manga: 'Manga',
    safe: 'Safe',
    feature_phone: 'Cell phone',
    toy_animal_figure: 'Animal figure',
    rpg_book: 'RPG book',
    clothes_dryer: 'Dryer',
    golf_disc: 'Golf disc',
    other_watches_jewelry: 'Jewelry piece',
    other_tools_appliances: 'Equipment',
  },
};
