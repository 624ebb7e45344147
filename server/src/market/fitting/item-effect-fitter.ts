import {
  getBrandLogFactor,
  getCatalogLevel,
  getCatalogLogPrice,
} from '../../pricing/catalog-prior';
import { FeatureMap } from '../../pricing/feature-map';
import { getConditionEffect, getFactEffect } from '../../pricing/item-effects';
import { type Coefficients, createFeature, type Feature } from '../../pricing/linear-model';
import { getBrandEffect } from '../../pricing/market-effects';
import { getWordEffect } from '../../pricing/word-effect';
import { MIN_PUBLISHED_RECORD_COUNT } from '../guide/publication-rules';
import type { MatchedRecord } from '../record-matcher';
import { RidgeRegression, type TrainingRow } from './ridge-regression';

const EFFECT_PENALTIES = {
  condition: 60,
  categoryCondition: 60,
  groupCondition: 60,
  fact: 10,
  brand: 5,
  pack: 20,
  detail: 20,
  word: 20,
  categoryWord: 20,
  groupWord: 20,
  typeWord: 20,
  brandWord: 20,
  wordPair: 15,
};

/** These absorb each source's price level during the fit, and are then discarded. */
const NUISANCE_PENALTIES = { source: 1, sourceType: 12, sourceBrand: 8, sourceModel: 2 };

const ASKING_PRICE_WEIGHT = 0.5;
/** Smaller coefficients would enlarge the guide and change no price noticeably. */
const MIN_COEFFICIENT = 0.008;

/** Fits the effects of condition, facts, words and brands, by comparing records within a source. */
export class ItemEffectFitter {
  private readonly regression: RidgeRegression<MatchedRecord>;

  constructor(records: readonly MatchedRecord[]) {
    this.regression = new RidgeRegression(records.filter(isComparable), createTrainingRow, {
      penalties: { ...EFFECT_PENALTIES, ...NUISANCE_PENALTIES },
      minRowCount: MIN_PUBLISHED_RECORD_COUNT,
      huberThreshold: 0.4,
      sweepCount: 8,
    });
  }

  fitEffects(isIncluded: (matched: MatchedRecord) => boolean): Coefficients {
    return new FeatureMap(
      this.regression
        .fitCoefficients(isIncluded)
        .filter(
          ([{ family }, coefficient]) =>
            family in EFFECT_PENALTIES && Math.abs(coefficient) >= MIN_COEFFICIENT,
        ),
    );
  }
}

/** Lots are no evidence for one item, but they show what the words for a lot are worth. */
function isComparable({ record, match }: MatchedRecord): boolean {
  return (
    record.kind !== 'retail' && (match.exclusionCause === null || match.exclusionCause === 'lot')
  );
}

function createTrainingRow(matched: MatchedRecord): TrainingRow {
  const { record, item, description, condition = 'good', unitLogPrice } = matched;
  const effects = [
    getConditionEffect(item, condition),
    getFactEffect(item, description.knownFacts),
    getWordEffect(item, description),
    getBrandEffect(item),
  ];
  const priorLogPrice = effects.reduce((sum, { prior }) => sum + prior, getCatalogLogPrice(item));
  return {
    target: unitLogPrice - priorLogPrice,
    weight: record.kind === 'sold' ? 1 : ASKING_PRICE_WEIGHT,
    features: listNuisanceFeatures(matched).concat(...effects.map(effect => effect.features)),
  };
}

function listNuisanceFeatures({ record, item, condition }: MatchedRecord): Feature[] {
  const { source, marketplace, kind } = record;
  const { type, brandKey, modelKey } = item;
  const features = [
    createFeature('source', source, `${marketplace}/${kind}/${getCatalogLevel(item)}`),
  ];
  if (!condition) {
    features.push(createFeature('source', source, 'noCondition'));
  }
  if (item.model) {
    return [
      ...features,
      createFeature('sourceModel', source, `${type.id}/${brandKey}/${modelKey}`),
    ];
  }
  return [
    ...features,
    createFeature('source', source, 'brandFactor', getBrandLogFactor(item)),
    createFeature('sourceType', source, type.id),
    createFeature('sourceBrand', source, `${type.id}/${brandKey}`),
  ];
}
