import type { CacheStorage } from '../platform/storage';

import { EncryptedStore } from './EncryptedStore';

/** The storage of the query persister and of redux-persist. */
export class EncryptedCache extends EncryptedStore {
  constructor(private readonly cacheStorage: CacheStorage) {
    super(cacheStorage);
  }

  /** Discards a write that was still scheduled at sign-out. */
  async setItem(key: string, value: string): Promise<void> {
    if (this.isOpen()) {
      await super.setItem(key, value);
    }
  }

  /** The query persister lists the records in order to remove expired ones. */
  async entries(): Promise<[string, string][]> {
    const records: [string, string][] = [];
    // One at a time, so that decrypting many records does not block the screen.
    for (const key of await this.cacheStorage.getAllKeys()) {
      records.push([key, (await this.getItem(key)) ?? '']);
    }
    return records;
  }
}
