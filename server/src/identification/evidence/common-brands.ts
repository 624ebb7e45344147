import { groupBy } from '../../common/grouping';
import type { CatalogModel, CatalogType } from '../../catalog/catalog-entries';

/** Stands for the models that the catalog lacks, so that a type with few has no dominant brand. */
const UNLISTED_MODEL_COUNT = 40;
const MIN_SHARE = 0.08;

export interface BrandShare {
  name: string;
  share: number;
}

/** Estimates each type's leading brands by their share of its models, which are those that people resell. */
export function findCommonBrands(models: readonly CatalogModel[]): Map<CatalogType, BrandShare[]> {
  const listShares = (typeModels: CatalogModel[]) =>
    [...groupBy(typeModels, model => model.brand.name)]
      .map(([name, brandModels]) => ({
        name,
        share: brandModels.length / (typeModels.length + UNLISTED_MODEL_COUNT),
      }))
      .filter(({ share }) => share >= MIN_SHARE);
  return new Map(
    [...groupBy(models, model => model.type)].map(([type, typeModels]) => [
      type,
      listShares(typeModels),
    ]),
  );
}
