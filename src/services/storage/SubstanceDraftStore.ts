import { findDraft } from '../../domain/substances/drafts';
import type { SubstanceDraft } from '../../domain/substances/types';
import type { DevicePlatform } from '../platform';

import { EncryptedStore } from './EncryptedStore';
import { loadOrCreateKey } from './persistentKey';
import { WriteQueue } from './WriteQueue';

/** One user's unsaved log entries. Like the outbox, they outlive a restart and a sign-out. */
export class SubstanceDraftStore {
  private drafts: readonly SubstanceDraft[] = [];
  private isLoaded = false;
  private readonly writes = new WriteQueue();
  private readonly listeners = new Set<() => void>();
  private readonly records: EncryptedStore;
  private recordName: string | null = null;

  constructor(private readonly platform: DevicePlatform) {
    this.records = new EncryptedStore(platform.secureStorage);
  }

  open(userId: string): Promise<void> {
    this.recordName = `substanceDrafts.${userId}`;
    // The next write repeats a failed load, and reports its error.
    return this.writes.enqueueWrite(() => this.loadDrafts()).catch(() => {});
  }

  readonly getDrafts = (): readonly SubstanceDraft[] => this.drafts;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Replaces the draft of the same chart and drug. */
  saveDraft(draft: SubstanceDraft): Promise<void> {
    return this.writeDrafts([...this.listOtherDrafts(draft), draft]);
  }

  removeDraft(draft: SubstanceDraft): Promise<void> {
    return this.writeDrafts(this.listOtherDrafts(draft));
  }

  private getRecordName(): string {
    if (this.recordName === null) {
      throw new Error('SubstanceDraftStore is not open');
    }
    return this.recordName;
  }

  private listOtherDrafts({ chartId, drug }: SubstanceDraft): SubstanceDraft[] {
    const currentDraft = findDraft(this.drafts, chartId, drug.name);
    return this.drafts.filter(draft => draft !== currentDraft);
  }

  private publishDrafts(drafts: readonly SubstanceDraft[]): void {
    this.drafts = drafts;
    this.listeners.forEach(listener => listener());
  }

  private writeDrafts(drafts: readonly SubstanceDraft[]): Promise<void> {
    this.publishDrafts(drafts);
    return this.writes.enqueueWrite(async () => {
      await this.loadDrafts();
      await this.records.writeJson(this.getRecordName(), this.drafts);
    });
  }

  private async loadDrafts(): Promise<void> {
    if (this.isLoaded) {
      return;
    }
    const recordName = this.getRecordName();
    this.records.open(await loadOrCreateKey(this.platform.keyStorage, `${recordName}.key`));
    const storedDrafts = (await this.records.readJson<SubstanceDraft[]>(recordName)) ?? [];
    this.isLoaded = true;
    this.publishDrafts([
      ...storedDrafts.filter(({ chartId, drug }) => !findDraft(this.drafts, chartId, drug.name)),
      ...this.drafts,
    ]);
  }
}
