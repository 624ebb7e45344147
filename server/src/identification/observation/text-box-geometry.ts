import { clamp } from 'es-toolkit';
import type { RgbImage } from '../identification';
import { interpolate, type Size } from './image-operations';
import type { TextBox } from './photo-observation';

/** The center of `other` in the frame of `box`: `along` its reading direction and `below` its center line. */
export function measureOffset(box: TextBox, other: TextBox): { along: number; below: number } {
  const deltaX = other.centerX - box.centerX;
  const deltaY = other.centerY - box.centerY;
  return {
    along: deltaX * Math.cos(box.angle) + deltaY * Math.sin(box.angle),
    below: deltaY * Math.cos(box.angle) - deltaX * Math.sin(box.angle),
  };
}

export function containsCenter(box: TextBox, other: TextBox): boolean {
  const { along, below } = measureOffset(box, other);
  return Math.abs(along) <= box.width / 2 && Math.abs(below) <= box.height / 2;
}

/** Resamples the content of `box` bilinearly into an upright image of `size`. */
export function cropTextBox(image: RgbImage, box: TextBox, size: Size): RgbImage {
  const data = new Uint8Array(size.width * size.height * 3);
  const cosine = Math.cos(box.angle);
  const sine = Math.sin(box.angle);
  for (let row = 0; row < size.height; row++) {
    const below = ((row + 0.5) / size.height - 0.5) * box.height;
    for (let column = 0; column < size.width; column++) {
      const along = ((column + 0.5) / size.width - 0.5) * box.width;
      const x = clamp(box.centerX + along * cosine - below * sine - 0.5, 0, image.width - 1);
      const y = clamp(box.centerY + along * sine + below * cosine - 0.5, 0, image.height - 1);
      for (let channel = 0; channel < 3; channel++) {
        data[(row * size.width + column) * 3 + channel] = sampleChannel(image, x, y, channel);
      }
    }
  }
  return { data, ...size };
}

function sampleChannel({ data, width }: RgbImage, x: number, y: number, channel: number): number {
  const top = Math.floor(y) * width * 3 + channel;
  const bottom = Math.ceil(y) * width * 3 + channel;
  const left = Math.floor(x) * 3;
  const right = Math.ceil(x) * 3;
  const fractionX = x - Math.floor(x);
  return interpolate(
    interpolate(data[top + left]!, data[top + right]!, fractionX),
    interpolate(data[bottom + left]!, data[bottom + right]!, fractionX),
    y - Math.floor(y),
  );
}
