import { expect, it } from 'vitest';
import { getPriceProbability } from '../../pricing/confidence';
import { createFeature, evaluateEffect } from '../../pricing/linear-model';
import { calibrateConfidence } from './calibrate-confidence';

const SAMPLE_COUNT = 2_000;

/** Errors spread evenly from zero to `maxLogError`, in a scrambled order. */
function createErrors(level: string, maxLogError: number) {
  const spreadEffect = { prior: -1, features: [createFeature('spread', level, 'all')] };
  return Array.from({ length: SAMPLE_COUNT }, (_, index) => ({
    absoluteLogError: (maxLogError * ((index * 619) % SAMPLE_COUNT)) / SAMPLE_COUNT,
    spreadEffect,
    weight: 1,
  }));
}

const modelErrors = createErrors('model', 0.8);
const typeErrors = createErrors('type', 2);
const coefficients = calibrateConfidence([...modelErrors, ...typeErrors]);

it('fits each spread to the median error', () => {
  expect(Math.exp(evaluateEffect(modelErrors[0].spreadEffect, coefficients))).toBeCloseTo(0.4, 1);
  expect(Math.exp(evaluateEffect(typeErrors[0].spreadEffect, coefficients))).toBeCloseTo(1, 1);
});

it('fits each probability to the share of errors within a factor of two', () => {
  expect(getPriceProbability(modelErrors[0], coefficients)).toBeCloseTo(Math.LN2 / 0.8, 1);
  expect(getPriceProbability(typeErrors[0], coefficients)).toBeCloseTo(Math.LN2 / 2, 1);
});
