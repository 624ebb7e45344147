import type { PriceStatistic, SourceSummary } from './price-guide';
import { createScopeKey } from './source-summarizer';

/** Combines the guide's sources with the imported ones, without counting a record twice. */
export function mergeSources(
  bundledSources: readonly SourceSummary[],
  importedSources: readonly SourceSummary[],
): SourceSummary[] {
  const sourcesByName = new Map(bundledSources.map(summary => [summary.source, summary]));
  for (const imported of importedSources) {
    const bundled = sourcesByName.get(imported.source);
    const replacesBundled = !bundled || coversSource(imported, bundled);
    sourcesByName.set(imported.source, replacesBundled ? imported : mergeSource(bundled, imported));
  }
  return [...sourcesByName.values()].sort((first, second) =>
    first.source.localeCompare(second.source),
  );
}

/** Whether `imported` can hold every record that `bundled` was built from. */
export function coversSource(imported: SourceSummary, bundled: SourceSummary): boolean {
  return (
    imported.recordCount >= bundled.recordCount &&
    imported.firstMonth <= bundled.firstMonth &&
    imported.lastMonth >= bundled.lastMonth
  );
}

/** The guide keeps no rows to compare, so of two statistics that may overlap, the larger one wins. */
function mergeSource(bundled: SourceSummary, imported: SourceSummary): SourceSummary {
  const statisticsByScope = new Map<string, PriceStatistic[]>();
  const largestFirst = [...imported.statistics, ...bundled.statistics].sort(
    (first, second) => second.recordCount - first.recordCount,
  );
  for (const statistic of largestFirst) {
    const scopeKey = createScopeKey(statistic);
    const keptStatistics = statisticsByScope.get(scopeKey) ?? [];
    if (!keptStatistics.some(kept => doMonthsOverlap(kept, statistic))) {
      statisticsByScope.set(scopeKey, [...keptStatistics, statistic]);
    }
  }

  const combineCounts = doMonthsOverlap(bundled, imported)
    ? Math.max
    : (first: number, second: number) => first + second;
  return {
    source: bundled.source,
    recordCount: combineCounts(bundled.recordCount, imported.recordCount),
    matchedCount: combineCounts(bundled.matchedCount, imported.matchedCount),
    firstMonth: imported.firstMonth < bundled.firstMonth ? imported.firstMonth : bundled.firstMonth,
    lastMonth: imported.lastMonth > bundled.lastMonth ? imported.lastMonth : bundled.lastMonth,
    statistics: [...statisticsByScope.values()].flat(),
  };
}

type MonthRange = Pick<SourceSummary, 'firstMonth' | 'lastMonth'>;

function doMonthsOverlap(first: MonthRange, second: MonthRange): boolean {
  return first.firstMonth <= second.lastMonth && second.firstMonth <= first.lastMonth;
}
