import { readFileSync } from 'node:fs';
import path from 'node:path';
import { tokenizeText } from '../../catalog/normalize-text';
import { IDENTIFICATION_DATA_DIRECTORY } from '../data-files';

function readWordList(fileName: string): ReadonlySet<string> {
  return new Set(
    tokenizeText(readFileSync(path.join(IDENTIFICATION_DATA_DIRECTORY, fileName), 'utf8')),
  );
}

/** Words that items and labels carry, and that name no brand by themselves. */
export const ORDINARY_WORDS = readWordList('ordinary-words.txt');
export const GIVEN_NAMES = readWordList('given-names.txt');

const LOWER_CASE_TITLE_WORDS = new Set(
  'a an and at by for from in of on or the to with de del el en la las los y et du des le les der die das und'.split(
    ' ',
  ),
);

/** Rewrites text that is printed in capitals as a heading: "THE ART OF WAR" is "The Art of War". */
export function convertToTitleCase(text: string): string {
  return text.replace(/[\p{L}'’]+/gu, (word, offset: number) => {
    const lowerCaseWord = word.toLowerCase();
    const isInitial = text[offset + word.length] === '.' && word.length === 1;
    if (word !== word.toUpperCase() || /^[IVX]+$/.test(word) || isInitial) {
      return word;
    }
    return offset > 0 && LOWER_CASE_TITLE_WORDS.has(lowerCaseWord)
      ? lowerCaseWord
      : word[0] + lowerCaseWord.slice(1);
  });
}
