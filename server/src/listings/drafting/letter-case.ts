import type { Language } from '@tagworth/contract';
import type { Grammar } from '../wording/wording';

const INTERNATIONAL_NAMES = /^(Bluetooth\b|Blu-ray|Chromebook|Lycra|T-shirt)/;

export function capitalizeFirstLetter(text: string, language: Language): string {
  // A word with an inner capital is a name: "iPhone", "eBay".
  return /^\p{Ll}+\p{Lu}/u.test(text)
    ? text
    : text.replace(/^\p{Ll}/u, letter => letter.toLocaleUpperCase(language));
}

/** Undoes the capital of a heading or of a phone keyboard, for text that goes inside a sentence. */
export function lowercaseFirstLetter(text: string, language: Language, grammar: Grammar): string {
  const isOrdinaryWord = /^\p{Lu}(?:[\p{Ll}'’-]+(?![\p{L}\d'’-]| \p{Lu}\p{Ll})| \p{Ll})/u.test(
    text,
  );
  const isName = INTERNATIONAL_NAMES.test(text) || grammar.properNounPattern?.test(text);
  return isOrdinaryWord && !isName
    ? text.replace(/^\p{Lu}/u, letter => letter.toLocaleLowerCase(language))
    : text;
}
