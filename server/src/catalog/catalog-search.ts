import { Injectable } from '@nestjs/common';
import type { CatalogQuery, CatalogSuggestions, Language } from '@tagworth/contract';
import { Catalog } from './catalog';
import type { CatalogBrand, CatalogModel, CatalogType } from './catalog-entries';
import { createNameKey } from './normalize-text';
import { SuggestionIndex } from './suggestion-index';

// Outweighs match quality and popularity together, so the item's own type sorts first.
const SAME_TYPE_BOOST = 100;

/** Suggestions for the edit form. */
@Injectable()
export class CatalogSearch {
  private readonly typeIndexes = new Map<Language, SuggestionIndex<CatalogType>>();
  private readonly brandIndex: SuggestionIndex<CatalogBrand>;
  private readonly modelIndex: SuggestionIndex<CatalogModel>;

  constructor(private readonly catalog: Catalog) {
    this.brandIndex = new SuggestionIndex(catalog.brands, brand => [brand.name, ...brand.aliases]);
    this.modelIndex = new SuggestionIndex(catalog.models, model => [
      model.name,
      `${model.brand.name} ${model.name}`,
      ...model.aliases,
    ]);
  }

  findSuggestions({
    q,
    language,
    itemType = '',
    brand: brandName,
  }: CatalogQuery): CatalogSuggestions {
    const queryKey = createNameKey(q);
    const selectedBrand = this.catalog.findBrand(brandName ?? '');

    const types = this.getTypeIndex(language).findEntries(queryKey, type => type.popularity);
    const brands = this.brandIndex.findEntries(queryKey, brand => scoreBrand(brand, itemType));
    const models = this.modelIndex.findEntries(
      queryKey,
      model =>
        (model.type.id === itemType ? SAME_TYPE_BOOST : 0) + scoreBrand(model.brand, model.type.id),
      model => !brandName || model.brand === selectedBrand,
    );
    return {
      types: types.map(describeType),
      brands: brands.map(brand => brand.name),
      models: models.map(model => ({
        ...describeType(model.type),
        brand: model.brand.name,
        model: model.name,
      })),
    };
  }

  /** Built on first use, which keeps eleven unused languages out of start-up. */
  private getTypeIndex(language: Language): SuggestionIndex<CatalogType> {
    const typeIndex =
      this.typeIndexes.get(language) ??
      new SuggestionIndex(this.catalog.types, type => [
        type.names[language],
        type.names.en,
        ...type.synonyms,
        ...type.aliases,
      ]);
    this.typeIndexes.set(language, typeIndex);
    return typeIndex;
  }
}

function scoreBrand(brand: CatalogBrand, itemType: string): number {
  const position = brand.positionsByType.get(itemType);
  const [firstPosition] = brand.positionsByType.values();
  return position ? SAME_TYPE_BOOST + position.popularity : (firstPosition?.popularity ?? 0);
}

function describeType(type: CatalogType): CatalogSuggestions['types'][number] {
  return { category: type.category, itemType: type.id, typeNames: type.names };
}
