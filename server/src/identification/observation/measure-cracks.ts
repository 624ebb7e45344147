import type { InferenceSession } from 'onnxruntime-node';
import { sumBy } from 'es-toolkit';
import type { RgbImage } from '../identification';
import { computeSoftmax } from '../../common/math';
import { type Classification, classifyView } from './classify-image';
import { FULL_REGION, sampleGrid } from './image-operations';

// Row indexes in data/identification/image-classes.csv.
const HANDHELD_CLASS_INDEXES = { cellularTelephone: 487, handHeldComputer: 590, ipod: 605 };
const SPIDER_WEB_CLASS_INDEX = 815;

const MIN_HANDHELD_PROBABILITY = 0.005;
/** Cracks are a pixel or two wide, and vanish at the classifier's usual input size. */
const DETAIL_VIEW = { region: FULL_REGION, side: 704, isMirrored: false };
/** Excludes twigs and cracked paving in the background. */
const MIN_SALIENCY = 0.1;

/** Cracked glass looks like a spider web to the classifier, so this is that class's peak on the item. */
export async function measureCracks(
  classifier: InferenceSession,
  image: RgbImage,
  { classLogits, saliency }: Classification,
): Promise<number> {
  const probabilities = computeSoftmax(classLogits);
  if (
    sumBy(Object.values(HANDHELD_CLASS_INDEXES), index => probabilities[index]!) <
    MIN_HANDHELD_PROBABILITY
  ) {
    return 0;
  }
  const {
    classMaps,
    mapSize: { width, height },
  } = await classifyView(classifier, image, DETAIL_VIEW);
  const start = SPIDER_WEB_CLASS_INDEX * width * height;
  const isOnItem = (cell: number) =>
    sampleGrid(
      saliency,
      ((cell % width) + 0.5) / width,
      (Math.floor(cell / width) + 0.5) / height,
    ) >= MIN_SALIENCY;
  return Math.max(
    0,
    ...classMaps.subarray(start, start + width * height).filter((_, cell) => isOnItem(cell)),
  );
}
