// Approximates grapheme clusters, because Hermes has no Intl.Segmenter. Matches a flag, or a base
// character with its combining marks, skin tone, tag characters and ZWJ sequence.
const GRAPHEME =
  /\p{Regional_Indicator}{2}|[^](?:\p{M}|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}]|\u200D[^])*/gu;

const TRAILING_SEPARATORS = /[\s,;:/|·、，（(–—-]+$/;

/** The strictest count that a marketplace's form applies: UTF-16 units in NFC, with a line break as two. */
export function countListingLength(text: string): number {
  return text.normalize('NFC').replace(/\r?\n/g, '\r\n').length;
}

function truncateAtGrapheme(text: string, maxLength: number): string {
  let prefix = '';
  let length = 0;
  for (const grapheme of text.match(GRAPHEME) ?? []) {
    length += countListingLength(grapheme);
    if (length > maxLength) {
      break;
    }
    prefix += grapheme;
  }
  return prefix;
}

/** Falls back to a grapheme boundary when no space lies in the second half, as in Japanese text. */
export function truncateAtWord(text: string, maxLength: number): string {
  if (countListingLength(text) <= maxLength) {
    return text;
  }
  const prefix = truncateAtGrapheme(text, maxLength);
  const lastSpaceIndex = text.slice(0, prefix.length + 1).search(/\s\S*$/);
  const endIndex = lastSpaceIndex >= prefix.length / 2 ? lastSpaceIndex : prefix.length;
  return prefix.slice(0, endIndex).replace(TRAILING_SEPARATORS, '');
}

/** Falls back to a word boundary when no sentence or line ends in the second half. */
export function truncateAtSentence(text: string, maxLength: number): string {
  if (countListingLength(text) <= maxLength) {
    return text;
  }
  const prefixLength = truncateAtGrapheme(text, maxLength).length;
  const endIndexes = [...text.matchAll(/[.!?](?=\s)|[。！？]|.(?=\n)/g)]
    .map(match => match.index + 1)
    .filter(index => index >= prefixLength / 2 && index <= prefixLength);
  return endIndexes.length > 0
    ? text.slice(0, Math.max(...endIndexes)).trimEnd()
    : truncateAtWord(text, maxLength);
}
