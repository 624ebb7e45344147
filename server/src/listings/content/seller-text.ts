import { type Marketplace, MAX_FACT_LENGTH, sanitizeDescription } from '@tagworth/contract';

// Control characters other than line breaks and tabs, zero-width spaces and bidirectional overrides.
const INVISIBLE_CHARACTERS =
  /(?![\n\t])\p{Cc}|[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/gu;
const LINK_OR_EMAIL = /(?:https?:\/\/|www\.)[!-~]+|[\w.+-]+@[\w-]+(?:\.[\w-]+)+/gi;
// Requires a country code or separators, so that an ISBN or a part number does not match.
const PHONE_NUMBER = /\+\d[\d ().-]{7,}\d|(?<![\w-])\(?\d{3}\)?[ .-]\d{3,4}[ .-]\d{4}(?![\w-])/g;

// prettier-ignore
const NEGATIVE_ANSWERS = [
  'no', 'none', 'nothing', 'no flaws', 'ninguno', 'ninguna', 'nada', 'aucun', 'aucune', 'rien',
  'keine', 'nein', 'nessuno', 'nessuna', 'nenhum', 'nenhuma', 'não', 'geen', 'brak', 'nie', 'yok',
  'なし', '特になし', '없음', '无', '没有',
];
// prettier-ignore
const UNKNOWN_ANSWERS = [
  'n/a', 'na', 'unknown', 'not sure', "don't know", 'idk', 'tbd', 'unbranded', 'no brand', 'generic',
  'desconocido', 'sin marca', 'inconnu', 'sans marque', 'unbekannt', 'ohne marke', 'sconosciuto',
  'senza marca', 'sem marca', 'onbekend', 'merkloos', 'bez marki', 'bilinmiyor', 'markasız', '不明',
  'ノーブランド', '모름', '未知',
];

function normalizeAnswer(text: string): string {
  return text
    .toLowerCase()
    .replace(/[.!。]+$/, '')
    .replace('’', "'");
}

export function isNegativeAnswer(text: string): boolean {
  return NEGATIVE_ANSWERS.includes(normalizeAnswer(text));
}

/** Whether the text means that there is nothing to state: "none", "n/a". */
export function isEmptyAnswer(text: string): boolean {
  return isNegativeAnswer(text) || UNKNOWN_ANSWERS.includes(normalizeAnswer(text));
}

/** For the seller's note, where any run of nine digits is a phone or account number. */
export function hasContactDetails(text: string): boolean {
  return text.search(LINK_OR_EMAIL) >= 0 || /\d(?:[ ().-]{0,2}\d){8}/.test(text);
}

/** Removes what no listing may contain, and keeps line breaks. Returns '' when only punctuation remains. */
export function cleanSellerText(text: string | undefined, marketplace: Marketplace): string {
  const cleanText = sanitizeDescription(text ?? '', marketplace)
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(LINK_OR_EMAIL, '')
    .replace(PHONE_NUMBER, '')
    .replace(/\s+/g, spaces => (spaces.includes('\n') ? '\n' : ' '))
    .trim();
  return /[\p{L}\p{N}\p{S}]/u.test(cleanText) ? cleanText : '';
}

/** Joins the lines of a typed list into one line, of at most `MAX_FACT_LENGTH` characters. */
export function joinLines(text: string, separator: string): string {
  const lines = text
    .replace(/^[-*•] /gm, '')
    .replace(/(?<=[.,;:!?。、])\n/g, ' ')
    .split('\n');
  const line = lines.join(separator);
  return line.length <= MAX_FACT_LENGTH ? line : lines.join(separator.charAt(0));
}
