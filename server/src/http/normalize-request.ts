/** A `JSON.parse` reviver. Many clients serialize an unset optional field as null. */
export function omitNull(_key: string, value: unknown): unknown {
  return value ?? undefined;
}

/** Rewrites the top-level `language` and `currency` as the contract spells them: "de-DE" as "de", "eur" as "EUR". */
export function normalizeLocaleCodes(input: unknown): unknown {
  if (typeof input !== 'object' || input === null || Array.isArray(input)) {
    return input;
  }
  const fields: Record<string, unknown> = { ...input };
  if (typeof fields.language === 'string') {
    fields.language = fields.language.toLowerCase().split(/[-_]/)[0];
  }
  if (typeof fields.currency === 'string') {
    fields.currency = fields.currency.toUpperCase();
  }
  return fields;
}
