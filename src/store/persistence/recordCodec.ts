import { z } from 'zod';
import { TABLE_SCHEMAS, type TableName } from './tables';

export type Migration = (table: TableName, data: unknown) => unknown;

/** The entry at index `i` converts a record of version `i + 1` to the next version. */
const MIGRATIONS: Migration[] = [];

const envelopeSchema = z.object({ version: z.int().min(1), data: z.unknown() });

export function encodeRecord(record: object): string {
  return JSON.stringify({ version: MIGRATIONS.length + 1, data: record });
}

/** Throws when `text` is corrupt or has a newer schema version. */
export function decodeRecord(table: TableName, text: string, migrations = MIGRATIONS): object {
  const { version, data } = envelopeSchema.parse(JSON.parse(text));
  if (version > migrations.length + 1) {
    throw new Error(`Record in table "${table}" has unsupported schema version ${version}`);
  }
  const migratedData = migrations
    .slice(version - 1)
    .reduce((currentData, migrate) => migrate(table, currentData), data);
  // Immer skips frozen objects, which saves it a traversal of every loaded record.
  return Object.freeze(TABLE_SCHEMAS[table].parse(migratedData));
}
