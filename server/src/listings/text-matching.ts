import { tokenizeText } from '../catalog/normalize-text';

const UNSPACED_SCRIPT = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/u;
const STEM_LENGTH = 5;
const MAX_SUFFIX_LENGTH = 3;

/** Whether `text` contains every word of `phrase`, ignoring case, accents and order. */
export function containsWords(text: string, phrase: string): boolean {
  const textWords = tokenizeText(text);
  const phraseWords = tokenizeText(phrase);
  return phraseWords.length > 0 && phraseWords.every(word => textWords.includes(word));
}

/** Like `containsWords`, but accepts inflected forms: "screen has cracks" mentions "cracked screen". */
export function mentionsPhrase(text: string, phrase: string): boolean {
  const textWords = tokenizeText(text);
  return tokenizeText(phrase).every(word => {
    if (UNSPACED_SCRIPT.test(word)) {
      return text.includes(word);
    }
    const stem = word.slice(0, STEM_LENGTH);
    const maxLength = word.length + MAX_SUFFIX_LENGTH;
    return textWords.some(candidate => candidate.startsWith(stem) && candidate.length <= maxLength);
  });
}
