import { expect, it } from 'vitest';
import { mergeSources } from './merge-sources';

function createSource(source: string, recordCount: number, firstMonth: string, lastMonth: string) {
  const scope = {
    itemType: 'stroller',
    brandKey: '',
    modelKey: '',
    kind: 'sold',
    marketplace: 'eBay',
    market: 'US',
  };
  const totals = { recordCount, firstMonth, lastMonth };
  return { source, ...totals, matchedCount: recordCount, statistics: [{ ...scope, ...totals }] };
}

const BUNDLED = createSource('shop', 50, '2026-01', '2026-03');

function listMergedCounts(imported) {
  return mergeSources([BUNDLED], [imported]).flatMap(({ statistics }) =>
    statistics.map(statistic => statistic.recordCount),
  );
}

it('keeps a bundled source that the database lacks', () => {
  expect(listMergedCounts(createSource('other', 7, '2026-01', '2026-03'))).toEqual([7, 50]);
});

it('counts a source once when it is both bundled and imported', () => {
  expect(listMergedCounts(createSource('shop', 50, '2026-01', '2026-03'))).toEqual([50]);
});

it('keeps the bundled statistic when only part of its records are imported', () => {
  expect(listMergedCounts(createSource('shop', 7, '2026-02', '2026-02'))).toEqual([50]);
});

it('adds later records of a bundled source', () => {
  expect(listMergedCounts(createSource('shop', 7, '2026-04', '2026-05'))).toEqual([50, 7]);
});
