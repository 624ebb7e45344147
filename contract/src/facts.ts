import { z } from 'zod';
import { factTextSchema } from './text';

/** A `color` fact equal to one of these IDs is translated; any other text is used verbatim. */
export const COLORS = [
  'black',
  'white',
  'gray',
  'silver',
  'gold',
  'beige',
  'brown',
  'red',
  'orange',
  'yellow',
  'green',
  'blue',
  'navy',
  'purple',
  'pink',
] as const;
export type Color = (typeof COLORS)[number];

export function isColor(text: string): text is Color {
  return (COLORS as readonly string[]).includes(text);
}

/** Facts with a closed set of values. */
export const FACT_OPTIONS = {
  working: ['yes', 'partly', 'no'],
  carrierLock: ['unlocked', 'locked'],
  battery: ['included', 'not_included'],
  metal: ['base_metal', 'plated', 'silver', 'gold', 'platinum'],
  damage: ['cracked_screen', 'crack', 'stain', 'scuffs', 'tear', 'rust', 'wear'],
} as const;
export type ChoiceFactKey = keyof typeof FACT_OPTIONS;

export const factsSchema = z
  .object({
    size: factTextSchema,
    color: factTextSchema,
    material: factTextSchema,
    measurements: factTextSchema,
    storage: factTextSchema,
    year: factTextSchema,
    platform: factTextSchema,
    author: factTextSchema,
    edition: factTextSchema,
    isbn: factTextSchema,
    barcode: factTextSchema,
    included: factTextSchema,
    flaws: factTextSchema,
    working: z.enum(FACT_OPTIONS.working),
    carrierLock: z.enum(FACT_OPTIONS.carrierLock),
    battery: z.enum(FACT_OPTIONS.battery),
    metal: z.enum(FACT_OPTIONS.metal),
    /** Damage detected in the photo. An ID, so that a listing can state it in any language. */
    damage: z.enum(FACT_OPTIONS.damage),
  })
  .partial();
export type Facts = z.infer<typeof factsSchema>;

export const factKeySchema = factsSchema.keyof();
export type FactKey = keyof Facts;

export const priceQuestionKeySchema = z.enum([
  'working',
  'storage',
  'carrierLock',
  'battery',
  'metal',
  'quantity',
]);
export type PriceQuestionKey = z.infer<typeof priceQuestionKeySchema>;

/** The answer is sent back as `facts[key]`, or as the item's `quantity`. */
export const priceQuestionSchema = z.object({
  key: priceQuestionKeySchema,
  options: z.array(z.string()),
  /** The value that the price was computed with: the seller's answer, or the server's assumption. */
  value: z.string(),
  isAssumed: z.boolean(),
});
export type PriceQuestion = z.infer<typeof priceQuestionSchema>;
