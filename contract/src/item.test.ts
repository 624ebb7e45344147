import { expect, it } from 'vitest';
import { getItemName } from './item';

it.each([
  ['Casio', 'A168', 'Casio A168'],
  ['Casio', 'Casio A168', 'Casio A168'],
  ['Casio', 'Casiotron', 'Casio Casiotron'],
  ['Casio', '', 'Casio · Armbanduhr'],
  ['', 'A168', 'A168'],
  ['', '', 'Armbanduhr'],
])('names brand "%s" and model "%s" as "%s"', (brand, model, expectedName) => {
  expect(getItemName({ brand, model, typeNames: { de: 'Armbanduhr' } }, 'de')).toBe(expectedName);
});
