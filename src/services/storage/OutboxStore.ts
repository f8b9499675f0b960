import type { OutboxEntry } from '../../domain/outbox';
import type { DevicePlatform } from '../platform';
import { generateKey } from './cipher';
import { EncryptedStore } from './EncryptedStore';

/** Secure storage cannot list its keys, so this record bounds the sequence numbers in use. */
interface SequenceRange {
  first: number;
  next: number;
}

/**
 * One user's outbox on disk, one record per entry.
 *
 * Its key is not behind biometrics, so entries outlive a sign-out and a change of enrolled biometrics.
 */
export class OutboxStore {
  private range: SequenceRange = { first: 0, next: 0 };
  private readonly storedNumbers = new Set<number>();
  private lastWrite: Promise<unknown> = Promise.resolve();
  private readonly records: EncryptedStore;
  private readonly prefix: string;

  constructor(
    private readonly platform: DevicePlatform,
    userId: string,
  ) {
    this.records = new EncryptedStore(platform.secureStorage);
    this.prefix = `outbox.${userId}`;
  }

  async loadEntries(): Promise<OutboxEntry[]> {
    this.records.open(await this.loadOrCreateKey());
    this.range = (await this.records.readJson<SequenceRange>(`${this.prefix}.range`)) ?? this.range;
    const { first, next } = this.range;
    const records = await Promise.all(
      Array.from({ length: next - first }, (_, index) =>
        this.records.readJson<OutboxEntry>(`${this.prefix}.${first + index}`),
      ),
    );
    const entries = records.filter(entry => entry !== null);
    entries.forEach(entry => this.storedNumbers.add(entry.sequenceNumber));
    return entries;
  }

  takeSequenceNumber(): number {
    this.storedNumbers.add(this.range.next);
    return this.range.next++;
  }

  saveEntries(entries: readonly OutboxEntry[]): Promise<void> {
    return this.enqueueWrite(async () => {
      // The range goes first: a number without a record is skipped, but a record outside the range is lost.
      await this.records.writeJson(`${this.prefix}.range`, this.range);
      for (const entry of entries) {
        await this.records.writeJson(`${this.prefix}.${entry.sequenceNumber}`, entry);
      }
    });
  }

  removeEntries(entries: readonly OutboxEntry[]): Promise<void> {
    return this.enqueueWrite(async () => {
      for (const { sequenceNumber } of entries) {
        await this.records.removeItem(`${this.prefix}.${sequenceNumber}`);
        this.storedNumbers.delete(sequenceNumber);
      }
      this.range.first = Math.min(this.range.next, ...this.storedNumbers);
      await this.records.writeJson(`${this.prefix}.range`, this.range);
    });
  }

  private enqueueWrite(write: () => Promise<void>): Promise<void> {
    const result = this.lastWrite.then(write, write);
    this.lastWrite = result;
    return result;
  }

  private async loadOrCreateKey(): Promise<string> {
    const keyName = `${this.prefix}.key`;
    const storedKey = await this.platform.keyStorage.getItem(keyName);
    if (storedKey !== null) {
      return storedKey;
    }
    const key = generateKey();
    await this.platform.keyStorage.setItem(keyName, key);
    return key;
  }
}
