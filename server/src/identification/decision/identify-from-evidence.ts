import type { PhotoEvidence } from '../evidence/evidence-collector';
import type { Identification, IdentificationResult } from '../identification';
import { assessCondition } from './assess-condition';
import { predictProbability, rankCandidates } from './choice-model';
import { chooseName, rankBrands, rankModels } from './choose-names';
import { chooseType, describeTypeChoice, listTypeCandidates } from './choose-type';
import {
  type Coefficients,
  type DecisionWeights,
  type HeadScores,
  scoreHeads,
} from './coefficients';
import { collectFacts } from './collect-facts';
import { findRefusalCause } from './find-refusal-cause';
import {
  listCommonBrandAlternatives,
  listNameAlternatives,
  listTypeAlternatives,
  selectAlternatives,
} from './list-alternatives';

export function identifyFromEvidence(
  evidence: PhotoEvidence,
  { heads, weights }: Coefficients,
): IdentificationResult {
  const headScores = scoreHeads(heads, evidence.embedding);
  const cause = findRefusalCause(evidence, headScores, weights.noItem);
  return cause
    ? { status: 'not_identified', cause }
    : { status: 'identified', identification: describeItem(evidence, headScores, weights) };
}

/** Ranks the types, the brands given those, the types again given the brands, and then the models. */
function describeItem(
  evidence: PhotoEvidence,
  headScores: HeadScores,
  weights: DecisionWeights,
): Identification {
  const unbrandedTypes = rankCandidates(listTypeCandidates(evidence, headScores, []), weights.type);
  const brandRanking = rankBrands(evidence, unbrandedTypes, weights.brand);
  const types = rankCandidates(
    listTypeCandidates(evidence, headScores, brandRanking),
    weights.type,
  );

  const typeChoice = chooseType(types);
  const brands = chooseName(brandRanking);
  const brand = brands.accepted?.value ?? '';
  const models = chooseName(
    rankModels(evidence, { types, type: typeChoice.type, brand }, weights.model),
  );
  const model = models.accepted?.value;
  const type = model?.type ?? typeChoice.type;
  const typeProbability = predictProbability(
    describeTypeChoice(types, type),
    weights.typeCalibration,
  );
  const { condition, ...damageFacts } = assessCondition(evidence, type, weights.crack);

  const identity = {
    itemType: type.id,
    brand,
    model: model?.name ?? '',
    probabilities: {
      // A catalog model has one type, so the type is at least as probable as the model.
      itemType: Math.max(typeProbability, model?.type ? models.accepted!.probability : 0),
      brand: brands.accepted?.probability ?? 1,
      model: models.accepted?.probability ?? 1,
    },
  };
  return {
    ...identity,
    condition,
    sources: {
      itemType: model?.type ? 'printed' : 'appearance',
      brand: brand ? 'printed' : 'appearance',
      model: model ? 'printed' : 'appearance',
      condition: 'appearance',
    },
    alternatives: selectAlternatives(identity, [
      ...listTypeAlternatives({ types, type, brand }, model),
      ...listCommonBrandAlternatives({ types, type, brand }, identity.model, typeProbability),
      ...listNameAlternatives(identity, brands.rejected, models.rejected),
    ]),
    facts: { ...collectFacts(evidence, type, identity.model), ...damageFacts },
  };
}
