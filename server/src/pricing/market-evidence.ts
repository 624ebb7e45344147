import { groupBy } from '../market/group-by';
import {
  createSubjectKey,
  type PriceGuide,
  type PriceStatistic,
  type SourceStatistics,
  type Subject,
} from '../market/guide/price-guide';
import type { PriceLevel } from './catalog-prior';
import type { ResolvedItem } from './item-resolver';
import { type Coefficients, evaluateEffect, sumWeights, type WeightedValue } from './linear-model';
import { getAgeEffect, getMarketplaceEffect, getYearlyLogChange } from './market-effects';

/** A statistic restated as today's log price on eBay. `weight` counts equivalent recent sales. */
export interface Evidence extends WeightedValue {
  statistic: PriceStatistic;
}

export const EV = {
  capModel: 150,
  capBrand: 40,
  capType: 25,
  asking: 0.3,
  halfLife: 5,
  adjust: 0.35,
  ageAdjust: 0.1,
};

/** Looks up the guide's statistics for an item, and weighs them. */
export class MarketEvidence {
  readonly coefficients: Coefficients;
  private readonly entriesBySubject: Map<string, { source: string; statistic: PriceStatistic }[]>;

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
    return [...groupBy(entries, entry => entry.source).values()].flatMap(sourceEntries => {
      const statistics = sourceEntries.map(entry => entry.statistic);
      const recordCount = sumWeights(statistics.map(each => ({ weight: each.recordCount })));
      const cap = { model: EV.capModel, brand: EV.capBrand, type: EV.capType }[level];
      const recordWeight = cap / (cap + recordCount);
      return statistics.map(statistic => {
        const { value, weight } = this.restateStatistic(item, statistic, currentYear);
        return { statistic, value, weight: weight * recordWeight * statistic.recordCount };
      });
    });
  }

  listRetailStatistics(item: ResolvedItem, level: PriceLevel): PriceStatistic[] {
    return this.listEntries(item, level)
      .map(entry => entry.statistic)
      .filter(statistic => statistic.kind === 'retail');
  }

  private listEntries(item: ResolvedItem, level: PriceLevel) {
    const subject = getSubject(item, level);
    return (subject && this.entriesBySubject.get(createSubjectKey(subject))) ?? [];
  }

  /** The further a record has to be adjusted, the less it counts. */
  private restateStatistic(
    item: ResolvedItem,
    statistic: PriceStatistic,
    currentYear: number,
  ): WeightedValue {
    const ageYears = currentYear - statistic.meanYear;
    const marketplaceEffect = evaluateEffect(
      getMarketplaceEffect(item, statistic),
      this.coefficients,
    );
    const ageEffect = ageYears * getYearlyLogChange(item);
    const adjustmentPenalty =
      1 + (marketplaceEffect / EV.adjust) ** 2 + (ageEffect / EV.ageAdjust) ** 2;
    const kindWeight = statistic.kind === 'sold' ? 1 : EV.asking;
    return {
      value: statistic.logPrice - marketplaceEffect + getAgeEffect(item, statistic, currentYear),
      weight: (kindWeight * 0.5 ** (Math.abs(ageYears) / EV.halfLife)) / adjustmentPenalty,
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
