import type { KeyValueStorage } from '../../types/device';

/** Each key is one SQL variable, and the system SQLite allows 999 per statement before Android 12. */
const MAX_KEYS_PER_BATCH = 900;

function splitIntoBatches(keys: string[]): string[][] {
  const batches = [];
  for (let index = 0; index < keys.length; index += MAX_KEYS_PER_BATCH) {
    batches.push(keys.slice(index, index + MAX_KEYS_PER_BATCH));
  }
  return batches;
}

export function createBatchedStorage(storage: KeyValueStorage): KeyValueStorage {
  return {
    getAllKeys: () => storage.getAllKeys(),
    // Not batched, so that a write stays one transaction.
    setMany: entries => storage.setMany(entries),

    async getMany(keys) {
      const entries: Record<string, string | null> = {};
      for (const batch of splitIntoBatches(keys)) {
        Object.assign(entries, await storage.getMany(batch));
      }
      return entries;
    },

    async removeMany(keys) {
      for (const batch of splitIntoBatches(keys)) {
        await storage.removeMany(batch);
      }
    },
  };
}
