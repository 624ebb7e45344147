import type { NotIdentifiedCause } from '@tagworth/contract';
import type { PhotoEvidence } from '../evidence/evidence-collector';
import type { PhotoQuality } from '../observation/photo-observation';
import { type Features, predictProbability, type Weights } from './choice-model';
import type { HeadScores } from './coefficients';

const NO_ITEM_THRESHOLD = 0.55;
const MIN_PEAK_LUMINANCE = 40;
const MIN_SHARPNESS = 0.25;
/** A frame with less contrast has no edges whose sharpness could be measured. */
const MIN_MEASURABLE_CONTRAST = 12;
const LEGIBLE_CONFIDENCE = 0.85;

export function describeScene(evidence: PhotoEvidence, headScores: HeadScores): Features {
  return {
    bias: 1,
    noItemHead: headScores.noItem ?? 0,
    sceneShare: evidence.sceneShare,
    typeLikelihood: Math.max(...evidence.types.map(type => type.likelihood)),
    contrast: Math.log((evidence.quality.contrast + 1) / 50),
    legibleLines: Math.log1p(countLegibleLines(evidence)),
    printedBrand: Math.max(0, ...evidence.brands.map(brand => brand.reliability)),
    hasBarcode: evidence.barcode !== null,
  };
}

/** Returns why the photo shows nothing to sell, or null when it shows an item. */
export function findRefusalCause(
  evidence: PhotoEvidence,
  headScores: HeadScores,
  weights: Weights,
): NotIdentifiedCause | null {
  const qualityFault = findQualityFault(evidence.quality);
  if (qualityFault && countLegibleLines(evidence) === 0 && !evidence.barcode) {
    return qualityFault;
  }
  const isEmptyScene =
    predictProbability(describeScene(evidence, headScores), weights) >= NO_ITEM_THRESHOLD;
  return isEmptyScene ? 'no_item' : null;
}

export function findQualityFault(quality: PhotoQuality): 'too_dark' | 'blurred' | null {
  if (quality.peakLuminance < MIN_PEAK_LUMINANCE) {
    return 'too_dark';
  }
  return quality.contrast >= MIN_MEASURABLE_CONTRAST && quality.sharpness < MIN_SHARPNESS
    ? 'blurred'
    : null;
}

export function countLegibleLines({ lines }: PhotoEvidence): number {
  return lines.filter(line => line.confidence >= LEGIBLE_CONFIDENCE && line.text.length >= 3)
    .length;
}
