import { readImageClasses } from './evidence/appearance-matcher';
import type { PhotoObservation, TextBox, TextLine } from './observation/photo-observation';

// Builders for this directory's unit tests.

const IMAGE_CLASSES = readImageClasses();
const FEATURE_COUNT = 1280;

export function createBox(box: Partial<TextBox> = {}): TextBox {
  return { centerX: 0.5, centerY: 0.5, width: 0.3, height: 0.05, angle: 0, ...box };
}

export function createLine(text: string, box: Partial<TextBox> = {}): TextLine {
  return { text, confidence: 0.98, saliency: 0.9, box: createBox(box) };
}

/** Lines from top to bottom, too far apart to form a block. The first is the largest. */
export function createLines(...texts: string[]): TextLine[] {
  return texts.map((text, index) =>
    createLine(text, { centerY: 0.1 + 0.12 * index, height: index === 0 ? 0.06 : 0.05 }),
  );
}

/** A well-lit photo in which the classifier clearly sees `className`. */
export function createObservation(
  className: string,
  overrides: Partial<PhotoObservation> = {},
): PhotoObservation {
  return {
    classLogits: IMAGE_CLASSES.map(({ name }) => (name === className ? 9 : 0)),
    features: new Array<number>(FEATURE_COUNT).fill(1),
    textLines: [],
    barcode: null,
    color: null,
    crackActivation: 0,
    quality: { peakLuminance: 230, sharpness: 0.7, contrast: 50 },
    ...overrides,
  };
}
