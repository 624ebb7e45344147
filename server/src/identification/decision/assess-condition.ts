import type { Category, Condition, Facts } from '@tagworth/contract';
import type { CatalogType } from '../../catalog/catalog-entries';
import type { PhotoEvidence } from '../evidence/evidence-collector';
import { hasHangTagText } from '../evidence/printed-facts';
import { type Features, predictProbability, type Weights } from './choice-model';
import type { HeadScores } from './coefficients';

const DAMAGE_THRESHOLD = 0.5;
const HANG_TAG_CATEGORIES: Category[] = ['clothing', 'shoes', 'bags_accessories'];

export interface ConditionAssessment extends Pick<Facts, 'damage'> {
  condition: Condition;
}

export function describeWear(headScores: HeadScores): Features {
  return { bias: 1, damageHead: headScores.damage ?? 0 };
}

export function assessCondition(
  evidence: PhotoEvidence,
  type: CatalogType,
  headScores: HeadScores,
  weights: Weights,
): ConditionAssessment {
  if (predictProbability(describeWear(headScores), weights) >= DAMAGE_THRESHOLD) {
    return nameDamage(type);
  }
  const hasHangTag = HANG_TAG_CATEGORIES.includes(type.category) && hasHangTagText(evidence.lines);
  return { condition: hasHangTag ? 'new' : 'good' };
}

/** The head detects damage but not its kind, so the kind is the one typical of the type. */
function nameDamage(type: CatalogType): ConditionAssessment {
  if (type.group === 'phone' || type.group === 'tablet') {
    return { condition: 'poor', damage: 'cracked_screen' };
  }
  return { condition: 'fair', damage: type.category === 'shoes' ? 'scuffs' : 'wear' };
}
