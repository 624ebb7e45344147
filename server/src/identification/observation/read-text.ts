import type { RgbImage } from '../identification';
import type { Reading } from './decode-ctc';
import { FULL_REGION, type Grid, sampleGrid } from './image-operations';
import type { TextBox, TextLine } from './photo-observation';
import { findItemRegion } from './saliency';
import { containsCenter } from './text-box-geometry';
import type { TextModels } from './text-models';

interface BoxReading extends Reading {
  box: TextBox;
}

const FULL_PASS_PIXEL_COUNT = 900 ** 2;
const ZOOM_PASS_PIXEL_COUNT = 704 ** 2;
/** Recognition time grows with line length, so each pass reads this many line heights of text. */
const PASS_LENGTH_LIMIT = 220;
/** A reading with this confidence is not tried again, upside down or zoomed. */
const FINAL_CONFIDENCE = 0.9;
const MIN_CONFIDENCE = 0.55;

/** Reads the whole photo, then the item's region enlarged, where small logos become detectable. */
export async function readText(
  models: TextModels,
  image: RgbImage,
  saliency: Grid,
): Promise<TextLine[]> {
  const fullBoxes = await models.detectBoxes(image, FULL_REGION, FULL_PASS_PIXEL_COUNT);
  const fullReadings = await readBoxes(models, image, fullBoxes);

  const finalReadings = fullReadings.filter(reading => reading.confidence >= FINAL_CONFIDENCE);
  const zoomBoxes = await models.detectBoxes(
    image,
    findItemRegion(saliency),
    ZOOM_PASS_PIXEL_COUNT,
  );
  const newBoxes = zoomBoxes.filter(
    box => !finalReadings.some(reading => containsCenter(reading.box, box)),
  );
  const zoomReadings = await readBoxes(models, image, newBoxes);

  return [...fullReadings, ...zoomReadings].map(reading =>
    createTextLine(reading, image, saliency),
  );
}

/** Reads the tallest boxes first, since names are printed larger than fine print. */
async function readBoxes(
  models: TextModels,
  image: RgbImage,
  boxes: TextBox[],
): Promise<BoxReading[]> {
  const readings: BoxReading[] = [];
  let remainingLength = PASS_LENGTH_LIMIT;
  for (const box of boxes.toSorted((left, right) => right.height - left.height)) {
    const length = box.width / box.height;
    if (length <= remainingLength) {
      remainingLength -= length;
      readings.push(await readInBestDirection(models, image, box));
    }
  }
  return readings.filter(reading => reading.confidence >= MIN_CONFIDENCE);
}

async function readInBestDirection(
  models: TextModels,
  image: RgbImage,
  box: TextBox,
): Promise<BoxReading> {
  const forward = { ...(await models.recognizeBox(image, box)), box };
  if (forward.confidence >= FINAL_CONFIDENCE) {
    return forward;
  }
  const rotatedBox = { ...box, angle: box.angle + Math.PI };
  const rotated = { ...(await models.recognizeBox(image, rotatedBox)), box: rotatedBox };
  return scoreReading(rotated) > scoreReading(forward) ? rotated : forward;
}

/** Rewards each probable character, so that one confident glyph does not beat a whole word. */
function scoreReading({ text, confidence }: Reading): number {
  return text.length * (confidence - MIN_CONFIDENCE);
}

function createTextLine(
  { box, ...reading }: BoxReading,
  image: RgbImage,
  saliency: Grid,
): TextLine {
  const longEdge = Math.max(image.width, image.height);
  return {
    ...reading,
    box: {
      centerX: box.centerX / longEdge,
      centerY: box.centerY / longEdge,
      width: box.width / longEdge,
      height: box.height / longEdge,
      angle: box.angle,
    },
    saliency: sampleGrid(saliency, box.centerX / image.width, box.centerY / image.height),
  };
}
