import { type Condition, CONDITIONS } from '@tagworth/contract';
import { clamp } from 'es-toolkit';
import { getCatalogLevel } from './catalog-prior';
import type { ResolvedItem } from './item-resolver';
import { type Coefficients, createFeature, type Effect, evaluateEffect } from './linear-model';
import { getCatalogFacts, type PriceFacts } from './price-facts';

// Model-estimated price factors. The fitted coefficients correct them where records allow.
const CONDITION_FACTORS = { new: 1.45, like_new: 1.15, good: 1, fair: 0.72, poor: 0.42 };
const FAULT_FACTORS = { partly: 0.6, no: 0.35 };
const CARRIER_LOCK_FACTORS = { unlocked: 1, locked: 0.82 };
const BATTERY_FACTORS = { included: 1, not_included: 0.7 };
const METAL_FACTORS = { base_metal: 1, plated: 1.15, silver: 2.1, gold: 13, platinum: 24 };
const FACTOR_PER_STORAGE_DOUBLING = 1.08;

const MAX_STORAGE_DOUBLINGS = 4;
/** The least that each grade's log price differs from that of the next grade toward `good`. */
const MIN_CONDITION_STEPS = { new: 0.05, like_new: 0.03, good: 0, fair: 0.08, poor: 0.15 };
/** Wear and a fault are largely the same loss, so only this share of the smaller one is added. */
const SMALLER_DEFECT_SHARE = 0.3;

export function getConditionEffect(item: ResolvedItem, condition: Condition): Effect {
  const { category, group } = item.type;
  const prior = Math.log(CONDITION_FACTORS[condition]);
  const groupFeature = createFeature('groupCondition', group, condition);
  switch (condition) {
    case 'good':
      return { prior, features: [] };
    case 'poor':
      // Few groups have records in poor condition, and a broken phone says nothing about a sofa.
      return { prior, features: [groupFeature] };
    default:
      return {
        prior,
        features: [
          groupFeature,
          createFeature('categoryCondition', category, condition),
          createFeature('condition', 'all', condition),
          createFeature('condition', getCatalogLevel(item), condition),
        ],
      };
  }
}

/** The effect of the facts that differ from those that the catalog's price presumes. */
export function getFactEffect(item: ResolvedItem, knownFacts: Partial<PriceFacts>): Effect {
  const catalogFacts = getCatalogFacts(item);
  const { storageGb, carrierLock, battery, metal } = { ...catalogFacts, ...knownFacts };
  const { group } = item.type;
  const storageDoublings = clamp(
    Math.log2(storageGb / catalogFacts.storageGb),
    -MAX_STORAGE_DOUBLINGS,
    MAX_STORAGE_DOUBLINGS,
  );
  // Plated pieces are often titled "18k gold", so the records understate solid gold.
  const isMetalFitted = metal !== catalogFacts.metal && metal !== 'gold';
  return {
    prior: Math.log(
      FACTOR_PER_STORAGE_DOUBLING ** storageDoublings *
        CARRIER_LOCK_FACTORS[carrierLock] *
        BATTERY_FACTORS[battery] *
        (METAL_FACTORS[metal] / METAL_FACTORS[catalogFacts.metal]),
    ),
    features: [
      createFeature('fact', group, 'storage', storageDoublings),
      createFeature('fact', group, 'locked', Number(carrierLock === 'locked')),
      createFeature('fact', group, `${metal}/${catalogFacts.metal}`, Number(isMetalFitted)),
    ].filter(feature => feature.value !== 0),
  };
}

/** Fitted effects, adjusted outward from `good` so that a worse grade is always worth less. */
function evaluateCondition(
  item: ResolvedItem,
  condition: Condition,
  coefficients: Coefficients,
): number {
  const gradeIndex = CONDITIONS.indexOf(condition);
  const stepToGood = Math.sign(CONDITIONS.indexOf('good') - gradeIndex);
  if (stepToGood === 0) {
    return 0;
  }
  const innerGrade = CONDITIONS[gradeIndex + stepToGood] ?? 'good';
  const bound =
    evaluateCondition(item, innerGrade, coefficients) + stepToGood * MIN_CONDITION_STEPS[condition];
  const fittedEffect = evaluateEffect(getConditionEffect(item, condition), coefficients);
  return stepToGood > 0 ? Math.max(fittedEffect, bound) : Math.min(fittedEffect, bound);
}

/** Log price of a unit in this state, relative to a working one in good condition. */
export function evaluateState(
  item: ResolvedItem,
  condition: Condition,
  working: PriceFacts['working'] | undefined,
  coefficients: Coefficients,
): number {
  const conditionEffect = evaluateCondition(item, condition, coefficients);
  if (!working || working === 'yes') {
    return conditionEffect;
  }
  const effects = [conditionEffect, Math.log(FAULT_FACTORS[working])];
  return Math.min(...effects) + SMALLER_DEFECT_SHARE * Math.max(...effects);
}
