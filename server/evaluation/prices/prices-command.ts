import { getConfidenceLevel, levelSchema } from '@tagworth/contract';
import { Command } from 'commander';
import { groupBy } from '../../src/common/grouping';
import { Catalog } from '../../src/catalog/catalog';
import { readCatalog } from '../../src/catalog/read-catalog';
import { createCatalogMatchers } from '../../src/market/catalog-matchers';
import { formatTable, type TableCell } from '../../src/market/commands/format-table';
import { formatMonth } from '../../src/market/guide/price-guide';
import { resolveUserPath } from '../../src/server-paths';
import { computePriceMetrics } from './price-metrics';
import { type QuotedSale, quoteHeldOutSales } from './quote-held-out-sales';
import { readRecords } from './read-records';
import { SALE_SEGMENTS } from './sale-segments';

const METRIC_HEADERS = [
  'Sales',
  'Priced',
  'Error',
  'Identity only',
  'Today',
  'In range',
  'Confidence',
  'Observed',
];

const LEGEND = `Error: median error of the title, priced in the month of its sale.
Identity only: the same, from type, brand, model, condition, quantity and storage alone.
Today: median error of the title at today's price, as "market quote" prints it.
Observed: share that sold for half to double the midpoint.`;

export const pricesCommand = new Command('prices')
  .description('Cross-validates prices and confidence on market records, by title and by source.')
  .argument('<directory>', 'a directory of record files', resolveUserPath)
  .action(evaluatePrices);

async function evaluatePrices(directory: string): Promise<void> {
  const matchers = createCatalogMatchers(new Catalog(readCatalog()));
  const salesBySplit = quoteHeldOutSales(
    await readRecords(directory),
    matchers,
    formatMonth(new Date()),
  );

  const segments = SALE_SEGMENTS.map(({ name, split, includesRecord }): [string, QuotedSale[]] => [
    `${name}, by ${split}`,
    salesBySplit[split].filter(({ record }) => includesRecord(record)),
  ]);
  printMetrics('Segment', segments);
  printMetrics(
    'Confidence, in the segments',
    groupByConfidence(segments.flatMap(([, sales]) => sales)),
  );
  for (const [split, sales] of Object.entries(salesBySplit)) {
    printMetrics(`Source, by ${split}`, [
      ...groupBy(sales, ({ record }) => record.source),
      ['all', sales],
    ]);
    printMetrics(`Confidence, by ${split}`, groupByConfidence(sales));
  }
  console.log(LEGEND);
}

function groupByConfidence(sales: QuotedSale[]): [string, QuotedSale[]][] {
  return levelSchema.options.map(level => [
    level,
    sales.filter(
      ({ estimates }) => estimates && getConfidenceLevel(estimates.saleMonth.confidence) === level,
    ),
  ]);
}

function printMetrics(heading: string, groups: [string, QuotedSale[]][]): void {
  const rows = groups.map(([name, sales]) => [name, ...formatMetrics(sales)]);
  console.log(`${formatTable([[heading, ...METRIC_HEADERS], ...rows])}\n`);
}

function formatMetrics(sales: QuotedSale[]): TableCell[] {
  const metrics = computePriceMetrics(sales, 'saleMonth');
  const shares = [
    metrics?.pricedShare,
    metrics?.medianError,
    computePriceMetrics(sales, 'identityOnly')?.medianError,
    computePriceMetrics(sales, 'today')?.medianError,
    metrics?.inRangeShare,
    metrics?.meanConfidence,
    metrics?.hitShare,
  ];
  return [
    sales.length,
    ...shares.map(share => (share === undefined ? '-' : `${(100 * share).toFixed(1)}%`)),
  ];
}
