import {
  itemTypeSchema,
  LANGUAGES,
  MAX_BRAND_LENGTH,
  MAX_MODEL_LENGTH,
  priceQuestionKeySchema,
} from '@tagworth/contract';
import { z } from 'zod';
import { TYPE_GROUPS } from './type-groups';

// One schema per CSV file in data/catalog/<category>/. docs/catalog.md describes the columns.

function createListSchema<Element extends z.ZodType<string, string>>(elementSchema: Element) {
  return z
    .string()
    .transform(cell => (cell === '' ? [] : cell.split('|')) as z.input<Element>[])
    .pipe(z.array(elementSchema));
}

const positiveNumberSchema = z.coerce.number().positive();
const aliasesSchema = createListSchema(z.string().min(1));
const popularitySchema = z.coerce.number().int().min(1).max(5);

export const typeRowSchema = z.strictObject({
  id: itemTypeSchema,
  group: z.enum(TYPE_GROUPS),
  synonyms: aliasesSchema,
  aliases: aliasesSchema,
  newPrice: z.union([z.literal('').transform(() => null), positiveNumberSchema]),
  usedPrice: positiveNumberSchema,
  priceSpread: z.enum(['narrow', 'normal', 'wide']),
  popularity: popularitySchema,
  shippingSize: z.enum(['small', 'medium', 'large', 'freight']),
  flags: createListSchema(z.enum(['hidden_value', 'titled', 'accessory', 'vintage'])),
  questions: createListSchema(priceQuestionKeySchema).refine(
    keys => keys.length <= 3,
    'expected at most 3 questions',
  ),
});

/** A name with an optional grammatical suffix: `Armbanduhr#f`, `Zapatillas#fp`, `Jeans#p`. */
const typeNameCellSchema = z
  .string()
  .regex(/^[^#]+(#([mfn]p?|p))?$/)
  .transform(cell => {
    const [text = '', suffix = ''] = cell.split('#');
    const gender = (['m', 'f', 'n'] as const).find(code => suffix.startsWith(code)) ?? null;
    return { text, gender, isPlural: suffix.endsWith('p') };
  });
export type TypeNoun = z.infer<typeof typeNameCellSchema>;

export const typeNamesRowSchema = z
  .looseObject({ id: itemTypeSchema })
  .transform(({ id, ...nouns }): unknown => ({ id, nouns }))
  .pipe(z.object({ id: z.string(), nouns: z.record(z.enum(LANGUAGES), typeNameCellSchema) }));

export const brandRowSchema = z.strictObject({
  name: z.string().min(1).max(MAX_BRAND_LENGTH),
  aliases: aliasesSchema,
  types: aliasesSchema.refine(types => types.length > 0, 'expected at least 1 type or @group'),
  newFactor: positiveNumberSchema,
  usedFactor: positiveNumberSchema,
  popularity: popularitySchema,
  flags: createListSchema(z.enum(['often_faked', 'common_word'])),
});

export const modelRowSchema = z.strictObject({
  brand: z.string().min(1),
  name: z.string().min(1).max(MAX_MODEL_LENGTH),
  type: itemTypeSchema,
  aliases: aliasesSchema,
  year: z.union([z.literal('').transform(() => null), z.coerce.number().int().min(1800).max(2100)]),
  newPrice: typeRowSchema.shape.newPrice,
  usedPrice: positiveNumberSchema,
  flags: createListSchema(z.enum(['implies_brand', 'product_line'])),
});

export type TypeRow = z.infer<typeof typeRowSchema>;
export type BrandRow = z.infer<typeof brandRowSchema>;
export type ModelRow = z.infer<typeof modelRowSchema>;
