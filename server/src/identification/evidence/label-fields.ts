import { MAX_BRAND_LENGTH } from '@tagworth/contract';
import type { TextLine } from '../observation/photo-observation';
import { findNextLine } from './text-layout';

/** What precedes a model number, strongest first: the model itself, a code for it, nothing. */
export type ModelNumberCaption = 'model' | 'code' | 'none';

export interface PrintedModelNumber {
  text: string;
  caption: ModelNumberCaption;
  line: TextLine;
}

const NUMBER_WORD = String.raw`(?:\s*(?:number|name|n[o0]\b|no(?=\d)|nr|n°|#))`;
const CAPTION_PATTERNS: [ModelNumberCaption, RegExp][] = [
  [
    'code',
    new RegExp(
      String.raw`\b(?:model\s*code|(?:type?|ref|style)\b${NUMBER_WORD}?|(?:cat|art|item|part|type)\.?${NUMBER_WORD}|p/n|e-nr)`,
      'i',
    ),
  ],
  [
    'model',
    new RegExp(
      String.raw`\b(?:mod[eè]l(?:lo\b|[eol]\b)?|mod\.|m/n)${NUMBER_WORD}?|型番|品番|型号|型號|形名|型名|型式`,
      'i',
    ),
  ],
];
/** An optional letter prefix, then a word with a digit: "KSM150PS", "MQ 500", "2763-20". */
const CAPTIONED_VALUE_PATTERN =
  /^[\s.:：#)]*((?:[A-Z]{1,4} )?[A-Z-]*\d[A-Za-z\d]*(?:[-/.][A-Z\d]+)*)/;
/** Without a caption, only the typical shape counts: letters, then at least two digits. */
const BARE_VALUE_PATTERN =
  /(?:^|\s)([A-Z]{1,5}-?[A-Z]{0,3}\d{2,5}[A-Z]{0,4}\d?(?:-[A-Z\d]{1,4})?)(?=$|\s)/;
const OTHER_CAPTION_PATTERN = /serial|\bs\/?n\b|\blot\b|batch|patent|fcc/i;
const MAX_BARE_LINE_LENGTH = 24;
const MIN_VALUE_LENGTH = 3;
const MAX_VALUE_LENGTH = 20;
/** Electrical ratings and standards have the shape of model numbers. */
const RATING_PATTERN =
  /^(?:(?:AC|DC|IPX?|WR|ISO|EN|UL|UK|US|EUR?|CE|CR|SN|UV|SPF|NO|MON|TUE|WED|THU|FRI|SAT|SUN)[- ]?\d|[\d.-]+(?:V|W|A|HZ|MM|ML|KG|GB|MAH)$)/i;

const COMPANY_PATTERN =
  /^(?:(?:manufactured|made|distributed|designed) (?:by|for):? |©? ?\d{4} )?([a-z][a-z&-]{2,}(?: [a-z&-]+){0,2}?),? (?:inc|llc|ltd|gmbh|corp|corporation|company|co\.?,? ?ltd|s\.p\.a|b\.v)\b/i;
const PLATE_PATTERNS = [
  /\d ?(?:v|vac|volts?)\b/i,
  /\d ?hz/i,
  /\d ?(?:w|watts?|amps?)\b/i,
  /serial|s\/n/i,
  /made ?in/i,
  /model/i,
];

const CARE_LABEL_PATTERN =
  /\d ?%.*(?:cotton|polyester|wool|viscose|nylon|silk|linen|cashmere|acrylic)|machine ?wash|dry ?clean/i;
const PACKAGING_PATTERNS = [
  /warning|caution|avertissement|advertencia|achtung/i,
  /warranty|garantie|garantia/i,
  /made ?in|hecho ?en|fabrique ?en/i,
  /\bcontents?\b|\bincludes\b|in the box/i,
  /instructions|owner.?s manual/i,
];

export function findModelNumbers(lines: TextLine[]): PrintedModelNumber[] {
  return lines
    .flatMap(line => findCaptionedNumber(line, lines) ?? findBareNumber(line) ?? [])
    .filter(({ text }) => text.length >= MIN_VALUE_LENGTH && text.length <= MAX_VALUE_LENGTH)
    .filter(({ text }) => !RATING_PATTERN.test(text));
}

/** The name before a legal form, as in "Acme Tool Co., Ltd.". */
export function findCompanyName(text: string): string | undefined {
  return COMPANY_PATTERN.exec(text)?.[1]?.slice(0, MAX_BRAND_LENGTH);
}

export function isRatingPlate(lines: TextLine[]): boolean {
  return countMatchingPatterns(PLATE_PATTERNS, lines) >= 3;
}

export function isCareLabel(lines: TextLine[]): boolean {
  return lines.some(line => CARE_LABEL_PATTERN.test(line.text));
}

/** True for at least two signs of a retail box: a product barcode, warnings, a warranty or an origin. */
export function isPackaging(lines: TextLine[], hasProductBarcode: boolean): boolean {
  return countMatchingPatterns(PACKAGING_PATTERNS, lines) + Number(hasProductBarcode) >= 2;
}

function countMatchingPatterns(patterns: RegExp[], lines: TextLine[]): number {
  return patterns.filter(pattern => lines.some(line => pattern.test(line.text))).length;
}

function findCaptionedNumber(line: TextLine, lines: TextLine[]): PrintedModelNumber | undefined {
  // The value may be a line of its own, beside or below the caption.
  const text = `${line.text} ${findNextLine(line, lines)?.text ?? ''}`;
  const numbers = CAPTION_PATTERNS.flatMap(([caption, pattern]) => {
    const match = pattern.exec(line.text);
    const value =
      match && CAPTIONED_VALUE_PATTERN.exec(text.slice(match.index + match[0].length))?.[1];
    return value ? [{ text: value, caption, line }] : [];
  });
  return numbers.at(-1);
}

function findBareNumber(line: TextLine): PrintedModelNumber | undefined {
  const value =
    line.text.length <= MAX_BARE_LINE_LENGTH &&
    !OTHER_CAPTION_PATTERN.test(line.text) &&
    BARE_VALUE_PATTERN.exec(line.text)?.[1];
  return value ? { text: value, caption: 'none', line } : undefined;
}
