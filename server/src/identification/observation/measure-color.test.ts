import { describe, expect, it } from 'vitest';
import { classifyPixel, measureColor } from './measure-color';

const RED_AND_BLUE_IMAGE = {
  data: Uint8Array.from(
    [...Array(10).fill([220, 20, 20]), ...Array(10).fill([20, 60, 220])].flat(),
  ),
  width: 20,
  height: 1,
};

describe('classifyPixel', () => {
  it.each([
    ['black', 20, 20, 24],
    ['white', 240, 238, 235],
    ['gray', 128, 128, 130],
    ['red', 200, 30, 40],
    ['brown', 110, 70, 40],
    ['beige', 215, 195, 160],
    ['green', 40, 140, 60],
    ['navy', 20, 30, 80],
    ['pink', 245, 170, 190],
  ])('names %s', (color, red, green, blue) => {
    expect(classifyPixel(red, green, blue)).toBe(color);
  });
});

describe('measureColor', () => {
  it('takes the color of the salient area', async () => {
    expect(await measureColor(RED_AND_BLUE_IMAGE, { values: [0, 1], width: 2, height: 1 })).toBe(
      'blue',
    );
  });

  it('returns null when no color dominates', async () => {
    expect(
      await measureColor(RED_AND_BLUE_IMAGE, { values: [1, 1], width: 2, height: 1 }),
    ).toBeNull();
  });
});
