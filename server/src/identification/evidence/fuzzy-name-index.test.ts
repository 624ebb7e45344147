import { describe, expect, it } from 'vitest';
import { tokenizeText } from '../../catalog/normalize-text';
import { FuzzyNameIndex } from './fuzzy-name-index';

const index = new FuzzyNameIndex(new Set(['light']));
['Nintendo', 'Olight', 'Sony', 'The North Face', 'AE-1200'].forEach(name =>
  index.addName(name, name),
);

function findMatches(text) {
  return index.findMatches(tokenizeText(text));
}

describe('FuzzyNameIndex', () => {
  it('finds a name whatever its spacing', () => {
    expect(findMatches('THENORTH FACE')).toMatchObject([
      { value: 'The North Face', errorCount: 0 },
    ]);
  });

  it('counts misread letters', () => {
    expect(findMatches('Nlntend0')).toMatchObject([{ value: 'Nintendo', errorCount: 2 }]);
  });

  it('finds a name that runs into the next word', () => {
    expect(findMatches('NINTENDOSWITCH')).toMatchObject([{ value: 'Nintendo', isEmbedded: true }]);
  });

  it('finds a model code with a letter suffix', () => {
    expect(findMatches('AE-1200WHD')).toMatchObject([{ value: 'AE-1200' }]);
  });

  it.each([
    ['an ordinary word', 'LIGHT'],
    ['a near miss of a four-letter name', 'SONV'],
    ['a model code with another digit', 'AE-1300'],
    ['a model code with an extra digit', 'AE-12000'],
  ])('does not correct %s', (_case, text) => {
    expect(findMatches(text)).toEqual([]);
  });
});
