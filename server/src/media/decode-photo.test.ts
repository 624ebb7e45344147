import { PHOTO_LONG_EDGE } from '@tagworth/contract';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { decodePhoto } from './decode-photo';

function createImage(width = 40, height = 20, background = '#808080') {
  return sharp({ create: { width, height, channels: 4, background } });
}

it.each([
  ['progressive JPEG', createImage().jpeg({ progressive: true })],
  ['CMYK JPEG', createImage().toColorspace('cmyk').jpeg()],
  ['grayscale JPEG', createImage().toColorspace('b-w').jpeg()],
  ['16-bit PNG', createImage().toColorspace('rgb16').png()],
  ['WebP', createImage().webp()],
  ['AVIF', createImage().avif()],
])('decodes a %s to three bytes per pixel', async (_format, image) => {
  expect((await decodePhoto(await image.toBuffer())).data).toHaveLength(40 * 20 * 3);
});

it('renders transparency as white', async () => {
  const { data } = await decodePhoto(await createImage(1, 1, '#00000000').png().toBuffer());
  expect([...data]).toEqual([255, 255, 255]);
});

it('shrinks a large photo to the long-edge limit', async () => {
  const image = await decodePhoto(await createImage(4000, 2000).jpeg().toBuffer());
  expect([image.width, image.height]).toEqual([PHOTO_LONG_EDGE, PHOTO_LONG_EDGE / 2]);
});

it('rejects a truncated JPEG', async () => {
  const jpeg = await createImage(1000, 1000).jpeg().toBuffer();
  await expect(decodePhoto(jpeg.subarray(0, jpeg.length / 2))).rejects.toMatchObject({
    code: 'unreadable_photo',
  });
});

it('rejects an SVG document', async () => {
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  await expect(decodePhoto(svg)).rejects.toMatchObject({ code: 'unreadable_photo' });
});
