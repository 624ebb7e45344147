import { maxBy } from 'es-toolkit';
import { groupBy } from '../../src/common/grouping';
import { identifyFromEvidence } from '../../src/identification/decision/identify-from-evidence';
import type { Coefficients } from '../../src/identification/decision/coefficients';
import type { Identification } from '../../src/identification/identification';
import { fitCoefficients } from './fitting/fit-coefficients';
import type { LabelledPhoto } from './labelled-photos';

const FOLD_COUNT = 10;

export interface Outcome extends LabelledPhoto {
  /** Undefined when the photo was refused. */
  identification: Identification | undefined;
}

export function identifyPhotos(photos: LabelledPhoto[], coefficients: Coefficients): Outcome[] {
  return photos.map(photo => {
    const result = identifyFromEvidence(photo.evidence, coefficients);
    return {
      ...photo,
      identification: result.status === 'identified' ? result.identification : undefined,
    };
  });
}

/** Identifies each photo with coefficients that were fitted without any photo that shares its `column`. */
export function crossValidate(photos: LabelledPhoto[], column: 'group' | 'source_repo'): Outcome[] {
  return splitIntoFolds(photos, photo => photo.label[column]).flatMap(fold =>
    identifyPhotos(fold, fitCoefficients(photos.filter(photo => !fold.includes(photo)))),
  );
}

/** Splits into folds of similar size, keeping the items with one key together. */
export function splitIntoFolds<Item>(items: Item[], getKey: (item: Item) => string): Item[][] {
  const folds = Array.from({ length: FOLD_COUNT }, (): Item[] => []);
  const groups = [...groupBy(items, getKey).values()].sort(
    (left, right) => right.length - left.length,
  );
  for (const group of groups) {
    maxBy(folds, fold => -fold.length)!.push(...group);
  }
  return folds;
}
