import { z } from 'zod';

export const MAX_BRAND_LENGTH = 60;
export const MAX_MODEL_LENGTH = 120;
export const MAX_FACT_LENGTH = 300;

// PostgreSQL's jsonb rejects NUL and unpaired surrogates, which pasted text can contain.
// With the `u` flag the surrogate range matches unpaired surrogates only.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(text => text.replace(UNSTORABLE_CHARACTERS, ''))
    .trim()
    .max(maxLength);
}

export const brandSchema = createTextSchema(MAX_BRAND_LENGTH);
export const modelSchema = createTextSchema(MAX_MODEL_LENGTH);
export const factTextSchema = createTextSchema(MAX_FACT_LENGTH);
