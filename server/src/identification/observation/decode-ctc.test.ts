import { describe, expect, it } from 'vitest';
import { decodeCtc } from './decode-ctc';

const ALPHABET = ['', 'a', 'b', ' '];
const BLANK = [1, 0, 0, 0];
const LETTER_A = [0, 1, 0, 0];
const LETTER_B = [0, 0, 1, 0];

function decodeSteps(...steps) {
  return decodeCtc(Float32Array.from(steps.flat()), ALPHABET);
}

describe('decodeCtc', () => {
  it('collapses a symbol that spans several steps', () => {
    expect(decodeSteps(LETTER_A, LETTER_A, LETTER_B).text).toBe('ab');
  });

  it('keeps a double letter that a blank separates', () => {
    expect(decodeSteps(LETTER_A, BLANK, LETTER_A).text).toBe('aa');
  });

  it('restores a space that lost to the blank', () => {
    expect(decodeSteps(LETTER_A, [0.9, 0, 0, 0.1], LETTER_B).text).toBe('a b');
  });

  it('averages the probabilities of the characters', () => {
    expect(decodeSteps(LETTER_A, [0.4, 0, 0.6, 0]).confidence).toBeCloseTo(0.8);
  });

  it('has zero confidence without characters', () => {
    expect(decodeSteps(BLANK)).toEqual({ text: '', confidence: 0 });
  });
});
