import { describe, expect, it } from 'vitest';
import { findTextBoxes } from './find-text-boxes';

const MAP_EDGE = 100;

function findBoxesWhere(isText) {
  const values = Float32Array.from({ length: MAP_EDGE ** 2 }, (_, pixel) =>
    Number(isText(pixel % MAP_EDGE, Math.floor(pixel / MAP_EDGE))),
  );
  return findTextBoxes({ values, width: MAP_EDGE, height: MAP_EDGE });
}

describe('findTextBoxes', () => {
  it('centers a box on a horizontal line', () => {
    const boxes = findBoxesWhere((x, y) => x >= 20 && x < 60 && y >= 10 && y < 16);
    expect(boxes).toMatchObject([{ centerX: 40, centerY: 13, angle: 0 }]);
  });

  it('follows the angle of a slanted line', () => {
    const [box] = findBoxesWhere((x, y) => x > 10 && x < 90 && Math.abs(y - 10 - x / 2) < 3);
    expect(box.angle).toBeCloseTo(Math.atan(0.5), 1);
  });

  it('orients a vertical line along its long side', () => {
    const [box] = findBoxesWhere((x, y) => x >= 20 && x < 26 && y >= 10 && y < 70);
    expect(box.angle).toBeCloseTo(Math.PI / 2);
  });

  it('does not join lines across the left and right edges', () => {
    expect(findBoxesWhere((x, y) => (x < 20 || x >= 80) && y < 6)).toHaveLength(2);
  });

  it('ignores a component of a few pixels', () => {
    expect(findBoxesWhere((x, y) => x < 3 && y < 3)).toEqual([]);
  });
});
