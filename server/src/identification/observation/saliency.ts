import { clamp } from 'es-toolkit';
import { computeSoftmax } from '../../common/math';
import { FULL_REGION, type Grid, type Region, type Size } from './image-operations';

const MIN_CLASS_PROBABILITY = 0.005;
const ITEM_SALIENCY_THRESHOLD = 0.45;
const MIN_REGION_EXTENT = 0.35;

/** Class activation maps, weighted by class probability and scaled to the range 0 to 1. */
export function computeSaliency(logits: Float32Array, classMaps: Float32Array, size: Size): Grid {
  const cellCount = size.width * size.height;
  const activations = new Float32Array(cellCount);
  for (const [classIndex, probability] of computeSoftmax(logits).entries()) {
    if (probability >= MIN_CLASS_PROBABILITY) {
      for (let cell = 0; cell < cellCount; cell++) {
        activations[cell]! += probability * classMaps[classIndex * cellCount + cell]!;
      }
    }
  }
  const peak = Math.max(...activations, Number.EPSILON);
  return { ...size, values: activations.map(activation => Math.max(activation, 0) / peak) };
}

/** The bounding box of the salient cells. */
export function findItemRegion({ values, width, height }: Grid): Region {
  const cells = Array.from(values).flatMap((value, cell) =>
    value >= ITEM_SALIENCY_THRESHOLD ? [cell] : [],
  );
  if (cells.length === 0) {
    return FULL_REGION;
  }
  const horizontal = findSpan(
    cells.map(cell => cell % width),
    width,
  );
  const vertical = findSpan(
    cells.map(cell => Math.floor(cell / width)),
    height,
  );
  return {
    left: horizontal.start,
    top: vertical.start,
    width: horizontal.extent,
    height: vertical.extent,
  };
}

function findSpan(indexes: number[], cellCount: number): { start: number; extent: number } {
  const start = Math.min(...indexes) / cellCount;
  const end = (Math.max(...indexes) + 1) / cellCount;
  const extent = Math.max(end - start, MIN_REGION_EXTENT);
  return { start: clamp((start + end - extent) / 2, 0, 1 - extent), extent };
}
