import { statSync } from 'node:fs';
import { expect, it } from 'vitest';
import { Catalog } from '../../catalog/catalog';
import { readCatalog } from '../../catalog/read-catalog';
import { BUNDLED_GUIDE_PATH, readGuide } from './guide-file';
import { isPublishable } from './publication-rules';

it('is smaller than 5 MB', () => {
  expect(statSync(BUNDLED_GUIDE_PATH).size).toBeLessThan(5_000_000);
});

it('holds only statistics over five records or more, for catalog types', () => {
  const catalog = new Catalog(readCatalog());
  const statistics = readGuide().sources.flatMap(source => source.statistics);

  expect(statistics.length).toBeGreaterThan(0);
  expect(statistics.filter(statistic => !isPublishable(statistic, catalog))).toEqual([]);
});
