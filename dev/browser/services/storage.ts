import type { KeyValueStorage } from '../../../src/types/device';

export const storage: KeyValueStorage = {
  getAllKeys: async () => Object.keys(localStorage),
  async getMany(keys) {
    // Yields to the event loop, as the phone's asynchronous storage does.
    await new Promise(resolve => setTimeout(resolve));
    return Object.fromEntries(keys.map(key => [key, localStorage.getItem(key)]));
  },
  async setMany(entries) {
    Object.entries(entries).forEach(([key, value]) => localStorage.setItem(key, value));
  },
  async removeMany(keys) {
    keys.forEach(key => localStorage.removeItem(key));
  },
};
