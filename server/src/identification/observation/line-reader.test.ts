import { describe, expect, it } from 'vitest';
import { createBox } from '../observation-fixtures';
import { LineReader } from './line-reader';

const CLEAR_READING = { text: 'PHILIPS', confidence: 0.99 };

describe('LineReader', () => {
  it('turns an upside-down line around', async () => {
    const reader = new LineReader(async box =>
      box.angle === 0 ? { text: 'SdI7IHd', confidence: 0.6 } : CLEAR_READING,
    );
    await reader.readBoxes([createBox()], 100);
    expect(reader.readings).toMatchObject([{ text: 'PHILIPS', box: { angle: Math.PI } }]);
  });

  it('spends a limited length on the tallest line', async () => {
    const reader = new LineReader(async () => CLEAR_READING);
    await reader.readBoxes(
      [createBox({ width: 50, height: 10 }), createBox({ width: 200, height: 40 })],
      6,
    );
    expect(reader.readings).toMatchObject([{ box: { height: 40 } }]);
  });

  it('skips a line that an earlier pass read clearly', async () => {
    const reader = new LineReader(async () => CLEAR_READING);
    await reader.readBoxes([createBox()], 100);
    await reader.readBoxes([createBox()], 100);
    expect(reader.readings).toHaveLength(1);
  });

  it('recovers a clipped first letter with a wider box', async () => {
    const box = createBox();
    const reader = new LineReader(async ({ width }) => ({
      text: width > box.width ? 'PHILIPS' : 'HILIPS',
      confidence: 0.99,
    }));
    await reader.readBoxes([box], 100);
    await reader.rereadShortLines();
    expect(reader.readings.map(reading => reading.text)).toEqual(['HILIPS', 'PHILIPS']);
  });
});
