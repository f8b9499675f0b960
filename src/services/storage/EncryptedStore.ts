import type { KeyValueStorage } from '../platform/storage';

import { decryptText, encryptText } from './cipher';

/** Encrypts each record of a storage separately. It is usable between `open` and `close`. */
export class EncryptedStore implements KeyValueStorage {
  private encryptionKey: string | null = null;

  constructor(private readonly storage: KeyValueStorage) {}

  open(encryptionKey: string): void {
    this.encryptionKey = encryptionKey;
  }

  close(): void {
    this.encryptionKey = null;
  }

  isOpen(): boolean {
    return this.encryptionKey !== null;
  }

  /**
   * A record whose key is lost counts as absent, because an error would block every sign-in.
   * Restoring an iPhone's backup on another phone copies the records without their keys.
   */
  async getItem(key: string): Promise<string | null> {
    const encryptionKey = this.getEncryptionKey();
    const ciphertext = await this.storage.getItem(key);
    return ciphertext === null ? null : decryptText(encryptionKey, key, ciphertext);
  }

  async setItem(key: string, value: string): Promise<void> {
    await this.storage.setItem(key, encryptText(this.getEncryptionKey(), key, value));
  }

  removeItem(key: string): Promise<void> {
    return this.storage.removeItem(key);
  }

  async readJson<Value>(key: string): Promise<Value | null> {
    return JSON.parse((await this.getItem(key)) ?? 'null');
  }

  writeJson(key: string, value: unknown): Promise<void> {
    return this.setItem(key, JSON.stringify(value));
  }

  private getEncryptionKey(): string {
    if (this.encryptionKey === null) {
      throw new Error('EncryptedStore is closed');
    }
    return this.encryptionKey;
  }
}
