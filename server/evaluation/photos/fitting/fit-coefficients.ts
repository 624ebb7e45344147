import { describeWear } from '../../../src/identification/decision/assess-condition';
import { listBrandCandidates } from '../../../src/identification/decision/brand-candidates';
import {
  type Candidate,
  type Features,
  rankCandidates,
} from '../../../src/identification/decision/choice-model';
import { chooseBrand } from '../../../src/identification/decision/choose-names';
import {
  chooseType,
  describeTypeChoice,
  listHeadNames,
  listTypeCandidates,
} from '../../../src/identification/decision/choose-type';
import type {
  Coefficients,
  DecisionWeights,
  HeadScores,
} from '../../../src/identification/decision/coefficients';
import { describeScene } from '../../../src/identification/decision/find-refusal-cause';
import { listModelCandidates } from '../../../src/identification/decision/model-candidates';
import type { TypeEvidence } from '../../../src/identification/evidence/evidence-collector';
import { isDamaged, isSameBrand, isSameModel } from '../compare-labels';
import { isItemPhoto, type LabelledPhoto } from '../labelled-photos';
import { fitHeads, type FittedHeads } from './fit-heads';
import { addEmptyOption, type Choice, fitWeights } from './fit-weights';
import { WEIGHT_PRIORS } from './weight-priors';

/** A head fitted to fewer items would only memorize their photos. */
const MIN_ITEMS_PER_HEAD = 3;

type ScoredPhoto = LabelledPhoto & { headScores: HeadScores };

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
  return [
    ...(typeEvidence ? listHeadNames(typeEvidence) : [`category:${label.category}`]),
    ...(isDamaged(label.condition) ? ['damage'] : []),
  ];
}

function fitDecisionWeights(photos: ScoredPhoto[]): DecisionWeights {
  const typeChoices = photos
    .filter(isItemPhoto)
    .map(photo =>
      markCorrect(listTypeCandidates(photo.evidence, photo.headScores), value =>
        matchesLabel(value, photo),
      ),
    );
  const type = fitWeights(typeChoices, WEIGHT_PRIORS.type);
  const typedPhotos = photos.map(photo => {
    const types = rankCandidates(listTypeCandidates(photo.evidence, photo.headScores), type);
    return { ...photo, types, typeChoice: chooseType(types) };
  });

  const brandChoices = typedPhotos
    .filter(({ label }) => label.brand)
    .map(({ evidence, types, label }) =>
      markCorrect(listBrandCandidates(evidence, types), name => isSameBrand(name, label.brand)),
    );
  const brand = fitWeights(brandChoices.map(addEmptyOption), WEIGHT_PRIORS.brand);

  const modelChoices = typedPhotos
    .filter(({ label }) => label.model)
    .map(({ evidence, types, typeChoice, label }) => {
      const item = {
        types,
        type: typeChoice.type,
        brand: chooseBrand(evidence, types, brand).accepted?.value ?? '',
      };
      return markCorrect(listModelCandidates(evidence, item), ({ name }) =>
        isSameModel(name, label),
      );
    });
  const calibrationChoices = typedPhotos
    .filter(photo => isItemPhoto(photo) && photo.labelType)
    .map(photo =>
      createBinaryChoice(
        describeTypeChoice(photo.types, photo.typeChoice),
        matchesLabel(photo.typeChoice, photo),
      ),
    );
  const sceneChoices = photos.map(({ evidence, headScores, label }) =>
    createBinaryChoice(describeScene(evidence, headScores), label.category === 'none'),
  );
  const damageChoices = photos
    .filter(isItemPhoto)
    .map(({ headScores, label }) =>
      createBinaryChoice(describeWear(headScores), isDamaged(label.condition)),
    );

  return {
    noItem: fitWeights(sceneChoices, WEIGHT_PRIORS.noItem),
    type,
    typeCalibration: fitWeights(calibrationChoices, WEIGHT_PRIORS.typeCalibration),
    brand,
    model: fitWeights(modelChoices.map(addEmptyOption), WEIGHT_PRIORS.model),
    damage: fitWeights(damageChoices, WEIGHT_PRIORS.damage),
  };
}

/** Where the label names no catalog type, any type of its category matches. */
function matchesLabel(
  { type, lineage }: TypeEvidence,
  { label, labelType }: LabelledPhoto,
): boolean {
  return labelType ? lineage.includes(labelType) : type.category === label.category;
}

function markCorrect<Value>(
  candidates: Candidate<Value>[],
  isCorrect: (value: Value) => boolean,
): Choice {
  return candidates.map(({ value, features }) => ({ features, isCorrect: isCorrect(value) }));
}

function createBinaryChoice(features: Features, isCorrect: boolean): Choice {
  return addEmptyOption([{ features, isCorrect }]);
}
