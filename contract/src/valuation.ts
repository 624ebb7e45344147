import { z } from 'zod';
import { confidenceLimiterSchema, confidenceSchema } from './confidence';
import { exchangeRatesSchema } from './currencies';
import { categorySchema, conditionSchema, languageSchema } from './enums';
import { factKeySchema, factsSchema, priceQuestionSchema } from './facts';
import { pricesSchema } from './prices';
import { brandSchema, modelSchema } from './text';

export const MAX_PHOTO_BYTES = 20 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 64_000_000;
/** Long edge, in pixels, of a photo as uploaded and stored. Label text stays legible at this size. */
export const PHOTO_LONG_EDGE = 1600;
export const MAX_CLOSE_UPS_PER_SCAN = 2;
export const MAX_QUANTITY = 999;

export const itemTypeSchema = z.string().regex(/^[a-z0-9_]{1,80}$/);
export const quantitySchema = z.int().min(1).max(MAX_QUANTITY);
export const typeNamesSchema = z.record(languageSchema, z.string());
export type TypeNames = z.infer<typeof typeNamesSchema>;

/** `brand` and `model` are empty when unknown. */
export const identitySchema = z.object({
  category: categorySchema,
  itemType: itemTypeSchema,
  typeNames: typeNamesSchema,
  brand: brandSchema,
  model: modelSchema,
});
export type Identity = z.infer<typeof identitySchema>;

/** `appearance`: inferred from the image. `printed`: read from the item. `seller`: typed or confirmed. */
export const fieldSourceSchema = z.enum(['appearance', 'printed', 'seller']);

export const DETAIL_FIELDS = ['itemType', 'brand', 'model', 'condition'] as const;
export type DetailField = (typeof DETAIL_FIELDS)[number];

export const fieldSourcesSchema = z.record(z.enum(DETAIL_FIELDS), fieldSourceSchema);
export type FieldSources = z.infer<typeof fieldSourcesSchema>;

const monthSchema = z.string().regex(/^\d{4}-\d{2}$/);

/** The evidence that decided the price. An `estimate` has no records, months or marketplaces. */
export const basisSchema = z.object({
  level: z.enum(['model', 'brand', 'type']),
  kind: z.enum(['sales', 'asking', 'estimate']),
  count: z.int().min(0),
  firstMonth: monthSchema.nullable(),
  lastMonth: monthSchema.nullable(),
  /** Display names, most records first. Not limited to the nine that listings target. */
  marketplaces: z.array(z.string()),
  /** Region that most of the records come from; null when mixed or unknown. */
  market: z.enum(['US', 'CA', 'GB', 'EU']).nullable(),
});
export type Basis = z.infer<typeof basisSchema>;

/** What a photo cannot establish: materials and rarity, or authenticity. */
export const cautionSchema = z.enum(['hidden_value', 'often_faked']);
export type Caution = z.infer<typeof cautionSchema>;

/** Immutable: a re-price or a close-up creates a new valuation under the same scan. */
export const valuationSchema = z.object({
  id: z.uuid(),
  ...identitySchema.shape,
  condition: conditionSchema,
  quantity: quantitySchema,
  sources: fieldSourcesSchema,
  alternatives: z.array(identitySchema).max(3),
  /** Detected in the photo on a scan; the request's own on a re-price. */
  facts: factsSchema,
  /** The facts worth asking the seller for, for this item type. */
  factKeys: z.array(factKeySchema),
  /** The one fact that a buyer cannot do without, such as a shoe's size. */
  essentialFactKey: factKeySchema.nullable(),
  ...pricesSchema.shape,
  basis: basisSchema,
  questions: z.array(priceQuestionSchema).max(3),
  cautions: z.array(cautionSchema),
  confidence: confidenceSchema,
  /** Largest effect first. */
  confidenceLimiters: z.array(confidenceLimiterSchema),
  closeUpsLeft: z.int().min(0),
  remotePhotoUrl: z.string(),
  rates: exchangeRatesSchema,
  ratesDate: z.iso.date(),
  pricedAt: z.iso.datetime(),
});
export type Valuation = z.infer<typeof valuationSchema>;

/** Omitted fields keep the values of valuation `valuationId`. */
export const repriceRequestSchema = z.object({
  valuationId: z.guid(),
  brand: brandSchema,
  model: modelSchema,
  condition: conditionSchema,
  itemType: itemTypeSchema.optional(),
  quantity: quantitySchema.optional(),
  facts: factsSchema.optional(),
  /** True when the seller reviewed every detail, so that unchanged ones count as certain too. */
  isConfirmed: z.boolean().optional(),
});
export type RepriceRequest = z.infer<typeof repriceRequestSchema>;
