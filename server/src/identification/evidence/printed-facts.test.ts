import { describe, expect, it } from 'vitest';
import { createLines } from '../observation-fixtures';
import { findIsbn, findPlatform, findSize } from './printed-facts';

describe('findIsbn', () => {
  it('reads a printed ISBN', () => {
    expect(findIsbn(null, createLines('ISBN 978-0-14-143951-8'))).toBe('9780141439518');
  });

  it('rejects a misread digit', () => {
    expect(findIsbn(null, createLines('ISBN 978-0-14-148951-8'))).toBeUndefined();
  });

  it('rejects a product barcode', () => {
    expect(findIsbn('4006381333931', [])).toBeUndefined();
  });
});

describe('findSize', () => {
  it.each([
    ['Size: XL', 'XL'],
    ['W32 L34', 'W32 L34'],
    ['US 9 EUR 42.5', 'EUR 42.5'],
    ['ONE SIZE SUITS ALL', undefined],
    ['EUR 29,99', undefined],
  ])('reads "%s"', (text, expectedSize) => {
    expect(findSize(createLines(text))).toBe(expectedSize);
  });
});

describe('findPlatform', () => {
  it('expands a banner to the name of the platform', () => {
    expect(findPlatform(createLines('PS4'))).toBe('PlayStation 4');
  });
});
