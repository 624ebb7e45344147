/** Folds case, accents, character width and the Turkish dotless i, whose uppercase is "I". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase()
    .replace(/ı/g, 'i');
}

/** The returned predicate is true for a text that contains every word of `query`. */
export function createSearchMatcher(query: string): (text: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/);
  return text => {
    const normalizedText = normalizeSearchText(text);
    return words.every(word => normalizedText.includes(word));
  };
}
