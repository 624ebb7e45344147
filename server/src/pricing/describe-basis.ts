import type { Basis } from '@tagworth/contract';
import { sum } from 'simple-statistics';
import { groupBy } from '../common/grouping';
import { isProductSummarySource, type PriceStatistic } from '../market/guide/price-guide';
import { getCatalogLevel } from './catalog-prior';
import type { ResolvedItem } from './item-resolver';
import { sumWeights } from './linear-model';
import type { PooledLevel } from './pool-evidence';

/** Below this share of the price, records have not decided it, and the basis is an estimate. */
const MIN_EVIDENCE_SHARE = 0.35;
/** Statistics with less of the cited records' weight would only stretch the dates. */
const MIN_CITED_WEIGHT_SHARE = 0.03;
const MIN_MARKET_SHARE = 0.6;

export function describeBasis(item: ResolvedItem, levels: readonly PooledLevel[]): Basis {
  const decidingLevel = levels
    .map(omitProductSummaries)
    .find(level => level.evidenceShare >= MIN_EVIDENCE_SHARE);
  if (!decidingLevel) {
    return {
      level: getCatalogLevel(item),
      kind: 'estimate',
      count: 0,
      firstMonth: null,
      lastMonth: null,
      marketplaces: [],
      market: null,
    };
  }

  const { level, evidence } = decidingLevel;
  const sales = evidence.filter(({ statistic }) => statistic.kind === 'sold');
  const askingPrices = evidence.filter(({ statistic }) => statistic.kind === 'asking');
  const decidingEvidence = sumWeights(sales) >= sumWeights(askingPrices) ? sales : askingPrices;
  const maxWeight = Math.max(...decidingEvidence.map(({ weight }) => weight));
  const statistics = decidingEvidence
    .filter(({ weight }) => weight >= MIN_CITED_WEIGHT_SHARE * maxWeight)
    .map(({ statistic }) => statistic);

  const count = countRecords(statistics);
  const months = statistics.flatMap(({ firstMonth, lastMonth }) => [firstMonth, lastMonth]).sort();
  const mainMarket = rankByRecordCount(statistics, 'market').find(
    ({ recordCount }) => recordCount >= MIN_MARKET_SHARE * count,
  );
  return {
    level,
    kind: decidingEvidence === sales ? 'sales' : 'asking',
    count,
    firstMonth: months.at(0) ?? null,
    lastMonth: months.at(-1) ?? null,
    marketplaces: rankByRecordCount(statistics, 'marketplace')
      .map(({ value }) => value)
      .filter(Boolean),
    market: mainMarket?.value ?? null,
  };
}

/** Summary rows inform the price, but they cannot be cited as sales or as asking prices. */
function omitProductSummaries(level: PooledLevel): PooledLevel {
  const evidence = level.evidence.filter(({ source }) => !isProductSummarySource(source));
  const citableShare = evidence.length > 0 ? sumWeights(evidence) / sumWeights(level.evidence) : 0;
  return { ...level, evidence, evidenceShare: level.evidenceShare * citableShare };
}

function countRecords(statistics: PriceStatistic[]): number {
  return sum(statistics.map(statistic => statistic.recordCount));
}

function rankByRecordCount<Column extends keyof PriceStatistic>(
  statistics: PriceStatistic[],
  column: Column,
): { value: PriceStatistic[Column]; recordCount: number }[] {
  return [...groupBy(statistics, statistic => statistic[column])]
    .map(([value, group]) => ({ value, recordCount: countRecords(group) }))
    .sort((first, second) => second.recordCount - first.recordCount);
}
