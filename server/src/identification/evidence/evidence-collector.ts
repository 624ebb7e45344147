import type { Catalog } from '../../catalog/catalog';
import type { CatalogBrand, CatalogModel, CatalogType } from '../../catalog/catalog-entries';
import { computeDotProduct } from '../../common/math';
import type { PhotoObservation, TextLine } from '../observation/photo-observation';
import { AppearanceMatcher, readImageClasses, type TypeAppearance } from './appearance-matcher';
import { type BrandShare, findCommonBrands } from './common-brands';
import { type CoverHeading, findCoverHeadings } from './cover-text';
import {
  findModelNumbers,
  isPackaging,
  isRatingPlate,
  type PrintedModelNumber,
} from './label-fields';
import { findIsbn } from './printed-facts';
import { listPhrases, type PrintedName, PrintedNameFinder } from './printed-names';
import { removeDuplicateLines } from './text-layout';
import { readTypeCues, type TypeCues } from './type-cues';
import { TypeWordScorer, type TypeWordScores } from './type-words';
import { ORDINARY_WORDS } from './vocabulary';

export type TypeEvidence = Pick<TypeCues, 'type' | 'lineage' | 'headNames'> &
  TypeAppearance &
  TypeWordScores & { commonBrands: BrandShare[] };

/** A photo's observation in the catalog's terms. Nothing in it depends on fitted coefficients. */
export interface PhotoEvidence extends Omit<
  PhotoObservation,
  'classLogits' | 'features' | 'textLines'
> {
  /** The classifier's features as a unit vector: the input of the fitted heads. */
  embedding: number[];
  sceneShare: number;

  types: TypeEvidence[];
  lines: TextLine[];
  brands: PrintedName<CatalogBrand>[];
  models: PrintedName<CatalogModel>[];
  modelNumbers: PrintedModelNumber[];
  headings: CoverHeading[];
  isbn: string | undefined;
  /** The photo shows a rating plate or a retail box rather than the item itself. */
  isLabelView: boolean;
}

export class EvidenceCollector {
  private readonly typeCues: TypeCues[];
  private readonly appearanceMatcher: AppearanceMatcher;
  private readonly wordScorer: TypeWordScorer;
  private readonly nameFinder: PrintedNameFinder;
  private readonly commonBrandsByType: Map<CatalogType, BrandShare[]>;

  constructor(catalog: Catalog) {
    this.typeCues = readTypeCues(catalog);
    this.appearanceMatcher = new AppearanceMatcher(readImageClasses(), this.typeCues);
    this.wordScorer = new TypeWordScorer(this.typeCues);
    this.nameFinder = new PrintedNameFinder(catalog, ORDINARY_WORDS);
    this.commonBrandsByType = findCommonBrands(catalog.models);
  }

  collectEvidence(observation: PhotoObservation): PhotoEvidence {
    const { classLogits, features, textLines, ...measurements } = observation;
    const lines = removeDuplicateLines(textLines);
    const isbn = findIsbn(observation.barcode, textLines);
    const phrases = listPhrases(textLines);
    const appearances = this.appearanceMatcher.matchTypes(classLogits);
    const wordScores = this.wordScorer.scoreTypes(phrases);
    return {
      ...measurements,
      embedding: createEmbedding(features),
      sceneShare: this.appearanceMatcher.measureSceneShare(classLogits),

      types: this.typeCues.map(({ type, lineage, headNames }, index) => ({
        type,
        lineage,
        headNames,
        commonBrands: this.commonBrandsByType.get(type) ?? [],
        ...appearances[index]!,
        ...wordScores[index]!,
      })),
      lines,
      brands: this.nameFinder.findBrands(phrases),
      models: this.nameFinder.findModels(phrases),
      modelNumbers: findModelNumbers(lines),
      headings: findCoverHeadings(lines),
      isbn,
      isLabelView:
        isRatingPlate(lines) || isPackaging(lines, observation.barcode !== null && !isbn),
    };
  }
}

/** The square root keeps a few strong features from dominating the distance between photos. */
function createEmbedding(features: number[]): number[] {
  const roots = features.map(Math.sqrt);
  const length = Math.sqrt(computeDotProduct(roots, roots)) || 1;
  return roots.map(root => root / length);
}
