import { createMemoryStorage } from '../../../test/stand-in-backend/createMemoryStorage';
import { createBatchedStorage } from './createBatchedStorage';

const SQLITE_MAX_VARIABLE_COUNT = 999;
const KEYS = Array.from({ length: 2_000 }, (_, index) => `item/${index}`);
const ENTRIES = Object.fromEntries(KEYS.map(key => [key, `value of ${key}`]));

function limitKeyCount(method) {
  return async (keys: string[]) => {
    if (keys.length > SQLITE_MAX_VARIABLE_COUNT) {
      throw new Error('too many SQL variables');
    }
    return method(keys);
  };
}

function createStorage() {
  const storage = createMemoryStorage(ENTRIES);
  return createBatchedStorage({
    ...storage,
    getMany: limitKeyCount(storage.getMany),
    removeMany: limitKeyCount(storage.removeMany),
  });
}

test("reads 2,000 keys within SQLite's variable limit", async () => {
  expect(await createStorage().getMany(KEYS)).toEqual(ENTRIES);
});

test("removes 2,000 keys within SQLite's variable limit", async () => {
  const storage = createStorage();

  await storage.removeMany(KEYS);

  expect(await storage.getAllKeys()).toEqual([]);
});
