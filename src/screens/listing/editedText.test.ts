import type { Marketplace } from '@tagworth/contract';
import { isFieldOverLimit, parseTags } from './editedText';

test.each<[string, Marketplace, string[]]>([
  ['air max, nike,', 'etsy', ['air max', 'nike']],
  ['#nike #sneakers', 'facebook', ['nike', 'sneakers']],
  ['#nike  sneakers,#air-max', 'depop', ['nike', 'sneakers', 'airmax']],
  ['＃腕時計、カシオ', 'mercari', ['腕時計', 'カシオ']],
  ['nike, nike, 🔥', 'poshmark', ['nike']],
  [' , ', 'etsy', []],
])('parses the tags "%s" for %s', (text, marketplace, expectedTags) => {
  expect(parseTags(text, marketplace)).toEqual(expectedTags);
});

test('counts inline hashtags toward the description limit', () => {
  const text = { title: 'Jacket', description: 'x'.repeat(1990), tags: ['outerwear'] };
  expect(isFieldOverLimit(text, 'vinted', 'description')).toBe(true);
});

test('treats a 21-character tag as over the limit', () => {
  const text = { title: 'Jacket', description: 'A jacket.', tags: ['x'.repeat(21)] };
  expect(isFieldOverLimit(text, 'etsy', 'tags')).toBe(true);
});
