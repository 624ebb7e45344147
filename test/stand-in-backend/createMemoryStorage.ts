import type { KeyValueStorage } from '../../src/types/device';

export function createMemoryStorage(initialEntries: Record<string, string> = {}): KeyValueStorage {
  const values = new Map(Object.entries(initialEntries));
  return {
    getAllKeys: async () => [...values.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
}
