import { isTableName, type TableName } from './tables';

// A key has the format `tagworth/<namespace>/<table>/<record ID>`.

const KEY_PREFIX = 'tagworth';
const SHARED_NAMESPACE = 'shared';
const BACKUP_PREFIX = `${KEY_PREFIX}/backup/`;

/** The record ID in a table that holds one record. */
export const SINGLETON_ID = 'current';

/** Tables that all backends share. The others are namespaced by backend ID. */
const SHARED_TABLES: TableName[] = ['installation', 'profile', 'entitlement'];

/** Tables whose record IDs are an item's ID, or start with `<item ID>/`. */
const ITEM_TABLES: TableName[] = ['items', 'listings', 'rankings', 'reports'];

export interface RecordAddress {
  key: string;
  table: TableName;
  /** The item that the record belongs to, if any. */
  itemId: string | null;
}

function getNamespace(backendId: string, table: TableName): string {
  return SHARED_TABLES.includes(table) ? SHARED_NAMESPACE : backendId;
}

export function getRecordKey(backendId: string, table: TableName, recordId: string): string {
  return [KEY_PREFIX, getNamespace(backendId, table), table, recordId].join('/');
}

export const INSTALLATION_KEY = getRecordKey(SHARED_NAMESPACE, 'installation', SINGLETON_ID);

/** Skips the keys that belong to another backend or to no table. */
export function parseRecordKeys(keys: string[], backendId: string): RecordAddress[] {
  return keys.flatMap(key => {
    const [prefix, namespace, table = '', recordId = ''] = key.split('/');
    const isOwnKey =
      prefix === KEY_PREFIX && isTableName(table) && namespace === getNamespace(backendId, table);
    return isOwnKey ? { key, table, itemId: ITEM_TABLES.includes(table) ? recordId : null } : [];
  });
}

export function createBackupKey(key: string): string {
  return `${BACKUP_PREFIX}${Date.now()}/${key}`;
}

export function isBackupKey(key: string): boolean {
  return key.startsWith(BACKUP_PREFIX);
}
