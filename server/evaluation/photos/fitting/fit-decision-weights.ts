import { quantile } from 'simple-statistics';
import type { CatalogType } from '../../../src/catalog/catalog-entries';
import {
  describeCracks,
  hasGlassScreen,
} from '../../../src/identification/decision/assess-condition';
import { listBrandCandidates } from '../../../src/identification/decision/brand-candidates';
import {
  type Candidate,
  type Features,
  rankCandidates,
  type RankedCandidate,
  scoreFeatures,
  type Weights,
} from '../../../src/identification/decision/choice-model';
import { chooseName, rankBrands } from '../../../src/identification/decision/choose-names';
import {
  chooseType,
  describeTypeChoice,
  listTypeCandidates,
  type TypeRanking,
} from '../../../src/identification/decision/choose-type';
import type {
  DecisionWeights,
  HeadScores,
} from '../../../src/identification/decision/coefficients';
import { describeScene } from '../../../src/identification/decision/find-refusal-cause';
import { listModelCandidates } from '../../../src/identification/decision/model-candidates';
import type { TypeEvidence } from '../../../src/identification/evidence/evidence-collector';
import { isDamaged, isSameBrand, isSameModel } from '../compare-labels';
import { isItemPhoto, type LabelledPhoto } from '../labelled-photos';
import { addEmptyOption, type Choice, fitWeights } from './fit-weights';
import { WEIGHT_PRIORS } from './weight-priors';

const TYPE_SHORTLIST_SHARE = 0.12;
const PRIOR_TYPE_WEIGHTS = Object.fromEntries(
  Object.entries(WEIGHT_PRIORS.type).map(([name, [mean]]) => [name, mean]),
);

type ScoredPhoto = LabelledPhoto & { headScores: HeadScores };
type BrandedPhoto = ScoredPhoto & { brands: RankedCandidate<string>[] };
type TypedPhoto = BrandedPhoto & { types: TypeRanking };

/** Fits the decisions in the order in which identification makes them. */
export function fitDecisionWeights(scoredPhotos: ScoredPhoto[]): DecisionWeights {
  const firstPass = fitTypeWeights(scoredPhotos.map(photo => ({ ...photo, brands: [] })));
  const brand = fitWeights(
    firstPass.photos.filter(({ label }) => label.brand).map(createBrandChoice),
    WEIGHT_PRIORS.brand,
  );
  const { weights: type, photos } = fitTypeWeights(
    firstPass.photos.map(photo => ({
      ...photo,
      brands: rankBrands(photo.evidence, photo.types, brand),
    })),
  );

  const calibrationChoices = photos
    .filter(photo => isItemPhoto(photo) && photo.labelType)
    .map(createCalibrationChoice);
  const modelChoices = photos.filter(({ label }) => label.model).flatMap(createModelChoices);
  const sceneChoices = photos.map(({ evidence, headScores, label }) =>
    createBinaryChoice(describeScene(evidence, headScores), label.category === 'none'),
  );
  const crackChoices = photos
    .filter(({ labelType }) => labelType && hasGlassScreen(labelType))
    .map(({ evidence, label }) =>
      createBinaryChoice(describeCracks(evidence), isDamaged(label.condition)),
    );
  return {
    noItem: fitWeights(sceneChoices, WEIGHT_PRIORS.noItem),
    type,
    typeCalibration: fitWeights(calibrationChoices, WEIGHT_PRIORS.typeCalibration),
    brand,
    model: fitWeights(modelChoices, WEIGHT_PRIORS.model),
    crack: fitWeights(crackChoices, WEIGHT_PRIORS.crack),
  };
}

function fitTypeWeights(photos: BrandedPhoto[]): { weights: Weights; photos: TypedPhoto[] } {
  const entries = photos.map(photo => ({
    photo,
    candidates: listTypeCandidates(photo.evidence, photo.headScores, photo.brands),
  }));
  const choices = entries
    .filter(({ photo }) => isItemPhoto(photo))
    .map(({ photo, candidates }) => createTypeChoice(photo, candidates));
  const weights = fitWeights(choices, WEIGHT_PRIORS.type);
  return {
    weights,
    photos: entries.map(({ photo, candidates }) => ({
      ...photo,
      types: rankCandidates(candidates, weights),
    })),
  };
}

/** Drops the incorrect types that are far behind under the prior weights, to speed up the fit. */
function createTypeChoice(photo: LabelledPhoto, candidates: Candidate<TypeEvidence>[]): Choice {
  const scores = candidates.map(({ features }) => scoreFeatures(features, PRIOR_TYPE_WEIGHTS));
  const minScore = quantile(scores, 1 - TYPE_SHORTLIST_SHARE);
  return candidates
    .map(({ value, features }) => ({ features, isCorrect: matchesLabel(value.lineage, photo) }))
    .filter((option, index) => option.isCorrect || scores[index]! >= minScore);
}

function createCalibrationChoice(photo: TypedPhoto): Choice {
  const { type, lineage } = chooseType(photo.types);
  return createBinaryChoice(describeTypeChoice(photo.types, type), matchesLabel(lineage, photo));
}

function createBrandChoice({ evidence, types, label }: TypedPhoto): Choice {
  return addEmptyOption(
    listBrandCandidates(evidence, types).map(({ value, features }) => ({
      features,
      isCorrect: isSameBrand(value, label.brand),
    })),
  );
}

function createModelChoices({ evidence, types, brands, label }: TypedPhoto): Choice[] {
  const item = {
    types,
    type: chooseType(types).type,
    brand: chooseName(brands).accepted?.value ?? '',
  };
  return listModelCandidates(evidence, item).map(({ value, features }) =>
    createBinaryChoice(features, isSameModel(value.name, label)),
  );
}

/** Where the label names no catalog type, any type of its category matches. */
function matchesLabel(lineage: CatalogType[], { label, labelType }: LabelledPhoto): boolean {
  return labelType ? lineage.includes(labelType) : lineage[0]?.category === label.category;
}

function createBinaryChoice(features: Features, isCorrect: boolean): Choice {
  return addEmptyOption([{ features, isCorrect }]);
}
