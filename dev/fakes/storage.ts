import type { CacheStorage } from '../../src/services/platform/storage';

export function createMemoryStorage(): CacheStorage {
  const items = new Map<string, string>();
  return {
    getItem: async key => items.get(key) ?? null,
    getAllKeys: async () => [...items.keys()],
    clear: async () => items.clear(),
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}
