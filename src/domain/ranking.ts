import { rankingsSchema } from '@tagworth/contract';
import { z } from 'zod';

/** An item's last ranking, cached for offline use. */
export const savedRankingSchema = rankingsSchema.extend({
  /** Equal to `itemId`. */
  id: z.string(),
  itemId: z.string(),
});
