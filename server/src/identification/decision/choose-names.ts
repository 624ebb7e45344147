import type { PhotoEvidence } from '../evidence/evidence-collector';
import { type RankedCandidate, rankOptionalCandidates, type Weights } from './choice-model';
import { listBrandCandidates } from './brand-candidates';
import { type ItemContext, listModelCandidates, type ModelName } from './model-candidates';
import type { TypeRanking } from './choose-type';

// A wrong name misprices the item, so a less probable one is only offered as an alternative.
const MIN_BRAND_PROBABILITY = 0.6;
const MIN_MODEL_PROBABILITY = 0.55;

export interface NameChoice<Value> {
  accepted: RankedCandidate<Value> | undefined;
  /** The other candidates, most probable first. */
  rejected: RankedCandidate<Value>[];
}

export function chooseBrand(
  evidence: PhotoEvidence,
  types: TypeRanking,
  weights: Weights,
): NameChoice<string> {
  return acceptBest(
    rankOptionalCandidates(listBrandCandidates(evidence, types), weights),
    MIN_BRAND_PROBABILITY,
  );
}

export function chooseModel(
  evidence: PhotoEvidence,
  item: ItemContext,
  weights: Weights,
): NameChoice<ModelName> {
  return acceptBest(
    rankOptionalCandidates(listModelCandidates(evidence, item), weights),
    MIN_MODEL_PROBABILITY,
  );
}

function acceptBest<Value>(
  ranking: RankedCandidate<Value>[],
  minProbability: number,
): NameChoice<Value> {
  const accepted = ranking.find(candidate => candidate.probability >= minProbability);
  return { accepted, rejected: ranking.filter(candidate => candidate !== accepted) };
}
