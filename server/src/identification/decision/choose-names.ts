import type { PhotoEvidence } from '../evidence/evidence-collector';
import {
  compareProbabilities,
  predictProbability,
  type RankedCandidate,
  rankOptionalCandidates,
  type Weights,
} from './choice-model';
import { listBrandCandidates } from './brand-candidates';
import { type ItemContext, listModelCandidates, type ModelName } from './model-candidates';
import type { TypeRanking } from './choose-type';

/** A wrong name misprices the item, so a less probable one is only offered as an alternative. */
const MIN_NAME_PROBABILITY = 0.5;

export interface NameChoice<Value> {
  accepted: RankedCandidate<Value> | undefined;
  /** The other candidates, most probable first. */
  rejected: RankedCandidate<Value>[];
}

export function rankBrands(
  evidence: PhotoEvidence,
  types: TypeRanking,
  weights: Weights,
): RankedCandidate<string>[] {
  return rankOptionalCandidates(listBrandCandidates(evidence, types), weights);
}

/** Unlike brands, models do not compete: a product's name and its model number can both be right. */
export function rankModels(
  evidence: PhotoEvidence,
  item: ItemContext,
  weights: Weights,
): RankedCandidate<ModelName>[] {
  return listModelCandidates(evidence, item)
    .map(({ value, features }) => ({ value, probability: predictProbability(features, weights) }))
    .sort(compareProbabilities);
}

export function chooseName<Value>(ranking: RankedCandidate<Value>[]): NameChoice<Value> {
  const accepted = ranking.find(candidate => candidate.probability >= MIN_NAME_PROBABILITY);
  return { accepted, rejected: ranking.filter(candidate => candidate !== accepted) };
}
