import { maxBy, sumBy } from 'es-toolkit';
import type { CatalogBrand, CatalogModel, CatalogType } from '../../catalog/catalog-entries';
import type { PhotoEvidence } from '../evidence/evidence-collector';
import type { PrintedName } from '../evidence/printed-names';
import type { Candidate, Features } from './choice-model';
import { hasTitle, type TypeRanking } from './choose-type';
import { describeMatch, measureTypeFit } from './describe-match';
import { listUnknownBrands } from './unknown-brands';

const AVERAGE_POPULARITY = 3;
const MIN_TITLE_PROBABILITY = 0.9;

/** Lists the names that may be the item's brand. Each value is a brand's name as it is shown. */
export function listBrandCandidates(
  evidence: PhotoEvidence,
  types: TypeRanking,
): Candidate<string>[] {
  const brands = new Set([
    ...evidence.brands.map(name => name.value),
    ...evidence.models.map(name => name.value.brand),
  ]);
  const catalogCandidates = [...brands]
    .filter(brand => !isTitleWord(brand, types))
    .map(brand => ({ value: brand.name, features: describeBrand(brand, evidence, types) }));
  return [...catalogCandidates, ...listUnknownBrands(evidence, types[0]!.value.type)];
}

/** True on a titled item that the brand does not make: "Quantum Theory" is not made by Theory. */
function isTitleWord(brand: CatalogBrand, types: TypeRanking): boolean {
  const titledTypes = types.filter(
    ({ value }) => hasTitle(value.type) && !brand.positionsByType.has(value.type.id),
  );
  return sumBy(titledTypes, type => type.probability) >= MIN_TITLE_PROBABILITY;
}

function describeBrand(brand: CatalogBrand, evidence: PhotoEvidence, types: TypeRanking): Features {
  const brandName = evidence.brands.find(name => name.value === brand);
  const modelNames = evidence.models.filter(name => name.value.brand === brand);
  const modelName = maxBy(modelNames, name => name.reliability);
  if (!brandName) {
    return {
      ...describeMatch(modelName!, evidence.lines),
      ...describeImplyingModel(modelName!, types),
    };
  }
  return {
    ...describeMatch(brandName, evidence.lines),
    ...describeBrandFit(brand, types),
    printedModel: modelName?.reliability ?? 0,
  };
}

/** From -2 to 2, and 0 for a type that the brand does not make. */
function getRelativePopularity(brand: CatalogBrand, type: CatalogType): number {
  const position = brand.positionsByType.get(type.id);
  return position ? position.popularity - AVERAGE_POPULARITY : 0;
}

function describeBrandFit(brand: CatalogBrand, types: TypeRanking): Features {
  const { positionsByType } = brand;
  const madeTypes = types
    .map(({ value }) => value.type)
    .filter(type => positionsByType.has(type.id));
  const categories = new Set(madeTypes.map(type => type.category));
  return {
    typeFit: measureTypeFit(types, type => positionsByType.has(type.id)),
    categoryFit: measureTypeFit(types, type => categories.has(type.category)),
    popularity: sumBy(
      types,
      ({ value, probability }) => probability * getRelativePopularity(brand, value.type),
    ),
  };
}

/** Describes a brand that is not printed itself, but follows from a model's name: "Stratocaster". */
function describeImplyingModel(
  { value: model }: PrintedName<CatalogModel>,
  types: TypeRanking,
): Features {
  return {
    typeFit: measureTypeFit(types, type => type === model.type),
    categoryFit: measureTypeFit(types, type => type.group === model.type.group),
    popularity: getRelativePopularity(model.brand, model.type),
    isImplied: true,
    isWeaklyImplied: !model.flags.includes('implies_brand'),
  };
}
