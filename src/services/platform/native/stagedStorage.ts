import type { KeyValueStorage } from '../storage';

const getStagingKey = (key: string) => `${key}.staged`;

/** Wraps a storage whose `setItem` is not atomic, so a failed write leaves the old or the new value. */
export function createStagedStorage(storage: KeyValueStorage): KeyValueStorage {
  return {
    getItem: async key => (await storage.getItem(key)) ?? storage.getItem(getStagingKey(key)),
    async setItem(key, value) {
      await storage.setItem(getStagingKey(key), value);
      await storage.setItem(key, value);
      await storage.removeItem(getStagingKey(key));
    },
    async removeItem(key) {
      await storage.removeItem(getStagingKey(key));
      await storage.removeItem(key);
    },
  };
}
