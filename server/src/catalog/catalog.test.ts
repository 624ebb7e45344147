import { CATEGORIES } from '@tagworth/contract';
import { describe, expect, it } from 'vitest';
import { Catalog } from './catalog';
import { CatalogSearch } from './catalog-search';
import { findCatalogConflicts } from './find-catalog-conflicts';
import { readCatalog } from './read-catalog';

const entries = readCatalog();
const catalog = new Catalog(entries);

describe('bundled catalog', () => {
  it('has no conflicts', () => {
    expect(findCatalogConflicts(entries)).toEqual([]);
  });

  it('reports an alias that another brand already uses', () => {
    const conflictingBrand = { ...entries.brands[0], name: 'Example', aliases: ['CASIO'] };
    expect(
      findCatalogConflicts({ ...entries, brands: [...entries.brands, conflictingBrand] }),
    ).toEqual(['brand name "CASIO" is used by both "Casio" and "Example"']);
  });

  it.each(CATEGORIES)('resolves an unknown type to the generic type of %s', category => {
    expect(catalog.resolveType('removed_type', category).category).toBe(category);
  });

  it('finds a model regardless of case and punctuation', () => {
    expect(
      catalog.findModel(catalog.getType('wristwatch'), catalog.findBrand('CASIO'), 'f 91w').name,
    ).toBe('F-91W');
  });
});

describe('suggestions', () => {
  const catalogSearch = new CatalogSearch(catalog);
  const findSuggestions = query => catalogSearch.findSuggestions({ language: 'en', ...query });

  it.each([
    ['en', 'couch', 'sofa'],
    ['de', 'Armbandu', 'wristwatch'],
    ['ja', '腕時計', 'wristwatch'],
  ])('finds a type in %s from "%s"', (language, q, expectedType) => {
    expect(findSuggestions({ q, language }).types[0].itemType).toBe(expectedType);
  });

  it("ranks the item type's brands first", () => {
    expect(findSuggestions({ q: 'ca', itemType: 'wristwatch' }).brands[0]).toBe('Casio');
  });

  it('restricts models to the given brand', () => {
    const { models } = findSuggestions({ q: 'air', brand: 'nike' });
    expect(new Set(models.map(model => model.brand))).toEqual(new Set(['Nike']));
  });
});
