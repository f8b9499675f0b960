import type { CacheStorage } from '../platform/storage';

import { EncryptedStore } from './EncryptedStore';

/** Adds the listing that the query persister needs in order to remove expired records. */
export class EncryptedCache extends EncryptedStore {
  constructor(private readonly cacheStorage: CacheStorage) {
    super(cacheStorage);
  }

  async entries(): Promise<[string, string][]> {
    const records: [string, string][] = [];
    // One at a time, so that decrypting many records does not block the screen.
    for (const key of await this.cacheStorage.getAllKeys()) {
      records.push([key, (await this.getItem(key)) ?? '']);
    }
    return records;
  }
}
