import { type Condition, CONDITIONS } from '@tagworth/contract';
import { getCatalogLevel, getCatalogLogPrice } from './catalog-prior';
import type { ItemDescription } from './item-description';
import type { ResolvedItem } from './item-resolver';
import {
  clampValue,
  type Coefficients,
  createFeature,
  type Effect,
  evaluateEffect,
} from './linear-model';
import { getCatalogFacts, type PriceFacts } from './price-facts';

// Model-estimated price factors. The fitted coefficients correct them where records allow.
const CONDITION_FACTORS = { new: 1.45, like_new: 1.15, good: 1, fair: 0.72, poor: 0.42 };
const WORKING_FACTORS = { yes: 1, partly: 0.6, no: 0.33 };
const CARRIER_LOCK_FACTORS = { unlocked: 1, locked: 0.82 };
const BATTERY_FACTORS = { included: 1, not_included: 0.7 };
const METAL_FACTORS = { base_metal: 1, plated: 1.15, silver: 2.1, gold: 13, platinum: 24 };
const FACTOR_PER_STORAGE_DOUBLING = 1.08;

const MAX_STORAGE_DOUBLINGS = 4;
const MIN_CONDITION_STEP = 0.03;
const MAX_WORD_EFFECT = Math.log(10);
/** Wear and a fault are largely the same loss, so only this share of the smaller one is added. */
const SMALLER_DEFECT_SHARE = 0.3;

export function getConditionEffect(item: ResolvedItem, condition: Condition): Effect {
  const { category, group } = item.type;
  const features = [
    createFeature('condition', 'all', condition),
    createFeature('categoryCondition', category, condition),
    createFeature('groupCondition', group, condition),
    createFeature('condition', getCatalogLevel(item), condition),
    createFeature('condition', 'logPrice', condition, (getCatalogLogPrice(item) - 4) / 2),
  ];
  return {
    prior: Math.log(CONDITION_FACTORS[condition]),
    features: condition === 'good' ? [] : features,
  };
}

/** The effect of the facts that differ from those that the catalog's price presumes. */
export function getFactEffect(item: ResolvedItem, knownFacts: Partial<PriceFacts>): Effect {
  const catalogFacts = getCatalogFacts(item);
  const { storageGb, carrierLock, battery, metal } = { ...catalogFacts, ...knownFacts };
  const { group } = item.type;
  const storageDoublings = clampValue(
    Math.log2(storageGb / catalogFacts.storageGb),
    -MAX_STORAGE_DOUBLINGS,
    MAX_STORAGE_DOUBLINGS,
  );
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
      createFeature(
        'fact',
        group,
        `${metal}/${catalogFacts.metal}`,
        Number(metal !== catalogFacts.metal),
      ),
    ].filter(feature => feature.value !== 0),
  };
}

export function getWordEffect(item: ResolvedItem, { words, packSize }: ItemDescription): Effect {
  const { category, group, id: typeId } = item.type;
  // A model's name already implies most of what words could add.
  const scale = item.model && !item.model.flags.includes('product_line') ? TUNE.modelWordScale : 1;
  const value = scale * (6 / Math.max(words.length, TUNE.minWords)) ** TUNE.wordExponent;
  const features = words.flatMap(word => [
    createFeature('word', 'all', word, value),
    createFeature('categoryWord', category, word, value),
    createFeature('groupWord', group, word, value),
    createFeature('typeWord', typeId, word, value),
  ]);
  const detail = (scale * Math.min(words.length, 8)) / 8;
  features.push(
    createFeature('detail', 'all', 'all', detail),
    createFeature('detail', category, 'all', detail),
    createFeature('detail', category, group, detail),
  );
  if (packSize > 1) {
    features.push(
      createFeature('pack', 'all', 'logSize', Math.log(packSize)),
      createFeature('pack', group, 'logSize', Math.log(packSize)),
    );
  }
  return { prior: 0, features };
}
export const TUNE = { modelWordScale: 0.6, minWords: 4, wordExponent: 0.3 };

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
  const bound = evaluateCondition(item, innerGrade, coefficients) + stepToGood * MIN_CONDITION_STEP;
  const fittedEffect = evaluateEffect(getConditionEffect(item, condition), coefficients);
  return stepToGood > 0 ? Math.max(fittedEffect, bound) : Math.min(fittedEffect, bound);
}

export function evaluateWords(
  item: ResolvedItem,
  description: ItemDescription,
  coefficients: Coefficients,
): number {
  const fittedEffect = evaluateEffect(getWordEffect(item, description), coefficients);
  return clampValue(fittedEffect, -MAX_WORD_EFFECT, MAX_WORD_EFFECT);
}

/** Log price of this unit relative to one in good condition with the catalog's facts. */
export function evaluateConditionAndFacts(
  item: ResolvedItem,
  condition: Condition,
  facts: Partial<PriceFacts>,
  coefficients: Coefficients,
): number {
  const conditionEffect = evaluateCondition(item, condition, coefficients);
  const faultEffect = Math.log(WORKING_FACTORS[facts.working ?? 'yes']);
  const defectEffect =
    faultEffect === 0
      ? conditionEffect
      : Math.min(conditionEffect, faultEffect) +
        SMALLER_DEFECT_SHARE * Math.max(conditionEffect, faultEffect);
  return defectEffect + evaluateEffect(getFactEffect(item, facts), coefficients);
}
