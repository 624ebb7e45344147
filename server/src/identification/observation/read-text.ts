import type { RgbImage } from '../identification';
import { FULL_REGION, type Grid, sampleGrid } from './image-operations';
import { type BoxReading, LineReader } from './line-reader';
import type { TextLine } from './photo-observation';
import { findItemRegion } from './saliency';
import type { TextModels } from './text-models';

/** Reads the whole photo, then the item's region enlarged, where small logos become detectable. */
export async function readText(
  models: TextModels,
  image: RgbImage,
  saliency: Grid,
): Promise<TextLine[]> {
  const itemRegion = findItemRegion(saliency);
  const passes = [
    { region: FULL_REGION, pixelCount: 864 ** 2, isSideways: false, maxLength: 240 },
    { region: itemRegion, pixelCount: 608 ** 2, isSideways: false, maxLength: 80 },
    { region: itemRegion, pixelCount: 544 ** 2, isSideways: true, maxLength: 40 },
  ];
  const reader = new LineReader(box => models.recognizeBox(image, box));
  for (const pass of passes) {
    await reader.readBoxes(await models.detectBoxes(image, pass), pass.maxLength);
  }
  await reader.rereadShortLines();
  return reader.readings.map(reading => createTextLine(reading, image, saliency));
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
