import { maxBy } from 'es-toolkit';
import type { Reading } from './decode-ctc';
import type { TextBox } from './photo-observation';
import { containsCenter } from './text-box-geometry';

const MIN_CONFIDENCE = 0.55;
/** A line that reads worse than this may be upside down. */
const UPRIGHT_CONFIDENCE = 0.85;
/** A line that reads this well is not read again when a later pass detects it. */
const FINAL_CONFIDENCE = 0.93;
const MAX_REREAD_COUNT = 6;
/** Added to the width of a box that is read again, in line heights. */
const REREAD_MARGIN = 1.5;
const SHORT_LINE_PATTERN = /^(?=.*[a-z]{3}).{3,14}$/i;

export interface BoxReading extends Reading {
  box: TextBox;
}

/** Collects the readings of one photo over several detection passes. A line can have more than one. */
export class LineReader {
  readonly readings: BoxReading[] = [];

  constructor(private readonly recognizeBox: (box: TextBox) => Promise<Reading>) {}

  /**
   * Reads the tallest boxes first, since names are printed larger than fine print. Recognition time
   * grows with line length, so the total is limited to `maxLength` line heights.
   */
  async readBoxes(boxes: TextBox[], maxLength: number): Promise<void> {
    const newBoxes = boxes
      .filter(box => !this.isRead(box))
      .sort((left, right) => right.height - left.height);
    let remainingLength = maxLength;
    for (const box of newBoxes) {
      const length = box.width / box.height;
      if (length <= remainingLength) {
        const attempts = await this.readInBothDirections(box);
        remainingLength -= attempts.length * length;
        this.addReading(maxBy(attempts, scoreReading)!);
      }
    }
  }

  /** Reads the largest short lines again with wider boxes: the detector often clips a logo's end letters. */
  async rereadShortLines(): Promise<void> {
    const shortLines = this.readings
      .filter(reading => SHORT_LINE_PATTERN.test(reading.text))
      .sort((left, right) => right.box.height - left.box.height);
    for (const { box } of shortLines.slice(0, MAX_REREAD_COUNT)) {
      const reading = await this.recognizeBox({
        ...box,
        width: box.width + REREAD_MARGIN * box.height,
      });
      this.addReading({ ...reading, box });
    }
  }

  private isRead(box: TextBox): boolean {
    return this.readings.some(
      reading => reading.confidence >= FINAL_CONFIDENCE && containsCenter(reading.box, box),
    );
  }

  private async readInBothDirections(box: TextBox): Promise<BoxReading[]> {
    const forward = { ...(await this.recognizeBox(box)), box };
    if (forward.confidence >= UPRIGHT_CONFIDENCE) {
      return [forward];
    }
    const rotatedBox = { ...box, angle: box.angle + Math.PI };
    return [forward, { ...(await this.recognizeBox(rotatedBox)), box: rotatedBox }];
  }

  private addReading(reading: BoxReading): void {
    if (reading.confidence >= MIN_CONFIDENCE) {
      this.readings.push(reading);
    }
  }
}

/** Rewards each probable character, so that one confident glyph does not beat a whole word. */
function scoreReading({ text, confidence }: Reading): number {
  return text.length * (confidence - MIN_CONFIDENCE);
}
