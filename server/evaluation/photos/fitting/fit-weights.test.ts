import { describe, expect, it } from 'vitest';
import { addEmptyOption, fitWeights } from './fit-weights';

const CHOICES = [true, true, true, false].map(isCorrect =>
  addEmptyOption([{ features: { bias: 1 }, isCorrect }]),
);

describe('fitWeights', () => {
  it('approaches the observed log odds with many examples', () => {
    expect(fitWeights(Array(200).fill(CHOICES).flat(), { bias: [0, 1] }).bias).toBeCloseTo(
      Math.log(3),
      1,
    );
  });

  it('leaves a feature without examples at its prior', () => {
    expect(fitWeights(CHOICES, { bias: [0, 1], unseen: [2, 1] }).unseen).toBe(2);
  });
});
