import { CATEGORIES } from '@tagworth/contract';
import { Command } from 'commander';
import { sum } from 'simple-statistics';
import type { CatalogType } from '../../catalog/catalog-entries';
import { readCatalog } from '../../catalog/read-catalog';
import { hasRecentRecords } from '../../pricing/confidence';
import { readGuide } from '../guide/guide-file';
import { mergeSources } from '../guide/merge-sources';
import {
  convertMonthToYear,
  formatMonth,
  type PriceStatistic,
  type SourceSummary,
} from '../guide/price-guide';
import { listImportedSources } from '../store/imported-sources';
import { formatCount, formatTable } from './format-table';
import { runWithDatabase } from './run-with-database';

export const statusCommand = new Command('status')
  .description('Shows the age of each source, and how much of the catalog has market records.')
  .action(printStatus);

async function printStatus(): Promise<void> {
  const importedSources = await runWithDatabase(({ manager }) => listImportedSources(manager));
  const sources = mergeSources(readGuide().sources, importedSources);
  const currentYear = convertMonthToYear(formatMonth(new Date()));
  const importedCount = sum(importedSources.map(source => source.recordCount));
  const statistics = sources.flatMap(source => source.statistics);

  console.log(`The database holds ${formatCount(importedCount)} imported records.\n`);
  console.log(`${formatSources(sources, importedSources, currentYear)}\n`);
  console.log(formatCoverage(readCatalog().types, statistics, currentYear));
}

function formatSources(
  sources: SourceSummary[],
  importedSources: SourceSummary[],
  currentYear: number,
): string {
  return formatTable([
    ['Source', 'Origin', 'Records', 'Matched', 'From', 'To', 'Age in months'],
    ...sources.map(({ source, recordCount, matchedCount, firstMonth, lastMonth }) => [
      source,
      importedSources.some(imported => imported.source === source) ? 'imported' : 'bundled',
      recordCount,
      matchedCount,
      firstMonth,
      lastMonth,
      Math.round(12 * (currentYear - convertMonthToYear(lastMonth))),
    ]),
  ]);
}

function formatCoverage(
  types: CatalogType[],
  statistics: PriceStatistic[],
  currentYear: number,
): string {
  const resaleStatistics = statistics.filter(statistic => statistic.kind !== 'retail');
  const recentSales = resaleStatistics.filter(
    statistic => statistic.kind === 'sold' && hasRecentRecords(statistic, currentYear),
  );
  const coveredTypeIdSets = [resaleStatistics, recentSales].map(
    subset => new Set(subset.map(statistic => statistic.itemType)),
  );
  return formatTable([
    ['Category', 'Types', 'With records', 'With sales in 2 years'],
    ...CATEGORIES.map(category => {
      const categoryTypes = types.filter(type => type.category === category);
      const coveredCounts = coveredTypeIdSets.map(
        typeIds => categoryTypes.filter(type => typeIds.has(type.id)).length,
      );
      return [category, categoryTypes.length, ...coveredCounts];
    }),
  ]);
}
