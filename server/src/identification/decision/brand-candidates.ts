import type { CatalogBrand, CatalogModel, CatalogType } from '../../catalog/catalog-entries';
import { createNameKey, tokenizeText } from '../../catalog/normalize-text';
import { groupBy } from '../../market/group-by';
import type { PhotoEvidence } from '../evidence/evidence-collector';
import { findCompanyName, isCareLabel, isRatingPlate } from '../evidence/label-fields';
import type { PrintedName } from '../evidence/printed-names';
import { convertToTitleCase, ORDINARY_WORDS } from '../evidence/vocabulary';
import { findMaxBy, sumBy } from '../math';
import type { TextLine } from '../observation/photo-observation';
import type { Candidate, Features } from './choice-model';
import { hasTitle, type TypeRanking } from './choose-type';
import { describeMatch, measureTypeFit } from './describe-match';

/** A line with a catalog name of this reliability is not proposed as an unknown brand too. */
const KNOWN_NAME_RELIABILITY = 0.5;
const AVERAGE_POPULARITY = 3;
const SURE_TITLE_PROBABILITY = 0.9;
/** An unknown name cannot be spell-checked, so it must be read clearly. */
const MIN_UNKNOWN_NAME_CONFIDENCE = 0.9;
/** On these goods a lone word is the maker's logo. On a T-shirt or a poster it is decoration. */
const LOGO_CATEGORIES = ['electronics', 'tools_appliances', 'watches_jewelry', 'music_instruments'];

/** Lists the names that may be the item's brand. Each value is a brand's name as it is shown. */
export function listBrandCandidates(
  evidence: PhotoEvidence,
  types: TypeRanking,
): Candidate<string>[] {
  const modelsByBrand = groupBy(evidence.models, model => model.value.brand);
  const brands = new Set([...evidence.brands.map(name => name.value), ...modelsByBrand.keys()]);
  // A title's words are no brands: "Quantum Theory" is not made by Theory.
  const isTitleWord = (brand: CatalogBrand) =>
    sumBy(types, ({ value, probability }) =>
      hasTitle(value.type) && !brand.positionsByType.has(value.type.id) ? probability : 0,
    ) >= SURE_TITLE_PROBABILITY;
  const catalogCandidates = [...brands]
    .filter(brand => !isTitleWord(brand))
    .map(brand => {
      const brandName = evidence.brands.find(name => name.value === brand);
      const modelName = findMaxBy(modelsByBrand.get(brand) ?? [], name => name.reliability);
      const features = brandName
        ? {
            ...describeMatch(brandName, evidence.lines),
            ...describeBrandFit(brand, types),
            printedModel: modelName?.reliability ?? 0,
          }
        : {
            ...describeMatch(modelName!, evidence.lines),
            ...describeImplyingModel(modelName!, types),
          };
      return { value: brand.name, features };
    });
  return [...catalogCandidates, ...listUnknownBrands(evidence, types[0]!.value.type)];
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

/** A brand that the catalog lacks is taken only from a company's name, or from the largest word. */
function listUnknownBrands(
  { brands, models, lines }: PhotoEvidence,
  type: CatalogType,
): Candidate<string>[] {
  const knownNames = [...brands, ...models].filter(
    name => name.errorCount === 0 && name.reliability >= KNOWN_NAME_RELIABILITY,
  );
  const isUnknownName = (name: string) =>
    !ORDINARY_WORDS.has(tokenizeText(name)[0] ?? '') &&
    !knownNames.some(known => createNameKey(name).includes(known.key));
  const clearLines = lines.filter(
    line =>
      line.confidence >= MIN_UNKNOWN_NAME_CONFIDENCE &&
      !knownNames.some(known => known.line === line),
  );

  const companyName = clearLines
    .flatMap(line => findCompanyName(line.text) ?? [])
    .find(isUnknownName);
  if (companyName && !hasTitle(type)) {
    return [{ value: convertToTitleCase(companyName), features: { isCompanyName: true } }];
  }
  const isLabel = isRatingPlate(lines) || isCareLabel(lines);
  const logo = findLogo(lines);
  const mayCarryLogo = isLabel || LOGO_CATEGORIES.includes(type.category);
  if (!logo || !mayCarryLogo || !clearLines.includes(logo) || !isUnknownName(logo.text)) {
    return [];
  }
  const features = {
    isLogo: true,
    lineCount: Math.log(lines.length),
    isLabelHeading: isLabel,
    logoConfidence: logo.confidence - 0.95,
    saliency: logo.saliency - 0.5,
  };
  return [{ value: convertToTitleCase(logo.text), features }];
}

/** The largest text on the item, if it is a single word. */
function findLogo(lines: TextLine[]): TextLine | undefined {
  const largestLine = findMaxBy(
    lines.filter(line => /[a-z]{3}/i.test(line.text)),
    line => line.box.height,
  );
  return largestLine && /^[a-z]{4,20}$/i.test(largestLine.text) ? largestLine : undefined;
}
