import type { TextLine } from '../observation/photo-observation';

const ISBN_13_PATTERN = /97[89]\d{10}/;
const MIN_SIZE_CONFIDENCE = 0.9;
const SIZE_PATTERNS = [
  /\b(?:SIZE|TAILLE|TALLA|TAGLIA|MAAT)[: ]+(X{0,3}[SL]|M|\dXL|\d{1,2})$/,
  /\b(W ?\d\d ?L ?\d\d)\b/,
  /\b(EUR? ?[2-5]\d(?:[.,]5|\/\d\d)?)(?![.,]?\d)/,
  /\b(U[SK] ?\d{1,2}(?:\.5)?)\b/,
  /^(X{1,3}[SL])$/,
];
/** Longer names first, so that "Xbox One" is not reported as "Xbox". */
const PLATFORM_PATTERNS: [name: string, pattern: RegExp][] = [
  ...[5, 4, 3, 2].map((generation): [string, RegExp] => [
    `PlayStation ${generation}`,
    new RegExp(`^(?:ps|playstation)\\W*${generation}\\b`, 'i'),
  ]),
  ['Xbox Series X', /^xbox ?series/i],
  ['Xbox One', /^xbox ?one/i],
  ['Xbox 360', /^xbox ?360/i],
  ['Nintendo Switch 2', /^(?:nintendo ?)?switch\W*2$/i],
  ['Nintendo Switch', /^(?:nintendo ?)?switch\W*$/i],
  ['Nintendo 3DS', /^nintendo ?3ds/i],
  ['Nintendo DS', /^nintendo ?ds/i],
  ['Nintendo 64', /^nintendo ?64/i],
  ['GameCube', /^(?:nintendo ?)?gamecube/i],
  ['Wii U', /^wii ?u\b/i],
  ['Wii', /^wii\W*$/i],
  ['Game Boy Advance', /^game ?boy ?advance/i],
  ['Game Boy Color', /^game ?boy ?color/i],
];

/** Takes the ISBN from the barcode, or else from printed digits whose check digit is valid. */
export function findIsbn(barcode: string | null, lines: TextLine[]): string | undefined {
  return [barcode ?? '', ...lines.map(line => line.text.replace(/[\s-]/g, ''))]
    .flatMap(text => ISBN_13_PATTERN.exec(text)?.[0] ?? [])
    .find(hasValidCheckDigit);
}

export function findPlatform(lines: TextLine[]): string | undefined {
  return PLATFORM_PATTERNS.find(([, pattern]) => lines.some(line => pattern.test(line.text)))?.[0];
}

export function findEdition(lines: TextLine[]): string | undefined {
  const pattern =
    /\b(?:first|second|third|fourth|fifth|sixth|seventh|eighth|ninth|tenth|\d+(?:st|nd|rd|th)|revised|special|deluxe|limited|collector's) edition\b/i;
  return lines.map(line => pattern.exec(line.text)?.[0]).find(Boolean);
}

/** A size with its caption or system, as labels print it: "SIZE M", "EUR 42", "W32 L34". */
export function findSize(lines: TextLine[]): string | undefined {
  const clearLines = lines.filter(line => line.confidence >= MIN_SIZE_CONFIDENCE);
  return SIZE_PATTERNS.flatMap(pattern =>
    clearLines.flatMap(line => pattern.exec(line.text.toUpperCase())?.[1] ?? []),
  )[0];
}

/** True for the wording of a shop's hang tag, which is removed before an item is worn. */
export function hasHangTagText(lines: TextLine[]): boolean {
  return lines.some(line => /\b(?:msrp|rrp|uvp|suggested retail|compare at)/i.test(line.text));
}

function hasValidCheckDigit(ean: string): boolean {
  const weightedSum = [...ean].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 ? 3 : 1),
    0,
  );
  return weightedSum % 10 === 0;
}
