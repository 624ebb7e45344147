import { maxBy, sumBy } from 'es-toolkit';
import type { Grid } from './image-operations';
import type { TextBox } from './photo-observation';

type Point = [x: number, y: number];

const PIXEL_THRESHOLD = 0.25;
const MIN_MEAN_PROBABILITY = 0.5;
const MIN_PIXEL_COUNT = 16;
/** The detector marks a shrunken core of each line. This ratio grows it back, as in PaddleOCR. */
const EXPANSION_RATIO = 1.7;
/** A less elongated box may hold a single tall character, so it is read upright. */
const MIN_VERTICAL_ASPECT_RATIO = 1.5;
const CANDIDATE_ANGLES = Array.from({ length: 90 }, (_, index) => ((index - 45) * Math.PI) / 180);

/** Turns the detector's text probability map into one box per line, in the map's pixels. */
export function findTextBoxes(probabilities: Grid): TextBox[] {
  return findComponents(probabilities)
    .filter(pixels => pixels.length >= MIN_PIXEL_COUNT)
    .filter(
      pixels =>
        sumBy(pixels, pixel => probabilities.values[pixel]!) / pixels.length >=
        MIN_MEAN_PROBABILITY,
    )
    .map(pixels => findOutline(pixels, probabilities.width))
    .map(outline => expandBox(alignWithLongSide(fitMinimumAreaBox(outline))));
}

/** Flood-fills the 4-connected components of the pixels above the threshold. */
function findComponents({ values, width }: Grid): number[][] {
  const isUnvisited = new Uint8Array(values.length);
  for (let pixel = 0; pixel < values.length; pixel++) {
    isUnvisited[pixel] = Number(values[pixel]! >= PIXEL_THRESHOLD);
  }
  const components: number[][] = [];
  for (let seed = isUnvisited.indexOf(1); seed >= 0; seed = isUnvisited.indexOf(1, seed)) {
    const component = [seed];
    isUnvisited[seed] = 0;
    // The array is also the queue: iteration reaches the pixels that are pushed below.
    for (const pixel of component) {
      const column = pixel % width;
      const left = column > 0 ? pixel - 1 : pixel;
      const right = column < width - 1 ? pixel + 1 : pixel;
      for (const neighbor of [left, right, pixel - width, pixel + width]) {
        if (isUnvisited[neighbor]) {
          isUnvisited[neighbor] = 0;
          component.push(neighbor);
        }
      }
    }
    components.push(component);
  }
  return components;
}

/** The first and last pixel of each row, which include every vertex of the convex hull. */
function findOutline(pixels: number[], mapWidth: number): Point[] {
  const spansByRow = new Map<number, [first: number, last: number]>();
  for (const pixel of pixels) {
    const row = Math.floor(pixel / mapWidth);
    const column = pixel % mapWidth;
    const [first, last] = spansByRow.get(row) ?? [column, column];
    spansByRow.set(row, [Math.min(first, column), Math.max(last, column)]);
  }
  return [...spansByRow].flatMap(([row, span]) =>
    span.map((column): Point => [column + 0.5, row + 0.5]),
  );
}

function fitMinimumAreaBox(points: Point[]): TextBox {
  const boxes = CANDIDATE_ANGLES.map(angle => fitBoxAtAngle(points, angle));
  return maxBy(boxes, box => -box.width * box.height)!;
}

function fitBoxAtAngle(points: Point[], angle: number): TextBox {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  const along = measureRange(points.map(([x, y]) => x * cosine + y * sine));
  const across = measureRange(points.map(([x, y]) => y * cosine - x * sine));
  return {
    centerX: along.center * cosine - across.center * sine,
    centerY: along.center * sine + across.center * cosine,
    width: along.length,
    height: across.length,
    angle,
  };
}

function measureRange(pixelCenters: number[]): { center: number; length: number } {
  const minimum = Math.min(...pixelCenters);
  const maximum = Math.max(...pixelCenters);
  return { center: (minimum + maximum) / 2, length: maximum - minimum + 1 };
}

function alignWithLongSide(box: TextBox): TextBox {
  return box.height >= box.width * MIN_VERTICAL_ASPECT_RATIO
    ? { ...box, width: box.height, height: box.width, angle: box.angle + Math.PI / 2 }
    : box;
}

function expandBox(box: TextBox): TextBox {
  const margin = (box.width * box.height * EXPANSION_RATIO) / (2 * (box.width + box.height));
  return { ...box, width: box.width + 2 * margin, height: box.height + 2 * margin };
}
