import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { takeFromEachGroup } from '../../src/common/grouping';
import { readMarketFile } from '../../src/market/files/read-market-file';
import { MAX_FITTED_RECORDS_PER_SOURCE } from '../../src/market/fitting/guide-fitter';
import type { StoredRecord } from '../../src/market/record-matcher';
import { getPriceUsd } from '../../src/market/store/insert-records';

/** Reads the sample of the records in `directory` that `market export` would fit on. */
export async function readRecords(directory: string): Promise<StoredRecord[]> {
  const fileNames = (await readdir(directory)).filter(name => /\.csv(\.gz)?$/.test(name));
  if (fileNames.length === 0) {
    throw new Error(`${directory} has no .csv or .csv.gz file.`);
  }
  const recordsByKey = new Map<string, StoredRecord>();
  for (const fileName of fileNames) {
    for await (const row of readMarketFile(path.join(directory, fileName))) {
      if (row.status === 'parsed') {
        const { record } = row;
        recordsByKey.set(record.deduplicationKey, {
          ...record,
          month: record.observedOn.slice(0, 7),
          priceUsd: getPriceUsd(record),
        });
      }
    }
  }
  const shuffledRecords = [...recordsByKey]
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
    .map(([, record]) => record);
  return takeFromEachGroup(shuffledRecords, record => record.source, MAX_FITTED_RECORDS_PER_SOURCE);
}
