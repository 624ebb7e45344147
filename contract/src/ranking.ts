import { z } from 'zod';
import { languageSchema, levelSchema, marketplaceSchema } from './enums';
import { itemSchema } from './item';
import { sellerProfileSchema } from './profile';

export const rankingRequestSchema = z.object({
  item: itemSchema,
  profile: sellerProfileSchema,
  language: languageSchema.default('en'),
  /** ISO 3166-1 alpha-2 code of the device's region. */
  region: z
    .string()
    .regex(/^[A-Za-z]{2}$/)
    .toUpperCase()
    .optional(),
});
export type RankingRequest = z.infer<typeof rankingRequestSchema>;

export const marketplaceRankSchema = z.object({
  marketplace: marketplaceSchema,
  fitScore: z.int().min(0).max(100),
  demand: levelSchema,
  tips: z.array(z.string()).min(1).max(3),
});
export type MarketplaceRank = z.infer<typeof marketplaceRankSchema>;

/** Best fit first. */
export const rankingsSchema = z.object({ rankings: z.array(marketplaceRankSchema) });
export type Rankings = z.infer<typeof rankingsSchema>;
