import type { CatalogBrand, CatalogType } from '../../catalog/catalog-entries';
import { tokenizeText } from '../../catalog/normalize-text';
import { groupBy } from '../../market/group-by';
import type { PhotoEvidence } from '../evidence/evidence-collector';
import { findCompanyName, isRatingPlate } from '../evidence/label-fields';
import type { PrintedName } from '../evidence/printed-names';
import { convertToTitleCase, ORDINARY_WORDS } from '../evidence/vocabulary';
import { findMaxBy } from '../math';
import type { TextLine } from '../observation/photo-observation';
import type { Candidate, Features } from './choice-model';
import { hasTitle, type TypeRanking } from './choose-type';
import { describeMatch, measureTypeFit } from './describe-match';

/** A line with a catalog name of this reliability is not proposed as an unknown brand too. */
const KNOWN_NAME_RELIABILITY = 0.5;

/** Lists the names that may be the item's brand. Each value is a brand's name as it is shown. */
export function listBrandCandidates(
  evidence: PhotoEvidence,
  types: TypeRanking,
): Candidate<string>[] {
  const impliedBrands = evidence.models
    .filter(model => model.value.flags.includes('implies_brand'))
    .map(model => ({ ...model, value: model.value.brand }));
  const namesByBrand = groupBy([...evidence.brands, ...impliedBrands], name => name.value);
  const catalogCandidates = [...namesByBrand].map(([brand, names]) => ({
    value: brand.name,
    features: describeCatalogBrand(
      findMaxBy(names, name => name.reliability)!,
      evidence,
      types,
    ),
  }));
  return [...catalogCandidates, ...listUnknownBrands(evidence, types)];
}

function describeCatalogBrand(
  name: PrintedName<CatalogBrand>,
  evidence: PhotoEvidence,
  types: TypeRanking,
): Features {
  const { positionsByType } = name.value;
  const isMadeByBrand = (type: CatalogType) => positionsByType.has(type.id);
  const categories = new Set(
    evidence.types
      .map(({ type }) => type)
      .filter(isMadeByBrand)
      .map(type => type.category),
  );
  const models = evidence.models.filter(model => model.value.brand === name.value);
  return {
    ...describeMatch(name, evidence.lines),
    typeFit: measureTypeFit(types, isMadeByBrand),
    categoryFit: measureTypeFit(types, type => categories.has(type.category)),
    popularity: Math.max(...[...positionsByType.values()].map(position => position.popularity)) - 3,
    printedModel: Math.max(0, ...models.map(model => model.reliability)),
  };
}

/** A brand that the catalog lacks is taken only from a company's name or a rating plate's heading. */
function listUnknownBrands(evidence: PhotoEvidence, types: TypeRanking): Candidate<string>[] {
  if (hasTitle(types[0]!.value.type)) {
    return [];
  }
  const knownNames = [...evidence.brands, ...evidence.models].filter(
    name => name.reliability >= KNOWN_NAME_RELIABILITY,
  );
  const tallestLine = findMaxBy(
    evidence.lines.filter(line => /\p{L}{3}/u.test(line.text)),
    line => line.box.height,
  );
  const plateHeading = isRatingPlate(evidence.lines) ? tallestLine : undefined;

  const candidates = evidence.lines.flatMap(line => {
    const companyName = findCompanyName(line.text);
    const name = companyName ?? (line === plateHeading ? line.text : '');
    const isKnown = knownNames.some(
      known => known.line === line || tokenizeText(name).join('').includes(known.key),
    );
    if (!isPlausibleBrand(name, line) || isKnown) {
      return [];
    }
    return [
      {
        value: convertToTitleCase(name),
        features: { [companyName ? 'isCompanyName' : 'isPlateHeading']: true },
      },
    ];
  });
  return candidates.slice(0, 1);
}

function isPlausibleBrand(name: string, line: TextLine): boolean {
  const [firstWord = ''] = tokenizeText(name);
  return (
    line.confidence >= 0.9 &&
    /^[A-Za-z][A-Za-z& -]{2,24}$/.test(name) &&
    !ORDINARY_WORDS.has(firstWord)
  );
}
