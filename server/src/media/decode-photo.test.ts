import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PHOTO_LONG_EDGE } from '@tagworth/contract';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { decodePhoto } from './decode-photo';

// Made with: convert -size 64x64 xc:red xc:blue +append -depth 8 red-blue.heic
const RED_BLUE_HEIC = readFileSync(path.join(__dirname, '../../test/fixtures/red-blue.heic'));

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

it('decodes the colors of a HEIC image', async () => {
  const { data, width, height } = await decodePhoto(RED_BLUE_HEIC);
  const roundChannels = pixel => [...pixel].map(channel => Math.round(channel / 255));

  expect([width, height]).toEqual([128, 64]);
  expect(roundChannels(data.subarray(0, 3))).toEqual([1, 0, 0]);
  expect(roundChannels(data.subarray(-3))).toEqual([0, 0, 1]);
});

it('rejects a truncated HEIC image', async () => {
  await expect(decodePhoto(RED_BLUE_HEIC.subarray(0, -20))).rejects.toMatchObject({
    code: 'unreadable_photo',
  });
});
