import { expect, it } from 'vitest';
import { createFeature } from '../../pricing/linear-model';
import { RidgeRegression } from './ridge-regression';

const OPTIONS = { penalties: { word: 0.01 }, minRowCount: 5, huberThreshold: 0.2, sweepCount: 200 };

function createSamples(count: number, words: string[], target: number) {
  return Array.from({ length: count }, () => ({ words, target }));
}

function fitWords(samples, isIncluded?) {
  const regression = new RidgeRegression(
    samples,
    ({ words, target }) => ({
      target,
      weight: 1,
      features: words.map(word => createFeature('word', 'all', word)),
    }),
    OPTIONS,
  );
  return Object.fromEntries(
    regression.fitCoefficients(isIncluded).map(([{ term }, value]) => [term, value]),
  );
}

it('separates the effects of features that occur together', () => {
  const samples = [
    ...createSamples(20, ['wool'], 0.3),
    ...createSamples(20, ['wool', 'signed'], 1),
  ];
  expect(fitWords(samples)).toEqual({ wool: expect.closeTo(0.3), signed: expect.closeTo(0.7) });
});

it('limits the pull of an outlier', () => {
  const samples = [...createSamples(50, ['wool'], 0.3), ...createSamples(1, ['wool'], 100)];
  expect(fitWords(samples).wool).toBeCloseTo(0.3, 1);
});

it('ignores held-out samples', () => {
  const samples = [...createSamples(10, ['wool'], 0.3), ...createSamples(30, ['wool'], 2)];
  expect(fitWords(samples, sample => sample.target < 1).wool).toBeCloseTo(0.3);
});

it('fits no coefficient for a feature in fewer than minRowCount rows', () => {
  expect(fitWords(createSamples(4, ['rare'], 1))).toEqual({});
});
