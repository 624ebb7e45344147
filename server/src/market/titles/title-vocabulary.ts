function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** What follows one of these comes with the item, or is missing from it: "drill with case". */
export const INCLUSION_WORDS = createWordSet(`
  with w incl including includes include featuring no without missing
  con senza sin avec sans mit ohne inkl met
`);

/** What follows one of these is what the item fits: "case for iPhone 13". */
export const COMPATIBILITY_WORDS = createWordSet(
  'for fits compatible compatibile per para pour fuer voor',
);

/** After a model's name, one of these makes it a different model: "iPhone 13 Pro". */
export const MODEL_VARIANT_WORDS = createWordSet(
  'pro max plus mini ultra lite fe edge fold flip oled ti xt ii iii iv mkii mkiii mk2 mk3',
);

/** Makes "Air Jordan Retro XII" read as "Air Jordan 12". */
export const MODEL_TOKEN_REPLACEMENTS: ReadonlyMap<string, string> = new Map(
  Object.entries({
    ii: '2',
    iii: '3',
    iv: '4',
    vi: '6',
    vii: '7',
    viii: '8',
    ix: '9',
    xi: '11',
    xii: '12',
    xiii: '13',
    xiv: '14',
    retro: '',
    mens: '',
    womens: '',
  }),
);

/** After a product's name, one of these is what the title sells: "Dyson V8 filter". */
export const ACCESSORY_NOUNS = createWordSet(`
  accessory accessorie adapter attachment band battery batterie beater bezel blade bracket cable case
  charger clasp cover decal dock door filter gasket holder knob lcd lid manual mount part protector
  skin sleeve slipcover stand sticker strap tempered coque custodia funda hulle
`);

export const STOP_WORDS = createWordSet(
  'a an and the of in on to by or is it at as de la le el et e y',
);

/** The condition and the facts are priced on their own, so their words must not count again. */
export const CONDITION_WORDS = createWordSet(`
  new used nwt nwot nib bnib bnwt preowned pre owned condition cond good very great excellent
  fair poor mint like brand euc vguc guc unlocked locked verizon att tmobile gb tb
  broken parts repair not
`);

export const METAL_WORD_PATTERN =
  /^(gold|silver|sterling|platinum|solid|yellow|plated|s?925|\d{1,2}kt?|kt?)$/;

/** Phrases that contain a type's name but describe another item: "marble top", "3 ring binder". */
export const NON_TYPE_PHRASES = [
  'bare tool',
  'boot cut',
  'coat of arms',
  'box spring',
  'cap sleeve',
  'dust jacket',
  'flame top',
  'arch top',
  'maple top',
  'quilt top',
  'flat top',
  'flip top',
  'glass top',
  'gold top',
  'hi top',
  'high top',
  'lift top',
  'low top',
  'marble top',
  'mid top',
  'roll top',
  'round top',
  'short sleeve',
  'tie dye',
  'tie front',
  'tilt top',
  'tool only',
  'top handle',
  'top sider',
  'wood top',
  'zip top',
];

export const NUMBER_WORDS: ReadonlyMap<string, number> = new Map(
  'two three four five six seven eight nine ten eleven twelve'
    .split(' ')
    .map((word, index) => [word, index + 2]),
);

// The patterns below apply to a title's tokens, joined by single spaces.

export const LOT_PATTERN =
  /^([2-9]|\d\d) ?x [a-z]|\b(lots?|bundle|bulk|wholesale|assorted|assortment|miscellaneous|misc|(collection|group|grouping|box) of|lotto|lote|konvolut)\b/;

export const MULTIPACK_PATTERN = /\b((set|pack) of \d+|([2-9]|\d\d) ?(packs?|pk|units))\b/;

export const PART_PATTERN =
  /\b(replacement|spare parts?|dummy|(box|case|manual|lid|frame|shell|housing|dial|movement|charger|cover) only|empty box|only box|logic board|back glass|digitizer|ricambio?|scatola vuota|solo scatola|ersatzteile?|repuestos?)\b/;

export const BROKEN_PATTERN =
  /\b(for parts|parts only|parts (or )?repair|for repair|needs repair|not working|non working|doesnt work|does not work|broken|no power|icloud lock(ed)?|bad (esn|imei)|non funzionante|non si accende|per (parti|pezzi|ricambi)|da riparare|rott[ao]|guast[ao]|difettos[ao]|defekt|no funciona|pour pieces)\b/;

export const CONSOLE_PATTERN =
  /\b(consol[ae]s?|konsole|system|handheld|controllers?|\d+ ?[gt]b|oled|slim|games|giochi)\b/;

export const WANTED_AD_PATTERN = /^(wtb|iso|wanted|looking for|cerco|busco|suche)\b/;
