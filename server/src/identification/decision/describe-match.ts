import { sumBy } from 'es-toolkit';
import type { CatalogType } from '../../catalog/catalog-entries';
import type { PrintedName } from '../evidence/printed-names';
import type { TextLine } from '../observation/photo-observation';
import type { Features } from './choice-model';
import type { TypeRanking } from './choose-type';

/** Leaves room for a wrong type and for gaps in the catalog. */
const TYPE_FIT_FLOOR = 0.005;
const BACKGROUND_SALIENCY = 0.05;

/** The features that tell a name on the item from a misreading, a slogan or background text. */
export function describeMatch(name: PrintedName<unknown>, lines: TextLine[]): Features {
  return {
    isInCatalog: true,
    nameLength: Math.log(name.key.length / 5),
    errorRate: name.errorCount / name.key.length,
    isEmbedded: name.isEmbedded,
    isOrdinaryWord: name.isOrdinaryWord,
    isInSlogan: name.isInSlogan,
    isInBackground: name.line.saliency < BACKGROUND_SALIENCY,
    isNumber: /^\d+$/.test(name.key),
    coverage: name.coverage - 1,
    confidence: name.line.confidence - 1,
    saliency: name.line.saliency - 0.5,
    lineCount: Math.log(lines.length),
  };
}

/** The log probability that the item is of a type for which `isCompatible` holds. */
export function measureTypeFit(
  types: TypeRanking,
  isCompatible: (type: CatalogType) => boolean,
): number {
  return Math.log(
    TYPE_FIT_FLOOR +
      sumBy(types, ({ value, probability }) => (isCompatible(value.type) ? probability : 0)),
  );
}
