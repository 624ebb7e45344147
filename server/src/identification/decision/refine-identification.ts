import type { PhotoEvidence } from '../evidence/evidence-collector';
import type { Identification, IdentificationResult } from '../identification';
import { rankCandidates } from './choice-model';
import { chooseBrand, chooseModel } from './choose-names';
import { listTypeCandidates, type TypeRanking } from './choose-type';
import type { Coefficients, DecisionWeights } from './coefficients';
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
];
/** No labelled close-ups exist to calibrate a higher probability on. */
const MAX_TYPE_PROBABILITY = 0.95;

/** Updates `previous` with the text of a close-up. Fields that the seller set are kept. */
export function refineIdentification(
  previous: Identification,
  evidence: PhotoEvidence,
  { weights }: Coefficients,
): IdentificationResult {
  if (countLegibleLines(evidence) === 0 && !evidence.barcode) {
    return { status: 'not_identified', cause: findQualityFault(evidence.quality) ?? 'no_text' };
  }
  const refined = structuredClone(previous);
  const isEditable = (field: 'itemType' | 'brand' | 'model') =>
    previous.sources[field] !== 'seller' || previous[field] === '';
  const setField = (field: 'itemType' | 'brand' | 'model', value: string, probability: number) => {
    if (isEditable(field)) {
      const isConfirmation = refined[field] === value;
      refined.probabilities[field] = Math.max(
        probability,
        isConfirmation ? refined.probabilities[field] : 0,
      );
      refined[field] = value;
      refined.sources[field] = value ? 'printed' : 'appearance';
    }
  };

  const types = rankTypes(previous, evidence, weights);
  const {
    value: { type },
    probability: typeProbability,
  } = types[0]!;
  setField('itemType', type.id, Math.min(typeProbability, MAX_TYPE_PROBABILITY));

  const brands = chooseBrand(evidence, types, weights.brand);
  if (brands.accepted) {
    setField('brand', brands.accepted.value, brands.accepted.probability);
  }
  if (previous.brand && refined.brand !== previous.brand) {
    setField('model', '', 1);
  }
  const item = { types, type, brand: refined.brand };
  const models = chooseModel(evidence, item, weights.model);
  if (models.accepted) {
    setField('model', models.accepted.value.name, models.accepted.probability);
  }
  refined.alternatives = selectAlternatives([
    ...(isEditable('itemType') ? listTypeAlternatives(item, models) : []),
    ...listNameAlternatives(refined, brands.rejected, models.rejected),
  ]);
  refined.facts = {
    ...collectFacts({ ...evidence, color: null }, type, refined.model),
    ...previous.facts,
  };
  return { status: 'identified', identification: refined };
}

function rankTypes(
  previous: Identification,
  evidence: PhotoEvidence,
  weights: DecisionWeights,
): TypeRanking {
  const candidates = listTypeCandidates(evidence, {});
  const priors = new Map(
    previous.alternatives.map(({ itemType, probability }) => [itemType, probability]),
  );
  priors.set(previous.itemType, previous.probabilities.itemType);
  const otherPrior = (1 - previous.probabilities.itemType) / candidates.length;
  const textWeights = Object.fromEntries(
    TEXT_FEATURE_NAMES.map(name => [name, weights.type[name] ?? 0]),
  );
  return rankCandidates(
    candidates
      .filter(
        ({ value }) =>
          previous.sources.itemType !== 'seller' || value.type.id === previous.itemType,
      )
      .map(({ value, features }) => ({
        value,
        features: { ...features, logPrior: Math.log(priors.get(value.type.id) ?? otherPrior) },
      })),
    { ...textWeights, logPrior: 1 },
  );
}
