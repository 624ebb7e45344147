import type { Category } from '@tagworth/contract';
import type { CatalogBrand, CatalogEntries, CatalogModel, CatalogType } from './catalog-entries';
import { createNameKey } from './normalize-text';

/** Exact look-ups over the catalog. Names match regardless of case, accents and punctuation. */
export class Catalog {
  readonly types: readonly CatalogType[];
  readonly brands: readonly CatalogBrand[];
  readonly models: readonly CatalogModel[];

  private readonly typesById: Map<string, CatalogType>;
  private readonly brandsByKey = new Map<string, CatalogBrand>();
  private readonly modelsByBrand = new Map<CatalogBrand, CatalogModel[]>();
  private readonly modelsByKey = new Map<string, CatalogModel>();

  constructor({ types, brands, models }: CatalogEntries) {
    this.types = types;
    this.brands = brands;
    this.models = models;
    this.typesById = new Map(types.map(type => [type.id, type]));

    for (const brand of brands) {
      this.modelsByBrand.set(brand, []);
      for (const name of [brand.name, ...brand.aliases]) {
        this.brandsByKey.set(createNameKey(name), brand);
      }
    }
    for (const model of models) {
      this.modelsByBrand.get(model.brand)?.push(model);
      for (const name of [model.name, ...model.aliases]) {
        this.modelsByKey.set(createModelKey(model.type, model.brand, name), model);
      }
    }
  }

  findType(typeId: string): CatalogType | undefined {
    return this.typesById.get(typeId);
  }

  getType(typeId: string): CatalogType {
    const type = this.findType(typeId);
    if (!type) {
      throw new Error(`Catalog has no type with ID "${typeId}"`);
    }
    return type;
  }

  /** Devices keep type IDs for years, so one that the catalog lacks resolves to its category's generic type. */
  resolveType(typeId: string | undefined, category: Category): CatalogType {
    return this.findType(typeId ?? '') ?? this.getType(`other_${category}`);
  }

  findBrand(name: string): CatalogBrand | undefined {
    return this.brandsByKey.get(createNameKey(name));
  }

  findModel(type: CatalogType, brand: CatalogBrand, name: string): CatalogModel | undefined {
    return this.modelsByKey.get(createModelKey(type, brand, name));
  }

  getBrandModels(brand: CatalogBrand): readonly CatalogModel[] {
    return this.modelsByBrand.get(brand) ?? [];
  }
}

function createModelKey(type: CatalogType, brand: CatalogBrand, modelName: string): string {
  return `${type.id}/${brand.name}/${createNameKey(modelName)}`;
}
