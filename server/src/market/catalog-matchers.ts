import type { Catalog } from '../catalog/catalog';
import { ItemResolver } from '../pricing/item-resolver';
import { RecordMatcher } from './record-matcher';
import { CatalogMentionFinder } from './titles/catalog-mentions';
import { TitleMatcher } from './titles/title-matcher';

export interface CatalogMatchers {
  catalog: Catalog;
  titleMatcher: TitleMatcher;
  itemResolver: ItemResolver;
  recordMatcher: RecordMatcher;
}

/** Builds the matchers over one shared index of the catalog's names. */
export function createCatalogMatchers(catalog: Catalog): CatalogMatchers {
  const mentionFinder = new CatalogMentionFinder(catalog);
  const titleMatcher = new TitleMatcher(catalog, mentionFinder);
  const itemResolver = new ItemResolver(catalog, mentionFinder);
  const recordMatcher = new RecordMatcher(titleMatcher, itemResolver);
  return { catalog, titleMatcher, itemResolver, recordMatcher };
}
