import type { PhotoEvidence } from '../evidence/evidence-collector';
import type { Identification, IdentificationResult } from '../identification';
import { assessCondition } from './assess-condition';
import { predictProbability, rankCandidates } from './choice-model';
import { chooseBrand, chooseModel } from './choose-names';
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

/** Decides the type, then the brand given the type, then the model given both. */
function describeItem(
  evidence: PhotoEvidence,
  headScores: HeadScores,
  weights: DecisionWeights,
): Identification {
  const types = rankCandidates(listTypeCandidates(evidence, headScores), weights.type);
  const typeChoice = chooseType(types);
  const brands = chooseBrand(evidence, types, weights.brand);
  const brand = brands.accepted?.value ?? '';
  const models = chooseModel(evidence, { types, type: typeChoice.type, brand }, weights.model);
  const model = models.accepted?.value;
  const type = model?.type ?? typeChoice.type;
  const { condition, ...damageFacts } = assessCondition(evidence, type, headScores, weights.damage);

  const identity = {
    itemType: type.id,
    brand,
    model: model?.name ?? '',
    probabilities: {
      itemType: predictProbability(describeTypeChoice(types, typeChoice), weights.typeCalibration),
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
    alternatives: selectAlternatives([
      ...listTypeAlternatives({ types, type, brand }, models),
      ...listNameAlternatives(identity, brands.rejected, models.rejected),
    ]),
    facts: { ...collectFacts(evidence, type, identity.model), ...damageFacts },
  };
}
