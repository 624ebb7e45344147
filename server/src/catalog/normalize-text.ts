/** Splits text into lower-case words without accents or punctuation: "Levi's F-91W" is `levis`, `f`, `91w`. */
export function tokenizeText(text: string): string[] {
  const foldedText = text
    .replace(/['’`´™®©]/g, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    // A trailing plus sign distinguishes models: Galaxy S21 and Galaxy S21+.
    .replace(/(?<=[a-z0-9])\+(?![a-z0-9])/g, ' plus');
  return foldedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** The key under which spellings of one name are equal: "F-91W", "f91w" and "F 91 W". */
export function createNameKey(name: string): string {
  return tokenizeText(name).join('');
}
