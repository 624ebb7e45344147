import type { Facts } from '@tagworth/contract';
import type { CatalogType } from '../catalog/catalog-entries';

const MIN_VINTAGE_AGE_YEARS = 20;

/** The latest year that the text can mean: 1974 for "c. 1974", 1979 for "1970s" or "70s". */
function parseLatestYear(yearText: string): number | null {
  const years = [
    ...yearText.matchAll(/(?<!\d)(1[5-9]\d\d|20\d\d|[3-9]0(?='?s\b))('?s\b)?(?!\d)/g),
  ].map(
    ([, digits = '', decadeSuffix]) => Number(digits.padStart(4, '19')) + (decadeSuffix ? 9 : 0),
  );
  return years.length > 0 ? Math.max(...years) : null;
}

export function hasVintageYear(facts: Facts): boolean {
  const year = parseLatestYear(facts.year ?? '');
  return year !== null && new Date().getFullYear() - year >= MIN_VINTAGE_AGE_YEARS;
}

/** The seller's `year` decides; without one, the type's `vintage` flag does. */
export function isVintage(type: CatalogType, facts: Facts): boolean {
  const hasYear = parseLatestYear(facts.year ?? '') !== null;
  return hasYear ? hasVintageYear(facts) : type.flags.includes('vintage');
}
