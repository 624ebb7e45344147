import {
  type ChoiceFactKey,
  FACT_OPTIONS,
  type FactKey,
  factKeySchema,
  type Facts,
  priceQuestionKeySchema,
} from '@tagworth/contract';
import type { PricedItem } from '../../domain';

const FLAW_KEYS: FactKey[] = ['damage', 'flaws'];

export function isChoiceFact(key: FactKey): key is ChoiceFactKey {
  return key in FACT_OPTIONS;
}

export function isPriceFact(key: FactKey): boolean {
  return key === 'damage' || priceQuestionKeySchema.safeParse(key).success;
}

export function havePriceFactsChanged(previousFacts: Facts, facts: Facts): boolean {
  return factKeySchema.options.some(key => isPriceFact(key) && previousFacts[key] !== facts[key]);
}

/**
 * Returns the form's fields in order: the essential fact first and the flaws last. Includes every
 * fact that has a value, so that the seller can correct one that was detected in the photo.
 */
export function listFactKeys({ valuation, facts }: PricedItem): FactKey[] {
  const { essentialFactKey, factKeys, cautions } = valuation;
  const keys = new Set<FactKey>(essentialFactKey ? [essentialFactKey, ...factKeys] : factKeys);
  factKeySchema.options
    .filter(key => facts[key] ?? valuation.facts[key])
    .forEach(key => keys.add(key));
  if (cautions.includes('often_faked')) {
    // The field for proof of purchase.
    keys.add('included');
  }
  const otherKeys = [...keys].filter(key => !FLAW_KEYS.includes(key));
  return keys.has('damage') ? [...otherKeys, 'damage', 'flaws'] : [...otherKeys, 'flaws'];
}
