import { sum, sumBy } from 'es-toolkit';

export type Vector = ArrayLike<number>;

export function computeSigmoid(logOdds: number): number {
  return 1 / (1 + Math.exp(-logOdds));
}

export function computeSoftmax(logits: Vector, temperature = 1): number[] {
  const values = Array.from(logits);
  const maxLogit = Math.max(...values);
  return normalizeWeights(values.map(logit => Math.exp((logit - maxLogit) / temperature)));
}

/** Scales non-negative weights so that they sum to 1. */
export function normalizeWeights(weights: number[]): number[] {
  const total = sum(weights);
  return weights.map(weight => weight / total);
}

export function computeDotProduct(left: Vector, right: Vector): number {
  let product = 0;
  for (let index = 0; index < left.length; index++) {
    product += left[index]! * right[index]!;
  }
  return product;
}

export function computeMeanVector(vectors: readonly Vector[]): number[] {
  return Array.from(
    { length: vectors[0]?.length ?? 0 },
    (_, index) => sumBy(vectors, vector => vector[index]!) / vectors.length,
  );
}
