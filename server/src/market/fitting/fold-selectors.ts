import { crc32 } from 'node:zlib';
import { groupBy } from '../../common/grouping';
import { createNameKey } from '../../catalog/normalize-text';
import type { MatchedRecord, StoredRecord } from '../record-matcher';

export const FOLD_COUNT = 5;

/** Returns the fold that holds `record` out, or undefined if every fold trains on it. */
export type FoldSelector = (record: StoredRecord) => number | undefined;

/** Records with the same title stay together, so that a relisted item cannot predict itself. */
export const selectFoldByTitle: FoldSelector = record =>
  crc32(createNameKey(record.title)) % FOLD_COUNT;

/** Deals the sources that have sales across the folds, largest first. */
export function createSourceFoldSelector(records: readonly MatchedRecord[]): FoldSelector {
  const sales = records.filter(({ record }) => record.kind === 'sold');
  const foldsBySource = new Map(
    [...groupBy(sales, ({ record }) => record.source)]
      .sort(([, first], [, second]) => second.length - first.length)
      .map(([source], rank) => [source, rank % FOLD_COUNT]),
  );
  return record => foldsBySource.get(record.source);
}
