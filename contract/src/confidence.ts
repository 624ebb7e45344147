import { z } from 'zod';
import type { Level } from './enums';

export const HIGH_CONFIDENCE_THRESHOLD = 75;
export const MEDIUM_CONFIDENCE_THRESHOLD = 50;
/** Below this score the app asks for a retake or an edit. */
export const RETAKE_CONFIDENCE_THRESHOLD = 30;

export const confidenceSchema = z.int().min(0).max(100);

/** A cause that lowers the confidence score. */
export const confidenceLimiterSchema = z.enum([
  'type_uncertain',
  'brand_unknown',
  'brand_uncertain',
  'model_unknown',
  'model_uncertain',
  'no_recent_records',
  'few_records',
  'wide_price_spread',
  'hidden_value',
  'unanswered_questions',
]);
export type ConfidenceLimiter = z.infer<typeof confidenceLimiterSchema>;

export function getConfidenceLevel(confidence: number): Level {
  if (confidence >= HIGH_CONFIDENCE_THRESHOLD) {
    return 'high';
  }
  return confidence >= MEDIUM_CONFIDENCE_THRESHOLD ? 'medium' : 'low';
}
