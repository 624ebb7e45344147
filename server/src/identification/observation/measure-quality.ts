import { quantile, standardDeviation } from 'simple-statistics';
import type { RgbImage } from '../identification';
import { createPipeline, type Grid } from './image-operations';
import type { PhotoQuality } from './photo-observation';

const THUMBNAIL_EDGE = 256;
/** A sharp edge completes its rise in one pixel; a blurred one still rises at this distance. */
const WIDE_STEP = 6;

export async function measureQuality(image: RgbImage): Promise<PhotoQuality> {
  const values = await createPipeline(image)
    .resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { fit: 'fill' })
    .grayscale()
    .raw()
    .toBuffer();
  const luminance = { values, width: THUMBNAIL_EDGE, height: THUMBNAIL_EDGE };
  const samples = Array.from(values);
  return {
    peakLuminance: quantile(samples, 0.99),
    sharpness: measureEdgeRise(luminance, 1) / Math.max(measureEdgeRise(luminance, WIDE_STEP), 1),
    contrast: standardDeviation(samples),
  };
}

/** The luminance difference across the strongest edges, between pixels `step` apart. */
function measureEdgeRise({ values, width, height }: Grid, step: number): number {
  const differences: number[] = [];
  for (let row = 0; row < height - step; row++) {
    for (let column = 0; column < width - step; column++) {
      const pixel = row * width + column;
      const horizontal = Math.abs(values[pixel + step]! - values[pixel]!);
      const vertical = Math.abs(values[pixel + step * width]! - values[pixel]!);
      differences.push(Math.max(horizontal, vertical));
    }
  }
  return quantile(differences, 0.998);
}
