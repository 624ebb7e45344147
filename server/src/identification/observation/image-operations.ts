import sharp, { type Sharp } from 'sharp';
import { clamp } from 'es-toolkit';
import type { RgbImage } from '../identification';

export interface Size {
  width: number;
  height: number;
}

/** An axis-aligned rectangle, in fractions of the image's width and height. */
export interface Region extends Size {
  left: number;
  top: number;
}

/** One number per cell, in row-major order. */
export interface Grid extends Size {
  values: ArrayLike<number>;
}

export const FULL_REGION: Region = { left: 0, top: 0, width: 1, height: 1 };

/** The networks downsample by this factor, so their input sizes are multiples of it. */
const NETWORK_STRIDE = 32;

export function createPipeline({ data, width, height }: RgbImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 } });
}

export async function renderPipeline(pipeline: Sharp): Promise<RgbImage> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** Crops `region` and scales it to a network input of about `pixelCount` pixels. */
export function cropForNetwork(image: RgbImage, region: Region, pixelCount: number): Sharp {
  const crop = {
    left: Math.floor(region.left * image.width),
    top: Math.floor(region.top * image.height),
    width: Math.max(1, Math.floor(region.width * image.width)),
    height: Math.max(1, Math.floor(region.height * image.height)),
  };
  const scale = Math.sqrt(pixelCount / (crop.width * crop.height));
  return createPipeline(image)
    .extract(crop)
    .resize(roundToStride(crop.width * scale), roundToStride(crop.height * scale), { fit: 'fill' });
}

function roundToStride(length: number): number {
  return Math.max(1, Math.round(length / NETWORK_STRIDE)) * NETWORK_STRIDE;
}

/** Interpolates `grid` bilinearly at a position given in fractions of its width and height. */
export function sampleGrid({ values, width, height }: Grid, x: number, y: number): number {
  const column = clamp(x * width - 0.5, 0, width - 1);
  const row = clamp(y * height - 0.5, 0, height - 1);
  const sampleRow = (rowIndex: number) =>
    interpolate(
      values[rowIndex * width + Math.floor(column)]!,
      values[rowIndex * width + Math.ceil(column)]!,
      column % 1,
    );
  return interpolate(sampleRow(Math.floor(row)), sampleRow(Math.ceil(row)), row % 1);
}

export function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}
