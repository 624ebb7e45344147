import type { EntityManager } from 'typeorm';
import type { StoredRecord } from '../record-matcher';

const FETCH_SIZE = 5_000;

export interface SourceRecord extends StoredRecord {
  /** Inserted by the current transaction. */
  isNew: boolean;
}

const SELECT_SOURCE_RECORDS = `
  SELECT source, marketplace, kind, to_char(observed_on, 'YYYY-MM') AS month, title, brand, model,
    category, condition, currency, price_usd AS "priceUsd", imported_at = now() AS "isNew"
  FROM market_records WHERE source = $1
`;

/** Streams a source's records in batches. `manager` must be inside a transaction. */
export async function* streamSourceRecords(
  manager: EntityManager,
  source: string,
): AsyncGenerator<SourceRecord[]> {
  await manager.query(`DECLARE source_records NO SCROLL CURSOR FOR ${SELECT_SOURCE_RECORDS}`, [
    source,
  ]);
  let batch: SourceRecord[];
  do {
    batch = await manager.query(`FETCH ${FETCH_SIZE} FROM source_records`);
    yield batch;
  } while (batch.length === FETCH_SIZE);
  await manager.query('CLOSE source_records');
}

/** The deduplication key is a hash, so its order gives a uniform and repeatable sample. */
export function sampleSourceRecords(
  manager: EntityManager,
  source: string,
  maxCount: number,
): Promise<StoredRecord[]> {
  return manager.query(`${SELECT_SOURCE_RECORDS} ORDER BY deduplication_key LIMIT $2`, [
    source,
    maxCount,
  ]);
}
