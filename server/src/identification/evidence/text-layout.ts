import { maxBy } from 'es-toolkit';
import type { TextLine } from '../observation/photo-observation';
import { containsCenter, measureOffset } from '../observation/text-box-geometry';

/** Gaps between neighboring lines, in line heights. */
const MAX_LINE_GAP = 0.7;
const MAX_WORD_GAP = 0.9;
const MIN_DIRECTION_COSINE = 0.95;
/** Makes a clear reading beat a slightly longer but garbled one. */
const CONFIDENCE_EXPONENT = 4;

/** Keeps the best reading of each line that was detected more than once. */
export function removeDuplicateLines(lines: TextLine[]): TextLine[] {
  const scoreLine = (line: TextLine) => line.box.width * line.confidence ** CONFIDENCE_EXPONENT;
  const uniqueLines: TextLine[] = [];
  for (const line of lines.toSorted((left, right) => scoreLine(right) - scoreLine(left))) {
    if (
      !uniqueLines.some(
        kept => containsCenter(kept.box, line.box) || containsCenter(line.box, kept.box),
      )
    ) {
      uniqueLines.push(line);
    }
  }
  return uniqueLines;
}

/** The line that a reader continues with: the next on the same row, or else the first of the next row. */
export function findNextLine(line: TextLine, lines: TextLine[]): TextLine | undefined {
  const sameRow = lines.filter(other => isNextInRow(line, other));
  const candidates = sameRow.length > 0 ? sameRow : lines.filter(other => isInNextRow(line, other));
  return maxBy(candidates, other => -measureOffset(line.box, other.box).along);
}

/** Groups neighboring lines for which `canJoin` holds into blocks, each in reading order. */
export function groupIntoBlocks(
  lines: TextLine[],
  canJoin: (line: TextLine, nextLine: TextLine) => boolean,
): TextLine[][] {
  const isContinuedBy = (line: TextLine, other: TextLine) =>
    (isNextInRow(line, other) || isInNextRow(line, other)) && canJoin(line, other);
  const remainingLines = new Set(lines);
  const blocks: TextLine[][] = [];
  for (const seed of remainingLines) {
    remainingLines.delete(seed);
    const block = [seed];
    for (const member of block) {
      const neighbors = [...remainingLines].filter(
        other => isContinuedBy(member, other) || isContinuedBy(other, member),
      );
      neighbors.forEach(neighbor => remainingLines.delete(neighbor));
      block.push(...neighbors);
    }
    blocks.push(block.sort(compareReadingOrder));
  }
  return blocks;
}

export function joinLines(lines: TextLine[]): string {
  return lines.map(line => line.text).join(' ');
}

function isNextInRow(line: TextLine, other: TextLine): boolean {
  const { along } = measureOffset(line.box, other.box);
  const gap = along - (line.box.width + other.box.width) / 2;
  return (
    areParallel(line, other) &&
    isSameRow(line, other) &&
    along > 0 &&
    gap < MAX_WORD_GAP * line.box.height
  );
}

function isInNextRow(line: TextLine, other: TextLine): boolean {
  const { along, below } = measureOffset(line.box, other.box);
  const gap = below - (line.box.height + other.box.height) / 2;
  return (
    areParallel(line, other) &&
    !isSameRow(line, other) &&
    below > 0 &&
    gap < MAX_LINE_GAP * Math.min(line.box.height, other.box.height) &&
    Math.abs(along) < (line.box.width + other.box.width) / 2
  );
}

function isSameRow(line: TextLine, other: TextLine): boolean {
  const { below } = measureOffset(line.box, other.box);
  return Math.abs(below) < 0.4 * Math.min(line.box.height, other.box.height);
}

function areParallel(line: TextLine, other: TextLine): boolean {
  return Math.cos(line.box.angle - other.box.angle) > MIN_DIRECTION_COSINE;
}

function compareReadingOrder(line: TextLine, other: TextLine): number {
  const { along, below } = measureOffset(line.box, other.box);
  return isSameRow(line, other) ? -along : -below;
}
