import { expect, it } from 'vitest';
import { getConfidenceLevel } from './confidence';

it.each([
  [49, 'low'],
  [50, 'medium'],
  [74, 'medium'],
  [75, 'high'],
])('labels a confidence of %d as %s', (confidence, expectedLevel) => {
  expect(getConfidenceLevel(confidence)).toBe(expectedLevel);
});
