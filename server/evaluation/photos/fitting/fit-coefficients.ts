import type { Coefficients } from '../../../src/identification/decision/coefficients';
import { isItemPhoto, type LabelledPhoto } from '../labelled-photos';
import { fitDecisionWeights } from './fit-decision-weights';
import { fitHeads, type FittedHeads } from './fit-heads';

/** A head fitted to fewer items would only memorize their photos. */
const MIN_ITEMS_PER_HEAD = 3;

/** Fits the heads, then each decision's weights on head scores that are held out by item. */
export function fitCoefficients(photos: LabelledPhoto[]): Coefficients {
  const headFits = [
    fitPhotoHeads(photos, ({ label }) => (label.category === 'none' ? ['noItem'] : [])),
    fitPhotoHeads(photos.filter(isItemPhoto), listLabelHeadNames),
  ];
  const scoredPhotos = photos.map(photo => ({
    ...photo,
    headScores: Object.assign(
      {},
      ...headFits.map(fit =>
        fit.scoreHeldOut({ group: photo.label.group, embedding: photo.evidence.embedding }),
      ),
    ),
  }));
  return {
    weights: fitDecisionWeights(scoredPhotos),
    heads: Object.assign({}, ...headFits.map(fit => fit.heads)),
  };
}

function fitPhotoHeads(
  photos: LabelledPhoto[],
  listPositiveNames: (photo: LabelledPhoto) => string[],
): FittedHeads {
  const examples = photos.map(photo => ({
    group: photo.label.group,
    embedding: photo.evidence.embedding,
    positiveNames: listPositiveNames(photo),
  }));
  const countItems = (name: string) =>
    new Set(
      examples
        .filter(example => example.positiveNames.includes(name))
        .map(example => example.group),
    ).size;
  const names = [...new Set(examples.flatMap(example => example.positiveNames))];
  return fitHeads(examples, names.filter(name => countItems(name) >= MIN_ITEMS_PER_HEAD).sort());
}

function listLabelHeadNames({ label, labelType, evidence }: LabelledPhoto): string[] {
  const typeEvidence = evidence.types.find(({ type }) => type === labelType);
  return typeEvidence ? Object.values(typeEvidence.headNames) : [`category:${label.category}`];
}
