import type { OutboxEntry } from '../../domain/outbox';
import type { DevicePlatform } from '../platform';

import { EncryptedStore } from './EncryptedStore';
import { loadOrCreateKey } from './persistentKey';
import { WriteQueue } from './WriteQueue';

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
  private readonly writes = new WriteQueue();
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
    this.records.open(await loadOrCreateKey(this.platform.keyStorage, `${this.prefix}.key`));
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
    return this.writes.enqueueWrite(async () => {
      // The range goes first: a number without a record is skipped, but a record outside the range is lost.
      await this.records.writeJson(`${this.prefix}.range`, this.range);
      for (const entry of entries) {
        await this.records.writeJson(`${this.prefix}.${entry.sequenceNumber}`, entry);
      }
    });
  }

  removeEntries(entries: readonly OutboxEntry[]): Promise<void> {
    return this.writes.enqueueWrite(async () => {
      for (const { sequenceNumber } of entries) {
        await this.records.removeItem(`${this.prefix}.${sequenceNumber}`);
        this.storedNumbers.delete(sequenceNumber);
      }
      this.range.first = Math.min(this.range.next, ...this.storedNumbers);
      await this.records.writeJson(`${this.prefix}.range`, this.range);
    });
  }
}
