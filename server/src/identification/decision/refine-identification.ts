import type { PhotoEvidence } from '../evidence/evidence-collector';
import type { Identification, IdentificationResult, ItemIdentity } from '../identification';
import { rankCandidates, type RankedCandidate, type Weights } from './choice-model';
import { chooseName, rankBrands, rankModels } from './choose-names';
import { listTypeCandidates, type TypeRanking } from './choose-type';
import type { Coefficients } from './coefficients';
import { collectFacts } from './collect-facts';
import { countLegibleLines, findQualityFault } from './find-refusal-cause';
import {
  listNameAlternatives,
  listTypeAlternatives,
  selectAlternatives,
} from './list-alternatives';

/** The type features that a label can supply. Its appearance says nothing about the item. */
const TEXT_FEATURE_NAMES = [
  'printedName',
  'typicalWords',
  'brandSupport',
  'modelSupport',
  'hasIsbn',
  'hasRatingPlate',
];
/** No labelled close-ups exist to calibrate a higher probability on. */
const MAX_TYPE_PROBABILITY = 0.95;
const BRAND_OVERRIDE_PROBABILITY = 0.85;
/** A close-up adds no other facts, so a color or an author that the seller removed stays removed. */
const LABEL_FACT_KEYS = ['size', 'isbn', 'barcode'];

/** Updates `previous` with the text of a close-up. What the seller typed or confirmed is kept. */
export function refineIdentification(
  previous: Identification,
  evidence: PhotoEvidence,
  { weights }: Coefficients,
): IdentificationResult {
  if (countLegibleLines(evidence) === 0 && !evidence.barcode) {
    return { status: 'not_identified', cause: findQualityFault(evidence.quality) ?? 'no_text' };
  }
  const refined = structuredClone(previous);

  const brandRanking = isSetBySeller(previous, 'brand')
    ? [{ value: previous.brand, probability: 1 }]
    : rankBrands(evidence, rerankTypes(previous, evidence, [], weights.type), weights.brand);
  const brands = chooseName(brandRanking);
  if (brands.accepted && canReplaceBrand(previous, brands.accepted.probability)) {
    setPrintedField(refined, 'brand', brands.accepted.value, brands.accepted.probability);
  }
  if (previous.brand && refined.brand !== previous.brand) {
    setPrintedField(refined, 'model', '', 1);
  }

  const types = rerankTypes(previous, evidence, brandRanking, weights.type);
  const { type } = types[0]!.value;
  const typeProbability = Math.min(types[0]!.probability, MAX_TYPE_PROBABILITY);
  if (type.id === previous.itemType) {
    refined.probabilities.itemType = Math.max(typeProbability, previous.probabilities.itemType);
  } else {
    setPrintedField(refined, 'itemType', type.id, typeProbability);
  }

  const item = { types, type, brand: refined.brand };
  const models = chooseName(rankModels(evidence, item, weights.model));
  if (models.accepted) {
    setPrintedField(refined, 'model', models.accepted.value.name, models.accepted.probability);
  }

  refined.alternatives = selectAlternatives(refined, [
    ...listTypeAlternatives(item, models.accepted?.value),
    ...listNameAlternatives(refined, brands.rejected, models.rejected),
  ]);
  const labelFacts = Object.entries(collectFacts(evidence, type, refined.model)).filter(([key]) =>
    LABEL_FACT_KEYS.includes(key),
  );
  refined.facts = { ...Object.fromEntries(labelFacts), ...previous.facts };
  return { status: 'identified', identification: refined };
}

/** An empty field is open to a label even when the seller submitted it that way. */
function isSetBySeller(identification: Identification, field: keyof ItemIdentity): boolean {
  return identification.sources[field] === 'seller' && identification[field] !== '';
}

/** A label also names suppliers, such as a sole's or a battery's, so an unsure reading replaces nothing. */
function canReplaceBrand(previous: Identification, probability: number): boolean {
  return (
    !previous.brand ||
    probability >= Math.min(previous.probabilities.brand, BRAND_OVERRIDE_PROBABILITY)
  );
}

function setPrintedField(
  target: Identification,
  field: keyof ItemIdentity,
  value: string,
  probability: number,
): void {
  if (isSetBySeller(target, field)) {
    return;
  }
  const earlierProbability = target[field] === value ? target.probabilities[field] : 0;
  target[field] = value;
  target.probabilities[field] = Math.max(probability, earlierProbability);
  target.sources[field] = value ? 'printed' : 'appearance';
}

/** Takes the earlier type probabilities as the prior, and the label's text as the evidence. */
function rerankTypes(
  previous: Identification,
  evidence: PhotoEvidence,
  brands: RankedCandidate<string>[],
  weights: Weights,
): TypeRanking {
  const priors = new Map(
    previous.alternatives.map(({ itemType, probability }) => [itemType, probability]),
  );
  priors.set(previous.itemType, previous.probabilities.itemType);
  const otherPrior = (1 - previous.probabilities.itemType) / evidence.types.length;
  const candidates = listTypeCandidates(evidence, {}, brands)
    .filter(
      ({ value }) => !isSetBySeller(previous, 'itemType') || value.type.id === previous.itemType,
    )
    .map(({ value, features }) => ({
      value,
      features: { ...features, logPrior: Math.log(priors.get(value.type.id) ?? otherPrior) },
    }));
  const textWeights = Object.fromEntries(
    TEXT_FEATURE_NAMES.map(name => [name, weights[name] ?? 0]),
  );
  return rankCandidates(candidates, { ...textWeights, logPrior: 1 });
}
