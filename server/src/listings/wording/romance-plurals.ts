type SuffixRule = [pattern: RegExp, replacement: string];

const PREPOSITION = /^(de|d'.*|do|da|à|en|em|para|pour|con|com|sin|sans|sem)$/;

/** Pluralizes a noun and its adjectives, up to the first preposition: "sillas de comedor". */
function createPluralizer(rules: SuffixRule[]): (noun: string) => string {
  function pluralizeWord(word: string): string {
    const rule = rules.find(([pattern]) => pattern.test(word));
    // Acronyms and names are invariable.
    return rule && /^[\p{Ll}-]+$/u.test(word) ? word.replace(...rule) : word;
  }

  return noun => {
    const words = noun.split(' ');
    const prepositionIndex = words.findIndex(word => PREPOSITION.test(word));
    const headLength = prepositionIndex < 0 ? words.length : prepositionIndex;
    return words.map((word, index) => (index < headLength ? pluralizeWord(word) : word)).join(' ');
  };
}

export const pluralizeSpanishNoun = createPluralizer([
  [/ón$/, 'ones'],
  [/ín$/, 'ines'],
  [/én$/, 'enes'],
  [/z$/, 'ces'],
  [/[dlnrj]$/, '$&es'],
  [/[^s]$/, '$&s'],
]);

export const pluralizeFrenchNoun = createPluralizer([
  [/^photo$/, '$&'],
  [/(au|eu)$/, '$&x'],
  [/al$/, 'aux'],
  [/[^sxz]$/, '$&s'],
]);

export const pluralizePortugueseNoun = createPluralizer([
  [/^cartão-postal$/, 'cartões-postais'],
  [/ão$/, 'ões'],
  [/([aou])l$/, '$1is'],
  [/vel$/, 'veis'],
  [/el$/, 'éis'],
  [/m$/, 'ns'],
  [/[rz]$/, '$&es'],
  [/[^s]$/, '$&s'],
]);
