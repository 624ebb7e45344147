import { pipeline } from 'node:stream/promises';
import type { PoolClient } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import type { EntityManager } from 'typeorm';
import { BUNDLED_RATE_TABLE } from '../../rates/rate-feed';
import type { MarketRecord } from '../files/market-record';

const COLUMNS = `deduplication_key, source, marketplace, kind, observed_on, title, brand, model,
  category, condition, price, currency, price_usd`;
const COPY_CHUNK_LENGTH = 64 * 1024;

export function getPriceUsd({ price, currency }: MarketRecord): number {
  const rate = BUNDLED_RATE_TABLE.rates[currency];
  if (!rate) {
    throw new Error(`The bundled rate table has no rate for currency "${currency}".`);
  }
  return price / rate;
}

/**
 * Inserts the records that the database lacks, and returns their count by source.
 * `manager` must be inside a transaction.
 */
export async function insertRecords(
  manager: EntityManager,
  records: AsyncIterable<MarketRecord>,
): Promise<Map<string, number>> {
  // COPY has no ON CONFLICT clause, so the records pass through a staging table.
  await manager.query(
    'CREATE TEMPORARY TABLE staged_records (LIKE market_records INCLUDING DEFAULTS) ON COMMIT DROP',
  );
  const client: PoolClient = await manager.queryRunner?.connect();
  await pipeline(
    formatCopyChunks(records),
    client.query(copyFrom(`COPY staged_records (${COLUMNS}) FROM STDIN (FORMAT csv)`)),
  );

  const rows: { source: string; count: number }[] = await manager.query(`
    WITH inserted AS (
      INSERT INTO market_records SELECT * FROM staged_records ON CONFLICT DO NOTHING RETURNING source
    )
    SELECT source, count(*)::integer FROM inserted GROUP BY source
  `);
  return new Map(rows.map(({ source, count }) => [source, count]));
}

async function* formatCopyChunks(records: AsyncIterable<MarketRecord>): AsyncGenerator<string> {
  let chunk = '';
  for await (const record of records) {
    chunk += formatCopyLine(record);
    if (chunk.length >= COPY_CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    }
  }
  yield chunk;
}

function formatCopyLine(record: MarketRecord): string {
  const cells = [
    record.deduplicationKey,
    quoteCell(record.source),
    quoteCell(record.marketplace),
    record.kind,
    record.observedOn,
    quoteCell(record.title),
    quoteCell(record.brand),
    quoteCell(record.model),
    record.category,
    record.condition,
    record.price,
    record.currency,
    getPriceUsd(record),
  ];
  return `${cells.join()}\n`;
}

/** PostgreSQL's text cannot hold NUL. */
function quoteCell(text: string): string {
  return `"${text.replaceAll('\0', '').replaceAll('"', '""')}"`;
}
