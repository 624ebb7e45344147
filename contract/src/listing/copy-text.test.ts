import { describe, expect, test } from 'vitest';
import { formatDescriptionField, formatWholeListing } from './copy-text';

const LISTING = { title: 'Casio A168', description: 'Good condition.', tags: ['casio', 'watch'] };

describe('formatWholeListing', () => {
  test.each([
    ['ebay', 'Casio A168\n\nGood condition.'],
    ['etsy', 'Casio A168\n\nGood condition.\n\ncasio, watch'],
    ['depop', 'Casio A168\n\nGood condition.\n\n#casio #watch'],
  ])('formats a listing for %s', (marketplace, expected) => {
    expect(formatWholeListing(LISTING, marketplace)).toBe(expected);
  });
});

describe('formatDescriptionField', () => {
  test.each([
    ['mercari', 'Good condition.'],
    ['vinted', 'Good condition.\n\n#casio #watch'],
    ['depop', 'Casio A168\n\nGood condition.\n\n#casio #watch'],
  ])('formats the field for %s', (marketplace, expected) => {
    expect(formatDescriptionField(LISTING, marketplace)).toBe(expected);
  });
});
