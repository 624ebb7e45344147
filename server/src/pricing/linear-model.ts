import { sumBy } from 'es-toolkit';
import type { FeatureKey, FeatureMap } from './feature-map';

export interface Feature extends FeatureKey {
  value: number;
}

/** A log-scale quantity: a model-estimated `prior`, plus the features that correct it. */
export interface Effect {
  prior: number;
  features: Feature[];
}

/** Fitted weights by feature. A feature without a weight has no effect. */
export type Coefficients = FeatureMap<number>;

export function createFeature(family: string, scope: string, term: string, value = 1): Feature {
  return { family, scope, term, value };
}

export function evaluateEffect({ prior, features }: Effect, coefficients: Coefficients): number {
  return features.reduce(
    (sum, feature) => sum + feature.value * (coefficients.get(feature) ?? 0),
    prior,
  );
}

export interface WeightedValue {
  value: number;
  weight: number;
}

export function sumWeights(values: readonly Pick<WeightedValue, 'weight'>[]): number {
  return sumBy(values, ({ weight }) => weight);
}

export function getWeightedMean(values: readonly WeightedValue[]): number {
  return sumBy(values, ({ value, weight }) => value * weight) / sumWeights(values);
}
