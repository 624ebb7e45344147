import type { KeyValueStorage } from '../../types/device';
import { decodeRecord, encodeRecord } from './recordCodec';
import { createBackupKey, type RecordAddress } from './recordKeys';
import type { RecordsByTable, TableName } from './tables';

/** Bounds the time for which decoding blocks the JavaScript thread. */
const READ_BATCH_SIZE = 100;

export interface ReadResult {
  records: RecordsByTable;
  unreadableCount: number;
}

/** Reads and writes versioned records, one storage key each. */
export class RecordStorage {
  private readonly storage: KeyValueStorage;
  /** A null value is a pending removal. */
  private readonly pendingWrites = new Map<string, object | null>();
  private readonly unreadableTexts = new Map<string, string>();
  private lastFlush: Promise<void> = Promise.resolve();

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  /** Counts and skips records that fail to decode. Rejects when the storage itself fails. */
  async readRecords(addresses: Pick<RecordAddress, 'key' | 'table'>[]): Promise<ReadResult> {
    const records: Partial<Record<TableName, object[]>> = {};
    let unreadableCount = 0;
    for (let offset = 0; offset < addresses.length; offset += READ_BATCH_SIZE) {
      const batch = addresses.slice(offset, offset + READ_BATCH_SIZE);
      const texts = await this.storage.getMany(batch.map(({ key }) => key));
      for (const { key, table } of batch) {
        const text = texts[key] ?? null;
        if (text === null) {
          continue;
        }
        try {
          const record = decodeRecord(table, text);
          (records[table] ??= []).push(record);
        } catch {
          this.unreadableTexts.set(key, text);
          unreadableCount += 1;
        }
      }
    }
    // `decodeRecord` validated each record against its table's schema.
    return { records: records as RecordsByTable, unreadableCount };
  }

  /** Pass null as `record` to remove the key. */
  queueWrite(key: string, record: object | null): void {
    this.pendingWrites.set(key, record);
  }

  /** Resolves when all queued writes are stored. After a rejection they remain queued. */
  flushWrites(): Promise<void> {
    const writePendingRecords = () => this.writePendingRecords();
    this.lastFlush = this.lastFlush.then(writePendingRecords, writePendingRecords);
    return this.lastFlush;
  }

  private async writePendingRecords(): Promise<void> {
    const writes = [...this.pendingWrites];
    const entries = writes.flatMap(([key, record]) =>
      record ? [[key, encodeRecord(record)] as const] : [],
    );
    const removedKeys = writes.flatMap(([key, record]) => (record ? [] : key));

    await Promise.all(entries.map(([key]) => this.backUpUnreadableText(key)));
    // Removals go last: an item's server deletion must be queued before the item is gone.
    if (entries.length > 0) {
      await this.storage.setMany(Object.fromEntries(entries));
    }
    if (removedKeys.length > 0) {
      await this.storage.removeMany(removedKeys);
    }

    for (const [key, record] of writes) {
      this.unreadableTexts.delete(key);
      if (this.pendingWrites.get(key) === record) {
        this.pendingWrites.delete(key);
      }
    }
  }

  /** A fixed key, such as the profile's, has to be reused; its unreadable text is preserved first. */
  private async backUpUnreadableText(key: string): Promise<void> {
    const text = this.unreadableTexts.get(key);
    if (text !== undefined) {
      await this.storage.setMany({ [createBackupKey(key)]: text });
    }
  }
}
