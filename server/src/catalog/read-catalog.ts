import { readFileSync } from 'node:fs';
import path from 'node:path';
import { CATEGORIES, type Category, LANGUAGES, type TypeNames } from '@tagworth/contract';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { DATA_DIRECTORY } from '../server-paths';
import type { CatalogBrand, CatalogEntries, CatalogModel, CatalogType } from './catalog-entries';
import {
  type BrandRow,
  brandRowSchema,
  modelRowSchema,
  typeNamesRowSchema,
  typeRowSchema,
} from './catalog-rows';
import { createNameKey } from './normalize-text';

const CATALOG_DIRECTORY = path.join(DATA_DIRECTORY, 'catalog');

/** Reads and links the catalog's CSV files. Throws on the first invalid row or unresolved reference. */
export function readCatalog(
  categories: readonly Category[] = CATEGORIES,
  catalogDirectory = CATALOG_DIRECTORY,
): CatalogEntries {
  const types: CatalogType[] = [];
  const models: CatalogModel[] = [];
  const brandsByKey = new Map<string, CatalogBrand>();

  for (const category of categories) {
    const directory = path.join(catalogDirectory, category);
    const categoryTypes = readTypes(directory, category);
    for (const row of readRows(directory, 'brands.csv', brandRowSchema)) {
      mergeBrandRow(brandsByKey, row, categoryTypes);
    }
    types.push(...categoryTypes);
    models.push(...readModels(directory, categoryTypes, brandsByKey));
  }
  return { types, brands: [...brandsByKey.values()], models };
}

function readRows<Row>(directory: string, fileName: string, rowSchema: z.ZodType<Row>): Row[] {
  const filePath = path.join(directory, fileName);
  const records: unknown[] = parse(readFileSync(filePath), {
    bom: true,
    columns: true,
    trim: true,
    skip_empty_lines: true,
  });
  return records.map(record => {
    const result = rowSchema.safeParse(record);
    if (!result.success) {
      throw new Error(
        `${filePath}: invalid row ${JSON.stringify(record)}\n${z.prettifyError(result.error)}`,
      );
    }
    return result.data;
  });
}

function readTypes(directory: string, category: Category): CatalogType[] {
  const nameRows = readRows(directory, 'type-names.csv', typeNamesRowSchema);
  const nounsById = new Map(nameRows.map(row => [row.id, row.nouns]));

  return readRows(directory, 'types.csv', typeRowSchema).map(row => {
    const nouns = nounsById.get(row.id);
    if (!nouns) {
      throw new Error(`${directory}: type "${row.id}" has no row in type-names.csv`);
    }
    const names = Object.fromEntries(
      LANGUAGES.map(language => [language, nouns[language].text]),
    ) as TypeNames;
    return { ...row, category, names, nouns };
  });
}

/** A brand can have several rows, in several categories. A later row overrides an earlier one's types. */
function mergeBrandRow(
  brandsByKey: Map<string, CatalogBrand>,
  row: BrandRow,
  categoryTypes: CatalogType[],
): void {
  const brandKey = createNameKey(row.name);
  const brand: CatalogBrand = brandsByKey.get(brandKey) ?? {
    name: row.name,
    aliases: [],
    isCommonWord: false,
    positionsByType: new Map(),
  };
  brandsByKey.set(brandKey, brand);
  brand.aliases = [...new Set([...brand.aliases, ...row.aliases])];
  brand.isCommonWord ||= row.flags.includes('common_word');

  const { newFactor, usedFactor, popularity } = row;
  const isOftenFaked = row.flags.includes('often_faked');
  for (const reference of row.types) {
    const referencedTypes = categoryTypes.filter(
      type => reference === type.id || reference === `@${type.group}`,
    );
    if (referencedTypes.length === 0) {
      throw new Error(
        `Brand "${row.name}" references "${reference}", which matches no type in its category`,
      );
    }
    for (const type of referencedTypes) {
      brand.positionsByType.set(type.id, { newFactor, usedFactor, popularity, isOftenFaked });
    }
  }
}

function readModels(
  directory: string,
  categoryTypes: CatalogType[],
  brandsByKey: Map<string, CatalogBrand>,
): CatalogModel[] {
  return readRows(directory, 'models.csv', modelRowSchema).map(row => {
    const type = categoryTypes.find(candidate => candidate.id === row.type);
    const brand = brandsByKey.get(createNameKey(row.brand));
    if (!type || !brand?.positionsByType.has(type.id)) {
      throw new Error(
        `${directory}: model "${row.name}" requires a brands.csv row for "${row.brand}" that lists type "${row.type}"`,
      );
    }
    return { ...row, brand, type };
  });
}
