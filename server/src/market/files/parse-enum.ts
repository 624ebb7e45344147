/** Matches regardless of case and word separator: "Like New" is `like_new`. */
export function parseEnum<Value extends string>(values: readonly Value[], text = ''): Value | null {
  const identifier = text.toLowerCase().replace(/[\s-]+/g, '_');
  return values.find(value => value === identifier) ?? null;
}
