import { PHOTO_LONG_EDGE } from '@tagworth/contract';
import { Platform } from 'react-native';
import type { Image, Images } from 'react-native-nitro-image';
import { convertPathToUri, convertUriToPath } from './files';

/** From 0 to 1. */
export const JPEG_QUALITY = 0.8;

const WHITE = { r: 1, g: 1, b: 1, a: 1 };

type ImageFactory = Pick<typeof Images, 'loadFromFileAsync' | 'createBlankImageAsync'>;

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

/** nitro-image's fill color calls `Color.argb` with floats, which Android added in API level 26. */
export function isPngConversionSupported(): boolean {
  return Platform.OS !== 'android' || Platform.Version >= 26;
}

/** Writes the PNG at `pngUri` to a temporary JPEG, and resolves to its URI. */
export async function convertPngToJpeg(
  imageFactory: ImageFactory,
  pngUri: string,
): Promise<string> {
  const image = await imageFactory.loadFromFileAsync(convertUriToPath(pngUri));
  const { width, height } = image;
  // Android encodes transparent pixels as black, so `image` is drawn over white. With
  // `enableAlpha` false, Android would reduce the background to 16-bit color.
  const enableAlpha = true;
  const background = await imageFactory.createBlankImageAsync(width, height, enableAlpha, WHITE);
  const opaqueImage = await background.renderIntoAsync(image, 0, 0, width, height).finally(() => {
    image.dispose();
    background.dispose();
  });
  return saveDownscaledJpeg(opaqueImage).finally(() => opaqueImage.dispose());
}
