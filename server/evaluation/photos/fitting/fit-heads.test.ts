import { describe, expect, it } from 'vitest';
import { scoreHeads } from '../../../src/identification/decision/coefficients';
import { fitHeads } from './fit-heads';

const EXAMPLES = [
  { group: 'a', embedding: [1, 0.1], positiveNames: ['shoe'] },
  { group: 'a', embedding: [0.9, 0.3], positiveNames: ['shoe'] },
  { group: 'b', embedding: [0.8, 0], positiveNames: ['shoe'] },
  { group: 'c', embedding: [0.1, 1], positiveNames: [] },
  { group: 'd', embedding: [0.2, 0.8], positiveNames: [] },
];

describe('fitHeads', () => {
  it('scores a new embedding near the positive examples high', () => {
    expect(scoreHeads(fitHeads(EXAMPLES, ['shoe']).heads, [1, 0]).shoe).toBeGreaterThan(0.8);
  });

  it('gives the held-out score of a fit without the group', () => {
    const { heads } = fitHeads(EXAMPLES.slice(2), ['shoe']);
    const expectedScore = scoreHeads(heads, EXAMPLES[1].embedding).shoe;
    expect(fitHeads(EXAMPLES, ['shoe']).scoreHeldOut(EXAMPLES[1]).shoe).toBeCloseTo(
      expectedScore,
      6,
    );
  });
});
