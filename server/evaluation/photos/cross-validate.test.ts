import { describe, expect, it } from 'vitest';
import { splitIntoFolds } from './cross-validate';

describe('splitIntoFolds', () => {
  it('keeps the items of one key in one fold', () => {
    const folds = splitIntoFolds(['a1', 'b1', 'a2', 'c1', 'b2'], item => item[0]);
    expect(folds.filter(fold => fold.length > 0)).toEqual([['a1', 'a2'], ['b1', 'b2'], ['c1']]);
  });
});
