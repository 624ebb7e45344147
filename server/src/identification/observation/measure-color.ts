import type { Color } from '@tagworth/contract';
import { maxBy } from 'es-toolkit';
import type { RgbImage } from '../identification';
import { createPipeline, type Grid, renderPipeline, sampleGrid } from './image-operations';

const THUMBNAIL_EDGE = 48;
/** Below this share of the item's pixels, no color describes the item. */
const MIN_COLOR_SHARE = 0.6;
/** Concentrates the votes on the middle of the salient area, away from the background. */
const SALIENCY_EXPONENT = 4;

const HUE_RANGES: { maxHue: number; color: Color }[] = [
  { maxHue: 12, color: 'red' },
  { maxHue: 40, color: 'orange' },
  { maxHue: 66, color: 'yellow' },
  { maxHue: 175, color: 'green' },
  { maxHue: 255, color: 'blue' },
  { maxHue: 305, color: 'purple' },
  { maxHue: 342, color: 'pink' },
  { maxHue: 360, color: 'red' },
];

/** The color of most of the item's pixels, or null when no color dominates. */
export async function measureColor(image: RgbImage, saliency: Grid): Promise<Color | null> {
  const { data } = await renderPipeline(
    createPipeline(image).resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { fit: 'fill' }),
  );
  const votes = new Map<Color, number>();
  let totalWeight = 0;
  for (let pixel = 0; pixel < THUMBNAIL_EDGE ** 2; pixel++) {
    const x = ((pixel % THUMBNAIL_EDGE) + 0.5) / THUMBNAIL_EDGE;
    const y = (Math.floor(pixel / THUMBNAIL_EDGE) + 0.5) / THUMBNAIL_EDGE;
    const weight = sampleGrid(saliency, x, y) ** SALIENCY_EXPONENT;
    const color = classifyPixel(data[pixel * 3]!, data[pixel * 3 + 1]!, data[pixel * 3 + 2]!);
    votes.set(color, (votes.get(color) ?? 0) + weight);
    totalWeight += weight;
  }
  const [color, weight] = maxBy([...votes], ([, colorWeight]) => colorWeight)!;
  return weight > totalWeight * MIN_COLOR_SHARE ? color : null;
}

export function classifyPixel(red: number, green: number, blue: number): Color {
  const value = Math.max(red, green, blue) / 255;
  const chroma = value - Math.min(red, green, blue) / 255;
  const saturation = chroma / (value || 1);
  if (chroma < 0.08 || saturation < 0.14) {
    return classifyNeutral(value);
  }
  const hueRadians = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  const hue = ((hueRadians * 180) / Math.PI + 360) % 360;
  const { color } = HUE_RANGES.find(range => hue < range.maxHue)!;
  return classifyShade(color, saturation, value);
}

function classifyNeutral(value: number): Color {
  if (value < 0.3) {
    return 'black';
  }
  return value < 0.72 ? 'gray' : 'white';
}

/** Dark and pale shades of some hues have names of their own. */
function classifyShade(hueColor: Color, saturation: number, value: number): Color {
  const isWarm = hueColor === 'orange' || hueColor === 'yellow';
  if (isWarm && value >= 0.55 && saturation < 0.4) {
    return 'beige';
  }
  if (isWarm && value < 0.7) {
    return 'brown';
  }
  if (hueColor === 'red' && value >= 0.6 && saturation < 0.45) {
    return 'pink';
  }
  return hueColor === 'blue' && value < 0.38 ? 'navy' : hueColor;
}
