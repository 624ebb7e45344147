import type { Category, Condition, Facts } from '@tagworth/contract';
import type { CatalogType } from '../../catalog/catalog-entries';
import type { PhotoEvidence } from '../evidence/evidence-collector';
import { hasHangTagText } from '../evidence/printed-facts';
import { type Features, predictProbability, type Weights } from './choice-model';

const MIN_CRACK_PROBABILITY = 0.5;
/** Edges and reflections on intact devices reach about this activation. */
const INTACT_CRACK_ACTIVATION = 5;
const HANG_TAG_CATEGORIES: Category[] = ['clothing', 'shoes', 'bags_accessories'];

export interface ConditionAssessment extends Pick<Facts, 'damage'> {
  condition: Condition;
}

export function hasGlassScreen(type: CatalogType): boolean {
  return type.group === 'phone' || type.group === 'tablet';
}

export function describeCracks({ crackActivation }: PhotoEvidence): Features {
  return { bias: 1, crackActivation: Math.max(crackActivation - INTACT_CRACK_ACTIVATION, 0) };
}

/** Assumes `good` unless the photo shows cracked glass or a hang tag. Wear is not detected. */
export function assessCondition(
  evidence: PhotoEvidence,
  type: CatalogType,
  weights: Weights,
): ConditionAssessment {
  if (
    hasGlassScreen(type) &&
    predictProbability(describeCracks(evidence), weights) >= MIN_CRACK_PROBABILITY
  ) {
    return { condition: 'poor', damage: 'cracked_screen' };
  }
  const hasHangTag = HANG_TAG_CATEGORIES.includes(type.category) && hasHangTagText(evidence.lines);
  return { condition: hasHangTag ? 'new' : 'good' };
}
