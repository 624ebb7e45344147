import { sumBy } from 'es-toolkit';
import type { Features, Weights } from '../../../src/identification/decision/choice-model';
import { computeDotProduct, computeSoftmax } from '../../../src/common/math';
import { addScaledVector, invertMatrix } from './invert-matrix';

const MAX_ITERATION_COUNT = 40;
const CONVERGED_STEP = 0.02;
/** Caps each Newton step, in prior deviations, so that it cannot overshoot far from the optimum. */
const MAX_STEP = 0.7;
const NEGLIGIBLE_PROBABILITY = 1e-3;

/** For each feature, the weight expected before seeing any photo, and its standard deviation. */
export type WeightPriors = Record<string, [mean: number, deviation: number]>;

/** The options of one decision. Several can be correct. */
export type Choice = { features: Features; isCorrect: boolean }[];
type DenseChoice = { vector: number[]; isCorrect: boolean }[];

/** Adds the "none of these" option, which is correct when no other is. */
export function addEmptyOption(choice: Choice): Choice {
  return [...choice, { features: {}, isCorrect: !choice.some(option => option.isCorrect) }];
}

/** Finds the most probable weights of a conditional logit under Gaussian priors, by Newton's method. */
export function fitWeights(choices: Choice[], priors: WeightPriors): Weights {
  const names = Object.keys(priors);
  const means = names.map(name => priors[name]![0]);
  const deviations = names.map(name => priors[name]![1]);
  const denseChoices = choices.map(choice =>
    choice.map(({ features, isCorrect }) => ({
      vector: names.map(name => Number(features[name] ?? 0)),
      isCorrect,
    })),
  );

  const weights = Float64Array.from(means);
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const gradient = weights.map(
      (weight, index) => (means[index]! - weight) / deviations[index]! ** 2,
    );
    const hessian = deviations.map((deviation, row) =>
      weights.map((_, column) => (row === column ? deviation ** -2 : 0)),
    );
    denseChoices.forEach(choice => addDerivatives(choice, weights, gradient, hessian));

    const step = invertMatrix(hessian).map(row => computeDotProduct(row, gradient));
    const stepSize = Math.max(
      ...step.map((change, index) => Math.abs(change) / deviations[index]!),
    );
    addScaledVector(weights, step, Math.min(1, MAX_STEP / stepSize));
    if (stepSize < CONVERGED_STEP) {
      break;
    }
  }
  return Object.fromEntries(names.map((name, index) => [name, weights[index]!]));
}

function addDerivatives(
  choice: DenseChoice,
  weights: Float64Array,
  gradient: Float64Array,
  hessian: Float64Array[],
): void {
  const probabilities = computeSoftmax(
    choice.map(({ vector }) => computeDotProduct(vector, weights)),
  );
  const options = choice.map(({ vector, isCorrect }, index) => ({
    vector,
    isCorrect,
    probability: probabilities[index]!,
  }));
  const correctOptions = options.filter(option => option.isCorrect);
  const correctProbability = sumBy(correctOptions, option => option.probability);

  const meanVector = new Float64Array(weights.length);
  options.forEach(({ vector, probability }) => addScaledVector(meanVector, vector, probability));
  correctOptions.forEach(({ vector, probability }) =>
    addScaledVector(gradient, vector, probability / correctProbability),
  );
  addScaledVector(gradient, meanVector, -1);

  for (const { vector, probability } of options) {
    if (probability > NEGLIGIBLE_PROBABILITY) {
      const centered = vector.map((value, index) => value - meanVector[index]!);
      hessian.forEach((row, index) =>
        addScaledVector(row, centered, probability * centered[index]!),
      );
    }
  }
}
