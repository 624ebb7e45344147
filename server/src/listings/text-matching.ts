import { tokenizeText } from '../catalog/normalize-text';

const UNSPACED_SCRIPT = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/u;
const STEM_LENGTH = 5;
const MAX_SUFFIX_LENGTH = 3;

/** Whether `text` contains the words of `phrase` in sequence, ignoring case and accents. */
export function containsWords(text: string, phrase: string): boolean {
  const phraseWords = tokenizeText(phrase).join(' ');
  return phraseWords !== '' && ` ${tokenizeText(text).join(' ')} `.includes(` ${phraseWords} `);
}

/** Accepts inflected forms in any order: "screen has cracks" mentions "cracked screen". */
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
