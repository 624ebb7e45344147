import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { readMarketFile } from '../../src/market/files/read-market-file';
import type { StoredRecord } from '../../src/market/record-matcher';
import { getPriceUsd } from '../../src/market/store/insert-records';

/** Reads every CSV file in `directory` as an import would store it, without duplicates. */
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
  return [...recordsByKey.values()];
}
