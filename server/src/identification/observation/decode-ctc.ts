import { sumBy } from 'es-toolkit';
import type { TextLine } from './photo-observation';

export type Reading = Pick<TextLine, 'text' | 'confidence'>;

const BLANK_INDEX = 0;
/** The recognizer was trained mostly on Chinese and underrates spaces, so a weak one counts. */
const MIN_SPACE_PROBABILITY = 0.03;

/**
 * Decodes the recognizer's output greedily. `probabilities` has one row per time step and one
 * column per symbol of `alphabet`, which starts with the CTC blank and ends with the space.
 */
export function decodeCtc(probabilities: Float32Array, alphabet: readonly string[]): Reading {
  const spaceIndex = alphabet.length - 1;
  const characters: { text: string; probability: number }[] = [];
  let previousIndex = BLANK_INDEX;
  let isSpacePending = false;

  for (let offset = 0; offset < probabilities.length; offset += alphabet.length) {
    const row = probabilities.subarray(offset, offset + alphabet.length);
    const symbolIndex = findMaxIndex(row);
    if (symbolIndex === BLANK_INDEX || symbolIndex === spaceIndex) {
      isSpacePending ||= row[spaceIndex]! >= MIN_SPACE_PROBABILITY;
    } else if (symbolIndex !== previousIndex) {
      const separator = isSpacePending && characters.length > 0 ? ' ' : '';
      characters.push({ text: separator + alphabet[symbolIndex], probability: row[symbolIndex]! });
      isSpacePending = false;
    }
    previousIndex = symbolIndex;
  }
  return {
    text: characters.map(character => character.text).join(''),
    confidence: sumBy(characters, character => character.probability) / (characters.length || 1),
  };
}

function findMaxIndex(values: Float32Array): number {
  let maxIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if (values[index]! > values[maxIndex]!) {
      maxIndex = index;
    }
  }
  return maxIndex;
}
