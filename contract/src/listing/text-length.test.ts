import { describe, expect, test } from 'vitest';
import { countListingLength, truncateAtSentence, truncateAtWord } from './text-length';

describe('countListingLength', () => {
  test.each([
    ['a line break as two', 'a\nb', 4],
    ['a decomposed accent as one', 'e\u0301', 1],
    ['an emoji as its UTF-16 units', '😀', 2],
  ])('counts %s', (_, text, expected) => {
    expect(countListingLength(text)).toBe(expected);
  });
});

describe('truncateAtWord', () => {
  test('keeps a word that ends exactly at the limit', () => {
    expect(truncateAtWord('Nike Air Max', 8)).toBe('Nike Air');
  });

  test('removes a trailing separator', () => {
    expect(truncateAtWord('Nike Air Max - sneakers', 16)).toBe('Nike Air Max');
  });

  test('truncates text without spaces', () => {
    expect(truncateAtWord('ナイキのスニーカー', 4)).toBe('ナイキの');
  });

  test.each(['😀', '🇩🇪', '👍🏽', '👩‍👩‍👧'])('never splits %s', emoji => {
    expect(truncateAtWord(emoji.repeat(2), emoji.length * 2 - 1)).toBe(emoji);
  });
});

describe('truncateAtSentence', () => {
  test('ends at the last whole sentence', () => {
    expect(truncateAtSentence('Worn twice only. Size 9.5 in the US.', 24)).toBe('Worn twice only.');
  });
});
