import type { CatalogBrand, CatalogType } from '../../catalog/catalog-entries';
import type { PhotoEvidence, TypeEvidence } from '../evidence/evidence-collector';
import { clamp, findMaxBy, sumBy } from '../math';
import type { Candidate, Features, RankedCandidate } from './choice-model';
import type { HeadScores } from './coefficients';

export type TypeRanking = RankedCandidate<TypeEvidence>[];

/** What a general name is worth to a seller, relative to the item's own finer name. */
const GENERAL_NAME_UTILITY = 0.4;
/** Only these leading types and their ancestors can be chosen; the rest have no probability to speak of. */
const SHORTLIST_LENGTH = 40;

export function listHeadNames({
  type,
  lineage,
}: TypeEvidence): [category: string, group: string, family: string] {
  return [`category:${type.category}`, `group:${type.group}`, `family:${lineage.at(-1)!.id}`];
}

export function hasTitle(type: CatalogType): boolean {
  return type.flags.includes('titled') || type.group === 'trading_card';
}

export function listTypeCandidates(
  evidence: PhotoEvidence,
  headScores: HeadScores,
): Candidate<TypeEvidence>[] {
  const wordyLineCount = evidence.lines.filter(line => /\p{L}{4}/u.test(line.text)).length;
  return evidence.types.map(typeEvidence => {
    const { type, likelihood, meanLogit, printedName, typicalWords } = typeEvidence;
    const [categoryHead, groupHead, familyHead] = listHeadNames(typeEvidence);
    const features = {
      likelihood,
      meanLogit,
      printedName,
      typicalWords,
      popularity: type.popularity,
      isAccessory: type.flags.includes('accessory'),
      categoryHead: headScores[categoryHead] ?? 0,
      groupHead: headScores[groupHead] ?? 0,
      familyHead: headScores[familyHead] ?? 0,
      brandSupport: measureBrandSupport(evidence, type),
      modelSupport: measureModelSupport(evidence, type),
      hasIsbn: type.group === 'book' && evidence.isbn !== undefined,
      lacksTitleText: hasTitle(type) ? 1 / (1 + wordyLineCount) : 0,
    };
    return { value: typeEvidence, features };
  });
}

/**
 * Picks the name with the highest expected utility. A general type collects part of the
 * probability of its finer types, so it wins where those tie.
 */
export function chooseType(ranking: TypeRanking): TypeEvidence {
  const utilities = new Map<CatalogType, number>();
  for (const { value, probability } of ranking.slice(0, SHORTLIST_LENGTH)) {
    for (const [depth, type] of value.lineage.entries()) {
      utilities.set(type, (utilities.get(type) ?? 0) + probability * GENERAL_NAME_UTILITY ** depth);
    }
  }
  return findMaxBy(ranking, ({ value }) => utilities.get(value.type) ?? 0)!.value;
}

/** The probability that the item is of `type` or of one of its finer types. */
export function sumTypeProbability(ranking: TypeRanking, type: CatalogType): number {
  return sumBy(ranking, ({ value, probability }) =>
    value.lineage.includes(type) ? probability : 0,
  );
}

/** The features from which the probability that `choice` is correct is calibrated. */
export function describeTypeChoice(ranking: TypeRanking, choice: TypeEvidence): Features {
  const computeLogOdds = (type: CatalogType) => {
    const probability = clamp(sumTypeProbability(ranking, type), 0.005, 0.995);
    return Math.log(probability / (1 - probability));
  };
  return {
    bias: 1,
    typeLogOdds: computeLogOdds(choice.type),
    familyLogOdds: computeLogOdds(choice.lineage.at(-1)!),
  };
}

/** From 0 to 1: a printed brand makes this type. A specialist says more than a maker of everything. */
function measureBrandSupport({ brands }: PhotoEvidence, type: CatalogType): number {
  return Math.max(
    0,
    ...brands.map(brand => brand.reliability * getSpecialization(brand.value, type)),
  );
}

function getSpecialization({ positionsByType }: CatalogBrand, type: CatalogType): number {
  const popularity = positionsByType.get(type.id)?.popularity;
  return popularity ? 0.75 + 0.05 * popularity - 0.08 * Math.log(positionsByType.size) : 0;
}

/** From 0 to 1: a model of this type is printed, with its brand or under a name that implies it. */
function measureModelSupport({ brands, models }: PhotoEvidence, type: CatalogType): number {
  const supports = models
    .filter(model => model.value.type === type)
    .map(({ value: model, reliability }) => {
      const brandReliability = brands.find(brand => brand.value === model.brand)?.reliability ?? 0;
      return model.flags.includes('implies_brand')
        ? reliability
        : Math.sqrt(reliability) * brandReliability;
    });
  return Math.max(0, ...supports);
}
