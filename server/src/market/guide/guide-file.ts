import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { FeatureMap, type NestedRecord } from '../../pricing/feature-map';
import { DATA_DIRECTORY } from '../../server-paths';
import type { PriceGuide, PriceStatistic, SourceSummary } from './price-guide';

export const BUNDLED_GUIDE_PATH = path.join(DATA_DIRECTORY, 'pricing', 'price-guide.json');

const STATISTIC_COLUMNS = [
  'itemType',
  'brandKey',
  'modelKey',
  'kind',
  'marketplace',
  'market',
  'recordCount',
  'firstMonth',
  'lastMonth',
  'meanYear',
  'logPrice',
  'logSpread',
  'storageGb',
] satisfies (keyof PriceStatistic)[];

/** Statistics are stored as arrays in the order of `columns`, which takes a third of the space. */
interface GuideFile {
  columns: string[];
  sources: (Omit<SourceSummary, 'statistics'> & { statistics: unknown[][] })[];
  coefficients: NestedRecord<number>;
}

export function readGuide(filePath = BUNDLED_GUIDE_PATH): PriceGuide {
  const { columns, sources, coefficients }: GuideFile = JSON.parse(readFileSync(filePath, 'utf8'));
  const parseStatistic = (values: unknown[]): unknown =>
    Object.fromEntries(columns.map((column, index) => [column, values[index]]));
  return {
    coefficients: FeatureMap.fromJSON(coefficients),
    sources: sources.map(source => ({
      ...source,
      statistics: source.statistics.map(parseStatistic) as PriceStatistic[],
    })),
  };
}

export function writeGuide(guide: PriceGuide, filePath = BUNDLED_GUIDE_PATH): void {
  const file: GuideFile = {
    columns: STATISTIC_COLUMNS,
    sources: guide.sources.map(source => ({
      ...source,
      statistics: source.statistics.map(statistic =>
        STATISTIC_COLUMNS.map(column => statistic[column]),
      ),
    })),
    coefficients: guide.coefficients.toJSON(),
  };
  const json = JSON.stringify(file, (_key, value: unknown) =>
    typeof value === 'number' ? Number(value.toFixed(3)) : value,
  );
  // The rename is atomic, so an interrupted export leaves the previous guide intact.
  writeFileSync(`${filePath}.tmp`, `${json}\n`);
  renameSync(`${filePath}.tmp`, filePath);
}
