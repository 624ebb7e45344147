import type { Category } from '@tagworth/contract';
import { maxBy } from 'es-toolkit';
import type { Catalog } from '../../catalog/catalog';
import type { CatalogBrand, CatalogType } from '../../catalog/catalog-entries';
import { type Mention } from './phrase-index';

function listBrandTypes(catalog: Catalog, brand: CatalogBrand): CatalogType[] {
  return [...brand.positionsByType.keys()].map(typeId => catalog.getType(typeId));
}

/** Picks the maker of an item of `type`: the first brand that is known for it. */
export function selectBrandMention(
  catalog: Catalog,
  mentions: readonly Mention<CatalogBrand>[],
  type: CatalogType,
): Mention<CatalogBrand> | undefined {
  const makers = mentions.filter(mention => mention.value.positionsByType.has(type.id));
  return (
    makers.find(mention => !mention.value.isCommonWord || mention.start === 0) ??
    makers[0] ??
    mentions.find(mention => isPlausibleMaker(catalog, mention, type))
  );
}

/** For a brand that the catalog does not list for `type`, as in "Orrefors bowl". */
function isPlausibleMaker(
  catalog: Catalog,
  { value: brand, start }: Mention<CatalogBrand>,
  type: CatalogType,
): boolean {
  if (type.flags.includes('titled')) {
    return false;
  }
  const isLeading = start <= 1;
  const isInCategory = listBrandTypes(catalog, brand).some(
    other => other.category === type.category,
  );
  return brand.isCommonWord ? isLeading && isInCategory : isLeading || isInCategory;
}

/** The type that a title most likely sells when it names only a brand: "Rolex 16610". */
export function inferBrandType(
  catalog: Catalog,
  brand: CatalogBrand,
  categoryHint: Category | null,
): CatalogType | undefined {
  const models = catalog.getBrandModels(brand);
  const candidates = listBrandTypes(catalog, brand).filter(
    type => categoryHint === null || type.category === categoryHint,
  );
  return maxBy(
    candidates,
    type =>
      type.popularity +
      (brand.positionsByType.get(type.id)?.popularity ?? 0) +
      Math.sqrt(models.filter(model => model.type === type).length),
  );
}
