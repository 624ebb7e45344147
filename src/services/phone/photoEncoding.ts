import { PHOTO_LONG_EDGE } from '@tagworth/contract';
import type { Image } from 'react-native-nitro-image';
import { convertPathToUri } from './files';

/** From 0 to 1. */
export const JPEG_QUALITY = 0.8;

/** Writes `image` to a temporary JPEG of at most `PHOTO_LONG_EDGE` pixels, and resolves to its URI. */
export async function saveDownscaledJpeg(image: Image): Promise<string> {
  const scale = Math.min(1, PHOTO_LONG_EDGE / Math.max(image.width, image.height));
  // Runs at scale 1 too: on iOS, resizing applies the orientation flag to the pixels.
  const resizedImage = await image.resizeAsync(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  try {
    return convertPathToUri(await resizedImage.saveToTemporaryFileAsync('jpg', JPEG_QUALITY * 100));
  } finally {
    resizedImage.dispose();
  }
}
