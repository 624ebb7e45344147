import type { ConfidenceLimiter } from '@tagworth/contract';
import type { SavedValuation } from './item';

export const IDENTITY_FIELDS = ['itemType', 'brand', 'model'] as const;
export type IdentityField = (typeof IDENTITY_FIELDS)[number];

const LABEL_LIMITERS: ConfidenceLimiter[] = [
  'brand_unknown',
  'brand_uncertain',
  'model_unknown',
  'model_uncertain',
];

/** True once the seller has typed or confirmed the type, the brand and the model. */
export function isIdentityConfirmed({ sources }: SavedValuation): boolean {
  return IDENTITY_FIELDS.every(field => sources[field] === 'seller');
}

/** True when the brand or the model is in doubt and the scan has a close-up left. */
export function isCloseUpUseful(valuation: SavedValuation): boolean {
  const { brand, model, closeUpsLeft, confidenceLimiters } = valuation;
  const hasUnreviewedGap = (!brand || !model) && !isIdentityConfirmed(valuation);
  const limitsConfidence = confidenceLimiters.some(limiter => LABEL_LIMITERS.includes(limiter));
  return closeUpsLeft > 0 && (hasUnreviewedGap || limitsConfidence);
}

export function isTypeUncertain({ confidenceLimiters }: SavedValuation): boolean {
  return confidenceLimiters.includes('type_uncertain');
}
