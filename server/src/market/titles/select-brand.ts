import type { Category } from '@tagworth/contract';
import type { Catalog } from '../../catalog/catalog';
import type { CatalogBrand, CatalogType } from '../../catalog/catalog-entries';
import { findBestScoring, type Mention } from './phrase-index';

export function listBrandTypes(catalog: Catalog, brand: CatalogBrand): CatalogType[] {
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
    mentions.find(
      ({ value: brand, start }) =>
        !brand.isCommonWord &&
        !type.flags.includes('titled') &&
        (start === 0 ||
          listBrandTypes(catalog, brand).some(other => other.category === type.category)),
    )
  );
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
  return findBestScoring(
    candidates,
    type => type.popularity + Math.sqrt(models.filter(model => model.type === type).length),
  );
}
