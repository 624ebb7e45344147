import type { Valuation } from '@tagworth/contract';
import { createDraft, createSavedValuation, type SavedItem } from '../../../src/domain/item';
import { DEFAULT_PROFILE, type Profile } from '../../../src/domain/profile';
import { encodeRecord } from '../../../src/store/persistence/recordCodec';
import { getRecordKey, SINGLETON_ID } from '../../../src/store/persistence/recordKeys';
import type { TableName, TableRecord } from '../../../src/store/persistence/tables';

const BACKEND_ID = 'server';

/** A `localStorage` entry, as Playwright's `storageState` takes it. */
export interface StorageEntry {
  name: string;
  value: string;
}

export function createRecordEntry<Table extends TableName>(
  table: Table,
  record: TableRecord<Table>,
): StorageEntry {
  const recordId = 'id' in record ? String(record.id) : SINGLETON_ID;
  return { name: getRecordKey(BACKEND_ID, table, recordId), value: encodeRecord(record) };
}

export function createOnboardedEntries(
  deviceId: string,
  profile: Partial<Profile>,
): StorageEntry[] {
  return [
    createRecordEntry('installation', { deviceId, backendId: BACKEND_ID }),
    createRecordEntry('profile', { ...DEFAULT_PROFILE, isOnboarded: true, ...profile }),
  ];
}

export function createItemEntry(
  valuation: Valuation,
  overrides: Partial<SavedItem> = {},
): StorageEntry {
  return createRecordEntry('items', {
    ...createDraft(),
    valuation: createSavedValuation(valuation),
    ...overrides,
  });
}

export function createStorageState(appUrl: string, entries: StorageEntry[]) {
  return { cookies: [], origins: [{ origin: appUrl, localStorage: entries }] };
}
