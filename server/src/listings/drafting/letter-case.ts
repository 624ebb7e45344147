import type { Language } from '@tagworth/contract';
import type { Grammar } from '../wording/wording';

const INTERNATIONAL_NAME = /^(Bluetooth\b|Blu-ray|Chromebook|Lycra|T-shirt)/;
const CAPITALIZED_WORD = /^\p{Lu}(?:[\p{Ll}'’-]+(?![\p{L}\d'’-])| \p{Ll})/u;

export function capitalizeFirstLetter(text: string, language: Language): string {
  // A word with an inner capital is a name: "iPhone", "eBay".
  return /^\p{Ll}+\p{Lu}/u.test(text)
    ? text
    : text.replace(/^\p{Ll}/u, letter => letter.toLocaleUpperCase(language));
}

/** Undoes the capital of a heading or of a phone keyboard, for text that goes inside a sentence. */
export function lowercaseFirstLetter(text: string, language: Language, grammar: Grammar): string {
  const isName = INTERNATIONAL_NAME.test(text) || grammar.properNounPattern?.test(text);
  return CAPITALIZED_WORD.test(text) && !isName
    ? text.replace(/^\p{Lu}/u, letter => letter.toLocaleLowerCase(language))
    : text;
}
