import { MAX_MODEL_LENGTH } from '@tagworth/contract';
import { tokenizeText } from '../../catalog/normalize-text';
import { findMaxBy, sumBy } from '../math';
import type { TextLine } from '../observation/photo-observation';
import { groupIntoBlocks, joinLines } from './text-layout';
import { convertToTitleCase, GIVEN_NAMES, ORDINARY_WORDS } from './vocabulary';

const MIN_LINE_CONFIDENCE = 0.8;
/** Lines of one heading are about equally tall; a subtitle or byline is smaller. */
const MIN_HEIGHT_RATIO = 0.62;
const MIN_AUTHOR_CONFIDENCE = 0.9;

const BLURB_PATTERN =
  /best ?sell|new york times|author of|\bedition\b|^a novel|winner|foreword|million copies|isbn|www\.|\.com/i;
/** Format and platform banners, which fill a line of their own. */
const BANNER_PATTERN =
  /^(?:dvd(?:video)?|bluray(?:disc)?|playstation\d?|ps\d|xbox(?:360|one|live)?|nintendo(?:switch|64|3?ds|gamecube)?|wiiu?|gameboy(?:color|advance)?|widescreen|pal|ntsc|stereo|basic|stage\d|\d+hp|hp\d*)$/;

/** A run of similar lines on a cover: a candidate for its title or its author. */
export interface CoverHeading {
  text: string;
  lines: TextLine[];
  lineHeight: number;
  confidence: number;
  isPersonName: boolean;
}

export function findCoverHeadings(lines: TextLine[]): CoverHeading[] {
  const headingLines = lines.filter(
    ({ text, confidence }) =>
      confidence >= MIN_LINE_CONFIDENCE &&
      !BLURB_PATTERN.test(text) &&
      !BANNER_PATTERN.test(tokenizeText(text).join('')),
  );
  return groupIntoBlocks(headingLines, belongToSameHeading)
    .map(createHeading)
    .filter(({ text }) => /\p{L}{3}/u.test(text) && text.length <= MAX_MODEL_LENGTH);
}

export function findAuthor(headings: CoverHeading[], title: string): string | undefined {
  const names = headings.filter(
    heading =>
      heading.isPersonName &&
      heading.confidence >= MIN_AUTHOR_CONFIDENCE &&
      !title.includes(heading.text),
  );
  return findMaxBy(names, heading => heading.lineHeight)?.text.replace(/^by /i, '');
}

/** True for a given name or initials, followed by a surname. */
export function isPersonName(text: string): boolean {
  const name = text.replace(/^by /i, '');
  const [firstWord = '', ...otherWords] = tokenizeText(name);
  return (
    (GIVEN_NAMES.has(firstWord) || /^[A-Z]\./.test(name)) &&
    otherWords.length <= 3 &&
    /^\p{L}{2,}$/u.test(otherWords.at(-1) ?? '') &&
    !otherWords.slice(0, -1).some(word => word.length > 1 && ORDINARY_WORDS.has(word))
  );
}

function belongToSameHeading(line: TextLine, other: TextLine): boolean {
  const heights = [line.box.height, other.box.height];
  return (
    Math.min(...heights) / Math.max(...heights) >= MIN_HEIGHT_RATIO &&
    !isPersonName(line.text) &&
    !isPersonName(other.text)
  );
}

function createHeading(lines: TextLine[]): CoverHeading {
  const text = convertToTitleCase(joinLines(lines)).replace(/^[^\p{L}\d]+|[^\p{L}\d!?)]+$/gu, '');
  return {
    text,
    lines,
    lineHeight: sumBy(lines, line => line.box.height) / lines.length,
    confidence: Math.min(...lines.map(line => line.confidence)),
    isPersonName: isPersonName(text),
  };
}
