import { sum } from 'simple-statistics';
import { clamp } from 'es-toolkit';
import { groupBy } from '../common/grouping';
import { createNameKey } from '../catalog/normalize-text';
import {
  createSubjectKey,
  type PriceGuide,
  type PriceStatistic,
  type SourceStatistics,
  type Subject,
} from '../market/guide/price-guide';
import type { PriceLevel } from './catalog-prior';
import type { ResolvedItem } from './item-resolver';
import {
  type Coefficients,
  evaluateEffect,
  getWeightedMean,
  sumWeights,
  type WeightedValue,
} from './linear-model';
import {
  getAgeEffect,
  getMarketplaceEffect,
  getTypicalYearlyLogChange,
  isNorthAmerican,
} from './market-effects';

/** A statistic restated as a current log price on eBay. `weight` counts equivalent recent sales. */
export type Evidence = WeightedValue & SourcedStatistic;

interface SourcedStatistic {
  source: string;
  statistic: PriceStatistic;
}

/** The weight that one source approaches. The broader the subject, the more its mix can mislead. */
const MAX_SOURCE_WEIGHTS: Record<PriceLevel, number> = { model: 300, brand: 80, type: 60 };
const MAX_ASKING_SOURCE_WEIGHT = 40;
const ASKING_PRICE_WEIGHT = 0.3;
const OTHER_MARKET_WEIGHT = 0.5;
const HALF_LIFE_YEARS = 5;
// Adjustments to the log price at which a record counts half.
const HALF_WEIGHT_MARKETPLACE_EFFECT = 0.4;
const HALF_WEIGHT_AGE_EFFECT = 0.1;
/** A subject's newest records count as current for this long; only then is its trend extrapolated. */
const CURRENT_PERIOD_YEARS = 0.5;
const HALF_WEIGHT_MODEL_SALES = 30;
/** The number of well-covered models that weigh as much as the catalog's prices. */
const MODEL_RANGE_PRIOR_WEIGHT = 4;

/** Looks up the guide's statistics for an item, and weighs them. */
export class MarketEvidence {
  readonly coefficients: Coefficients;
  private readonly entriesBySubject: Map<string, SourcedStatistic[]>;
  private readonly modelRangeOffsets = new Map<string, number>();

  constructor({ coefficients, sources }: PriceGuide<SourceStatistics>) {
    this.coefficients = coefficients;
    this.entriesBySubject = groupBy(
      sources.flatMap(({ source, statistics }) =>
        statistics.map(statistic => ({ source, statistic })),
      ),
      ({ statistic }) => createSubjectKey(statistic),
    );
  }

  listResaleEvidence(item: ResolvedItem, level: PriceLevel, currentYear: number): Evidence[] {
    const entries = this.listEntries(item, level).filter(
      ({ statistic }) => statistic.kind !== 'retail',
    );
    const newestYear = Math.max(...entries.map(({ statistic }) => statistic.meanYear));
    const targetYear = clamp(newestYear, currentYear - CURRENT_PERIOD_YEARS, currentYear);

    return [...groupBy(entries, entry => entry.source).values()].flatMap(sourceEntries => {
      const recordCount = sum(sourceEntries.map(({ statistic }) => statistic.recordCount));
      const hasSales = sourceEntries.some(({ statistic }) => statistic.kind === 'sold');
      const maxWeight = hasSales ? MAX_SOURCE_WEIGHTS[level] : MAX_ASKING_SOURCE_WEIGHT;
      const sourceDiscount = maxWeight / (maxWeight + recordCount);
      return sourceEntries.map(({ source, statistic }) => {
        const { value, weight } = this.restateRecord(item, statistic, targetYear);
        return {
          source,
          statistic,
          value,
          weight: weight * statistic.recordCount * sourceDiscount,
        };
      });
    });
  }

  /** Log ratio of market price to catalog price that the brand's models of the item's type share. */
  getModelRangeOffset(item: ResolvedItem, currentYear: number): number {
    if (item.brandModels.length === 0) {
      return 0;
    }
    const cacheKey = `${item.type.id}/${item.brandKey}/${currentYear}`;
    const offset =
      this.modelRangeOffsets.get(cacheKey) ?? this.computeModelRangeOffset(item, currentYear);
    this.modelRangeOffsets.set(cacheKey, offset);
    return offset;
  }

  listRetailStatistics(item: ResolvedItem, level: PriceLevel): PriceStatistic[] {
    return this.listEntries(item, level)
      .map(entry => entry.statistic)
      .filter(statistic => statistic.kind === 'retail');
  }

  private computeModelRangeOffset(item: ResolvedItem, currentYear: number): number {
    const offsets = item.brandModels
      .filter(model => model.type === item.type)
      .flatMap(model => {
        const sibling = { ...item, model, modelKey: createNameKey(model.name) };
        const evidence = this.listResaleEvidence(sibling, 'model', currentYear);
        // However many sales one model has, it counts as one model at most.
        const totalWeight = sumWeights(evidence) + HALF_WEIGHT_MODEL_SALES;
        return evidence.map(({ value, weight }) => ({
          value: value - Math.log(model.usedPrice),
          weight: weight / totalWeight,
        }));
      });
    return getWeightedMean([{ value: 0, weight: MODEL_RANGE_PRIOR_WEIGHT }, ...offsets]);
  }

  private listEntries(item: ResolvedItem, level: PriceLevel): SourcedStatistic[] {
    const subject = getSubject(item, level);
    return (subject && this.entriesBySubject.get(createSubjectKey(subject))) ?? [];
  }

  /** Restates the statistic's median record. The more it has to be adjusted, the less it counts. */
  private restateRecord(
    item: ResolvedItem,
    statistic: PriceStatistic,
    targetYear: number,
  ): WeightedValue {
    const marketplaceEffect = evaluateEffect(
      getMarketplaceEffect(item, statistic),
      this.coefficients,
    );
    const ageEffect = evaluateEffect(getAgeEffect(item, statistic, targetYear), this.coefficients);

    const ageYears = Math.abs(targetYear - statistic.meanYear);
    const adjustmentPenalty =
      1 +
      (marketplaceEffect / HALF_WEIGHT_MARKETPLACE_EFFECT) ** 2 +
      ((ageYears * getTypicalYearlyLogChange(item)) / HALF_WEIGHT_AGE_EFFECT) ** 2;
    const kindWeight = statistic.kind === 'sold' ? 1 : ASKING_PRICE_WEIGHT;
    const marketWeight = isNorthAmerican(statistic) ? 1 : OTHER_MARKET_WEIGHT;
    return {
      value: statistic.logPrice - marketplaceEffect + ageEffect,
      weight: (kindWeight * marketWeight * 0.5 ** (ageYears / HALF_LIFE_YEARS)) / adjustmentPenalty,
    };
  }
}

function getSubject(
  { type, brandKey, modelKey }: ResolvedItem,
  level: PriceLevel,
): Subject | undefined {
  switch (level) {
    case 'model':
      return modelKey ? { itemType: type.id, brandKey, modelKey } : undefined;
    case 'brand':
      return brandKey ? { itemType: type.id, brandKey, modelKey: '' } : undefined;
    case 'type':
      return { itemType: type.id, brandKey: '', modelKey: '' };
  }
}
