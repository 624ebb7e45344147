import type { Category, Language, TypeNames } from '@tagworth/contract';
import type { ModelRow, TypeNoun, TypeRow } from './catalog-rows';

/** Prices are model-estimated USD for one unbranded unit in good condition. */
export interface CatalogType extends TypeRow {
  category: Category;
  names: TypeNames;
  /** The names with the gender and number that listing text must agree with. */
  nouns: Record<Language, TypeNoun>;
}

/** A brand's position within one item type. Factors multiply the type's prices. */
export interface BrandPosition {
  newFactor: number;
  usedFactor: number;
  popularity: number;
  isOftenFaked: boolean;
}

export interface CatalogBrand {
  name: string;
  aliases: string[];
  /** The name is also an ordinary word ("Gap"), so a text match needs corroboration. */
  isCommonWord: boolean;
  positionsByType: Map<string, BrandPosition>;
}

export interface CatalogModel extends Omit<ModelRow, 'brand' | 'type'> {
  brand: CatalogBrand;
  type: CatalogType;
}

export interface CatalogEntries {
  types: CatalogType[];
  brands: CatalogBrand[];
  models: CatalogModel[];
}
