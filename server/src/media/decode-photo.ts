import { MAX_PHOTO_PIXELS, PHOTO_LONG_EDGE } from '@tagworth/contract';
import { Piscina } from 'piscina';
import sharp, { type Sharp } from 'sharp';
import { ApiException } from '../errors/api.exception';
import type { RgbaImage } from '../heic-worker';
import type { RgbImage } from '../identification/identification';
import { resolveWorkerPath } from '../server-paths';

// Every photo is decoded once, so libvips's operation cache would only hold memory.
sharp.cache(false);

// Phones upload JPEG, so this thread starts on demand and exits when idle.
const heicPool = new Piscina<Uint8Array, RgbaImage>({
  filename: resolveWorkerPath('heic-worker'),
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 10_000,
});

/** Decodes by content, whatever the declared type. The result is upright and has no metadata. */
export async function decodePhoto(fileContent: Buffer): Promise<RgbImage> {
  if (fileContent.length === 0) {
    throw new ApiException('unreadable_photo', 'The photo file is empty.');
  }
  const metadata = await sharp(fileContent, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadablePhoto);
  // SVG is not a photo, and its rendering time is not bounded by its size.
  if (metadata.format === 'svg') {
    throwUnreadablePhoto();
  }
  if (metadata.width * metadata.height > MAX_PHOTO_PIXELS) {
    throw new ApiException(
      'photo_too_large',
      `The photo is ${metadata.width} x ${metadata.height} pixels; the limit is ${MAX_PHOTO_PIXELS / 1e6} megapixels.`,
    );
  }

  // Some phone cameras write JPEGs that raise decoder warnings but are intact.
  const source =
    metadata.compression === 'hevc'
      ? await openHeic(fileContent).catch(throwUnreadablePhoto)
      : sharp(fileContent, { autoOrient: true, failOn: 'truncated' });
  const { data, info } = await source
    .resize(PHOTO_LONG_EDGE, PHOTO_LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColorspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadablePhoto);
  return { data, width: info.width, height: info.height };
}

export function encodeJpeg({ data, width, height }: RgbImage): Promise<Buffer> {
  return sharp(data, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 82 })
    .toBuffer();
}

/** sharp's prebuilt binaries read HEIC metadata but have no HEVC decoder. */
async function openHeic(fileContent: Buffer): Promise<Sharp> {
  const { data, width, height } = await heicPool.run(fileContent);
  return sharp(data, { raw: { width, height, channels: 4 } });
}

function throwUnreadablePhoto(cause?: unknown): never {
  throw new ApiException(
    'unreadable_photo',
    'The file is not a complete JPEG, PNG, HEIC, WebP or AVIF image.',
    { cause },
  );
}
