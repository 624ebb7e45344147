import { MAX_MODEL_LENGTH } from '@tagworth/contract';
import { maxBy, sumBy } from 'es-toolkit';
import { tokenizeText } from '../../catalog/normalize-text';
import type { TextLine } from '../observation/photo-observation';
import { findNextLine, groupIntoBlocks, joinLines } from './text-layout';
import { CONNECTIVES, convertToTitleCase, GIVEN_NAMES, ORDINARY_WORDS } from './vocabulary';

const MIN_LINE_CONFIDENCE = 0.8;
/** Lines of one heading are about equally tall; a subtitle or byline is smaller. */
const MIN_HEIGHT_RATIO = 0.55;
const MAX_BYLINE_LINE_COUNT = 3;
const MIN_AUTHOR_CONFIDENCE = 0.9;

const BLURB_PATTERN =
  /best ?sell|new york times|author of|\bedition\b|^a novel|winner|foreword|million copies|isbn|www\.|\.com/i;
const PUBLISHER_PATTERN =
  /publish(ers|ing)|university press|editorial|ediciones|editora|editore|edizioni|[eé]ditions|verlag|uitgeverij|wydawnictwo/i;
/** Format and platform banners, which fill a line of their own. */
const BANNER_PATTERN =
  /^(?:dvd(?:video)?|bluray(?:disc)?|playstation\d?|ps\d|xbox(?:360|one|live)?|nintendo(?:switch|64|3?ds|gamecube)?|wiiu?|gameboy(?:color|advance)?|widescreen|ean|upc|pal|ntsc|stereo|basic|stage\d|\d+hp|hp\d*)$/;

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
      !PUBLISHER_PATTERN.test(text) &&
      !BANNER_PATTERN.test(tokenizeText(text).join('')),
  );
  const bylines = headingLines
    .map(line => findByline(line, headingLines))
    .filter(run => run.length > 0);
  const otherLines = headingLines.filter(line => !bylines.flat().includes(line));
  return [...bylines, ...groupIntoBlocks(otherLines, continuesHeading)]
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
  return maxBy(names, heading => heading.lineHeight)?.text.replace(/^by /i, '');
}

/** True for a given name or initials, followed by a surname. */
export function isPersonName(text: string): boolean {
  const name = text.replace(/^by /i, '');
  const [firstWord = '', ...otherWords] = tokenizeText(name);
  return (
    (GIVEN_NAMES.has(firstWord) || /^[A-Z]\./.test(name)) &&
    otherWords.length <= 3 &&
    /^\p{L}{2,}$/u.test(otherWords.at(-1) ?? '') &&
    !otherWords.slice(0, -1).some(word => word.length > 1 && CONNECTIVES.has(word))
  );
}

/** The lines of a person's name that starts at `line`. Surnames may have lines of their own. */
function findByline(line: TextLine, lines: TextLine[]): TextLine[] {
  const run = [line];
  let nextLine = findNextLine(line, lines);
  while (nextLine && run.length < MAX_BYLINE_LINE_COUNT && continuesName(run, nextLine)) {
    run.push(nextLine);
    nextLine = findNextLine(nextLine, lines);
  }
  return isPersonName(joinLines(run)) ? run : [];
}

function continuesName(run: TextLine[], nextLine: TextLine): boolean {
  const [word = '', ...otherWords] = tokenizeText(nextLine.text);
  const isComplete = tokenizeText(joinLines(run)).some(
    token => token.length > 1 && !GIVEN_NAMES.has(token),
  );
  const isSecondSurname =
    run.length > 1 && !ORDINARY_WORDS.has(word) && getHeightRatio(run.at(-1)!, nextLine) >= 0.85;
  return otherWords.length === 0 && (!isComplete || isSecondSurname);
}

/** A line that ends in "to" or "the" continues in the next, whatever their sizes. */
function continuesHeading(line: TextLine, nextLine: TextLine): boolean {
  return (
    getHeightRatio(line, nextLine) >= MIN_HEIGHT_RATIO ||
    CONNECTIVES.has(tokenizeText(line.text).at(-1) ?? '')
  );
}

function getHeightRatio(line: TextLine, other: TextLine): number {
  return Math.min(line.box.height, other.box.height) / Math.max(line.box.height, other.box.height);
}

function createHeading(lines: TextLine[]): CoverHeading {
  const text = convertToTitleCase(joinLines(lines))
    .replace(/(?<=\p{L}{2}) ?& ?/gu, ' & ')
    .replace(/^[^\p{L}\d(]+|[^\p{L}\d!?)]+$/gu, '');
  return {
    text,
    lines,
    lineHeight: sumBy(lines, line => line.box.height) / lines.length,
    confidence: Math.min(...lines.map(line => line.confidence)),
    isPersonName: isPersonName(text),
  };
}
