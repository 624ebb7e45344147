import { clamp, maxBy, sumBy } from 'es-toolkit';
import { logit } from 'simple-statistics';
import type { CatalogType } from '../../catalog/catalog-entries';
import { FACT_PROFILES, type TypeGroup } from '../../catalog/type-groups';
import type { PhotoEvidence, TypeEvidence } from '../evidence/evidence-collector';
import { isRatingPlate } from '../evidence/label-fields';
import { findPlatform } from '../evidence/printed-facts';
import type { Candidate, Features, RankedCandidate } from './choice-model';
import type { HeadScores } from './coefficients';
import { measureBrandSupports, measureModelSupports } from './name-support';

export type TypeRanking = RankedCandidate<TypeEvidence>[];

/** The share of a finer type's probability that counts toward its parent. */
const GENERAL_NAME_UTILITY = 0.12;
/** Only these leading types and their ancestors can be chosen; the rest are negligible. */
const SHORTLIST_LENGTH = 40;
/** A photo of a rating plate or a box shows little of the item's shape. */
const LABEL_APPEARANCE_WEIGHT = 0.5;
const GAMING_GROUPS: TypeGroup[] = ['console', 'video_game', 'gaming_accessory'];

export function hasTitle(type: CatalogType): boolean {
  return type.flags.includes('titled') || type.group === 'trading_card';
}

function isPowered(type: CatalogType): boolean {
  return FACT_PROFILES[type.group].factKeys.some(key => key === 'working');
}

/** `brands` is empty on the first pass, whose ranking decides which printed brands are plausible. */
export function listTypeCandidates(
  evidence: PhotoEvidence,
  headScores: HeadScores,
  brands: RankedCandidate<string>[],
): Candidate<TypeEvidence>[] {
  const wordyLineCount = evidence.lines.filter(line => /\p{L}{4}/u.test(line.text)).length;
  const hasPlatformName = findPlatform(evidence.lines) !== undefined;
  const isPlate = isRatingPlate(evidence.lines);
  const appearanceWeight = evidence.isLabelView ? LABEL_APPEARANCE_WEIGHT : 1;
  const brandSupports = measureBrandSupports(evidence, brands);
  const modelSupports = measureModelSupports(evidence, brands);
  return evidence.types.map(typeEvidence => {
    const { type, headNames, likelihood, meanLogit, printedName, typicalWords } = typeEvidence;
    const features = {
      likelihood: appearanceWeight * likelihood,
      meanLogit: appearanceWeight * meanLogit,
      categoryHead: appearanceWeight * (headScores[headNames.category] ?? 0),
      groupHead: appearanceWeight * (headScores[headNames.group] ?? 0),
      familyHead: appearanceWeight * (headScores[headNames.family] ?? 0),
      popularity: type.popularity,
      isAccessory: type.flags.includes('accessory'),
      printedName,
      typicalWords,
      brandSupport: brandSupports.get(type.id) ?? 0,
      modelSupport: modelSupports.get(type.id) ?? 0,
      hasIsbn: type.group === 'book' && evidence.isbn !== undefined,
      hasPlatformName: hasPlatformName && GAMING_GROUPS.includes(type.group),
      hasRatingPlate: isPlate && isPowered(type),
      isBookWithLabel: evidence.isLabelView && type.group === 'book',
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
  return maxBy(ranking, ({ value }) => utilities.get(value.type) ?? 0)!.value;
}

export function findTypeEvidence(ranking: TypeRanking, type: CatalogType): TypeEvidence {
  return ranking.find(({ value }) => value.type === type)!.value;
}

/** The probability that the item is of `type` or of one of its finer types. */
export function sumTypeProbability(ranking: TypeRanking, type: CatalogType): number {
  return sumBy(ranking, ({ value, probability }) =>
    value.lineage.includes(type) ? probability : 0,
  );
}

/** The features from which the probability that `choice` is correct is calibrated. */
export function describeTypeChoice(ranking: TypeRanking, choice: CatalogType): Features {
  const computeLogOdds = (type: CatalogType) => {
    const probability = clamp(sumTypeProbability(ranking, type), 0.001, 0.999);
    return logit(probability);
  };
  const { lineage } = findTypeEvidence(ranking, choice);
  return {
    bias: 1,
    typeLogOdds: computeLogOdds(choice),
    familyLogOdds: computeLogOdds(lineage.at(-1)!),
  };
}
