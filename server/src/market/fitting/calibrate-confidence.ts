import { MARKETPLACE_NAMES } from '@tagworth/contract';
import { chunk, linearRegression, logit, median } from 'simple-statistics';
import { clamp } from 'es-toolkit';
import { groupBy } from '../../common/grouping';
import { CONFIDENCE_INTERCEPT, CONFIDENCE_SLOPE } from '../../pricing/confidence';
import { FeatureMap } from '../../pricing/feature-map';
import { evaluateState } from '../../pricing/item-effects';
import {
  type Coefficients,
  type Effect,
  evaluateEffect,
  getWeightedMean,
} from '../../pricing/linear-model';
import { MarketEvidence } from '../../pricing/market-evidence';
import { predictPrice } from '../../pricing/predict-price';
import { convertMonthToYear } from '../guide/price-guide';
import type { MatchedRecord, StoredRecord } from '../record-matcher';
import type { Fold } from './guide-fitter';
import { RidgeRegression } from './ridge-regression';

/** The error of one prediction for a sale that the guide was not fitted on. */
export interface HeldOutError {
  record: StoredRecord;
  absoluteLogError: number;
  spreadEffect: Effect;
  weight: number;
}

/** A source with more held-out sales than this in one fold gains no more weight. */
const MAX_SOURCE_WEIGHT = 600;
/** A scan often has no descriptive words, so every third sale is predicted without its title's. */
const WORDLESS_INTERVAL = 3;
const MIN_LOG_ERROR = 0.005;
const CALIBRATION_BIN_COUNT = 20;
const LISTING_MARKETPLACES = new Set(Object.values(MARKETPLACE_NAMES));

export function measureHeldOutErrors({ guide, heldOutSales }: Fold): HeldOutError[] {
  const market = new MarketEvidence(guide);
  const salesBySource = groupBy(heldOutSales, ({ record }) => record.source);
  return [...salesBySource.values()].flatMap(sales => measureSourceErrors(sales, market));
}

function measureSourceErrors(sales: MatchedRecord[], market: MarketEvidence): HeldOutError[] {
  const errors = sales.map(
    ({ record, item, description, condition = 'good', unitLogPrice }, index) => {
      const words = index % WORDLESS_INTERVAL === 0 ? [] : description.words;
      const saleYear = convertMonthToYear(record.month);
      const { goodLogPrice, facts, spreadEffect } = predictPrice(
        item,
        { ...description, words },
        market,
        saleYear,
      );
      const stateEffect = evaluateState(item, condition, facts.working, market.coefficients);
      return { record, spreadEffect, logError: goodLogPrice + stateEffect - unitLogPrice };
    },
  );

  const medianLogError = median(errors.map(({ logError }) => logError));
  return errors.map(({ record, spreadEffect, logError }) => {
    // An auction house's price level is no error in a price for the marketplaces that sellers use.
    const offset = LISTING_MARKETPLACES.has(record.marketplace) ? 0 : medianLogError;
    return {
      record,
      spreadEffect,
      absoluteLogError: Math.abs(logError - offset),
      weight: Math.min(1, MAX_SOURCE_WEIGHT / sales.length),
    };
  });
}

/** Fits the coefficients of the range's width and of the confidence score. */
export function calibrateConfidence(errors: readonly HeldOutError[]): Coefficients {
  const regression = new RidgeRegression(
    errors,
    ({ absoluteLogError, spreadEffect, weight }) => ({
      target: Math.log(Math.max(absoluteLogError, MIN_LOG_ERROR)) - spreadEffect.prior,
      weight,
      features: spreadEffect.features,
    }),
    // A small threshold makes this a median regression, so that half of the errors lie within the spread.
    {
      penalties: { spread: 10, groupSpread: 150 },
      minRowCount: 5,
      huberThreshold: 0.15,
      sweepCount: 40,
    },
  );
  const spreadCoefficients = new FeatureMap(regression.fitCoefficients());
  const { b: intercept, m: slope } = fitHitRate(errors, spreadCoefficients);
  return spreadCoefficients.set(CONFIDENCE_INTERCEPT, intercept).set(CONFIDENCE_SLOPE, slope);
}

/** Regresses the log odds of a sale within half to double the prediction on the log spread. */
function fitHitRate(errors: readonly HeldOutError[], spreadCoefficients: Coefficients) {
  const outcomes = errors
    .map(({ absoluteLogError, spreadEffect, weight }) => ({
      logSpread: evaluateEffect(spreadEffect, spreadCoefficients),
      isHit: absoluteLogError <= Math.LN2,
      weight,
    }))
    .sort((first, second) => first.logSpread - second.logSpread);

  const bins = chunk(outcomes, Math.ceil(outcomes.length / CALIBRATION_BIN_COUNT));
  return linearRegression(
    bins.map(bin => {
      const hitRate = getWeightedMean(
        bin.map(({ isHit, weight }) => ({ value: Number(isHit), weight })),
      );
      return [
        getWeightedMean(bin.map(({ logSpread, weight }) => ({ value: logSpread, weight }))),
        logit(clamp(hitRate, 0.01, 0.99)),
      ];
    }),
  );
}
