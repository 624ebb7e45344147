import { computeSigmoid, computeSoftmax } from '../../common/math';

export type Features = Record<string, number | boolean>;
/** Fitted weights by feature name. A feature without a weight has no effect. */
export type Weights = Record<string, number>;

export interface Candidate<Value> {
  value: Value;
  features: Features;
}

export interface RankedCandidate<Value> {
  value: Value;
  probability: number;
}

export function scoreFeatures(features: Features, weights: Weights): number {
  let score = 0;
  for (const name in features) {
    score += Number(features[name]) * (weights[name] ?? 0);
  }
  return score;
}

export function predictProbability(features: Features, weights: Weights): number {
  return computeSigmoid(scoreFeatures(features, weights));
}

/** A conditional logit over `candidates`, most probable first. The probabilities sum to 1. */
export function rankCandidates<Value>(
  candidates: Candidate<Value>[],
  weights: Weights,
): RankedCandidate<Value>[] {
  const probabilities = computeSoftmax(
    candidates.map(({ features }) => scoreFeatures(features, weights)),
  );
  return candidates
    .map(({ value }, index) => ({ value, probability: probabilities[index]! }))
    .sort(compareProbabilities);
}

/** Like `rankCandidates`, but "none of these" competes too, with a score of 0. */
export function rankOptionalCandidates<Value>(
  candidates: Candidate<Value>[],
  weights: Weights,
): RankedCandidate<Value>[] {
  return rankCandidates<Value | null>(
    [...candidates, { value: null, features: {} }],
    weights,
  ).filter((candidate): candidate is RankedCandidate<Value> => candidate.value !== null);
}

export function compareProbabilities(
  left: { probability: number },
  right: { probability: number },
): number {
  return right.probability - left.probability;
}
