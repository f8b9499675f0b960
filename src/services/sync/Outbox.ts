import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { v4 as generateId } from 'uuid';

import type { ChartEdit } from '../../domain/chart/types';
import {
  type ChartTarget,
  isPending,
  type OutboxEntry,
  type OutboxRequest,
} from '../../domain/outbox';
import { toIsoString } from '../../domain/time';
import { hasErrorCode } from '../../network/apiError';
import type { QueryPersister } from '../../network/queryClient';
import { getCurrentTime } from '../../network/serverClock';
import { outboxActions } from '../../shared/redux/outboxSlice';
import type { AppStore } from '../../shared/redux/store';
import type { OutboxStore } from '../storage/OutboxStore';

import { type Batch, deliverBatch, refreshCaches, takeBatch } from './deliverBatch';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15_000;

/** Keeps chart edits on the device, and delivers them in order until the server acknowledges them. */
export class Outbox {
  private storage: OutboxStore | null = null;
  private readonly enteredDoseIds = new Set<string>();
  private isClosed = false;
  private isFlushing = false;
  private lastEditTime = 0;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribeFromNetwork: (() => void) | undefined;

  constructor(
    private readonly store: AppStore,
    private readonly queryClient: QueryClient,
    private readonly persister: QueryPersister,
  ) {}

  async open(storage: OutboxStore): Promise<void> {
    this.store.dispatch(outboxActions.entriesSaved(await storage.loadEntries()));
    this.storage = storage;
    this.unsubscribeFromNetwork ??= onlineManager.subscribe(() => this.flushEntries());
  }

  /** Stops delivery. Edits are still stored, because a text field saves when sign-out unmounts it. */
  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
    this.unsubscribeFromNetwork?.();
  }

  enqueueEdits(target: ChartTarget, edits: readonly ChartEdit[]): void {
    const requests = edits.map((edit): OutboxRequest => {
      if (edit.type === 'upsertDrugEntry' && !edit.isCreateOnly) {
        this.enteredDoseIds.add(edit.entry.id);
      }
      // Strictly increasing, so that the later of two edits from this device always wins.
      this.lastEditTime = Math.max(getCurrentTime(), this.lastEditTime + 1);
      const editedAt = toIsoString(this.lastEditTime);
      return { kind: 'operation', operation: { ...edit, id: generateId(), editedAt } };
    });
    this.enqueueRequests(target, requests);
  }

  /** True for a dose that was entered on this device since the app started. */
  hasEnteredDose(entryId: string): boolean {
    return this.enteredDoseIds.has(entryId);
  }

  enqueueRequests({ chartId, patientId }: ChartTarget, requests: readonly OutboxRequest[]): void {
    const storage = this.getStorage();
    const entries = requests.map(request => ({
      sequenceNumber: storage.takeSequenceNumber(),
      chartId,
      patientId,
      request,
    }));
    this.store.dispatch(outboxActions.entriesSaved(entries));
    storage.saveEntries(entries).catch(() => this.store.dispatch(outboxActions.storageFailed()));
    void this.flushEntries();
  }

  /** Queues rejected entries again. An operation gets a new id, because the server repeats its first answer. */
  async retryEntries(entries: readonly OutboxEntry[]): Promise<void> {
    for (const entry of entries) {
      if (entry.request.kind === 'operation') {
        this.enqueueEdits(entry, [entry.request.operation]);
      } else {
        this.enqueueRequests(entry, [entry.request]);
      }
    }
    await this.removeEntries(entries);
  }

  async removeEntries(entries: readonly OutboxEntry[]): Promise<void> {
    this.store.dispatch(outboxActions.entriesRemoved(entries.map(entry => entry.sequenceNumber)));
    await this.getStorage().removeEntries(entries);
  }

  async flushEntries(): Promise<void> {
    if (this.isFlushing) {
      return;
    }
    this.isFlushing = true;
    clearTimeout(this.retryTimer);
    await this.retryFailedWrites();
    await this.deliverPendingEntries();
    this.isFlushing = false;

    const isStalled = !this.isClosed && this.listPendingEntries().length > 0;
    this.store.dispatch(outboxActions.flushFinished({ isStalled }));
    if (isStalled) {
      this.retryTimer = setTimeout(() => this.flushEntries(), this.retryDelayMs);
    }
    this.retryDelayMs = isStalled
      ? Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS)
      : MIN_RETRY_DELAY_MS;
  }

  private async retryFailedWrites(): Promise<void> {
    const { entries, hasStorageFailure } = this.store.getState().outbox;
    if (hasStorageFailure && !this.isClosed) {
      await this.getStorage()
        .saveEntries(entries)
        .then(() => this.store.dispatch(outboxActions.storageRecovered()))
        // The next flush repeats the write.
        .catch(() => {});
    }
  }

  private async deliverPendingEntries(): Promise<void> {
    const failedChartIds = new Set<string>();
    while (!this.isClosed && onlineManager.isOnline()) {
      const batch = takeBatch(
        this.listPendingEntries().filter(entry => !failedChartIds.has(entry.chartId)),
      );
      if (batch === null) {
        return;
      }
      try {
        await this.processBatch(batch);
      } catch (error) {
        if (!hasErrorCode(error, 'serverError')) {
          return;
        }
        // A fault that one chart triggers must not hold back the other charts.
        failedChartIds.add(batch[0].chartId);
      }
    }
  }

  private async processBatch(batch: Batch): Promise<void> {
    const results = await deliverBatch(batch);
    if (this.isClosed) {
      // The next sign-in may own the stored records by now. It delivers the batch again.
      return;
    }
    const acceptedEntries = results.filter(isPending);
    const rejectedEntries = results.filter(entry => !isPending(entry));
    if (rejectedEntries.length > 0) {
      this.store.dispatch(outboxActions.entriesSaved(rejectedEntries));
      await this.getStorage().saveEntries(rejectedEntries);
    }
    if (acceptedEntries.length > 0) {
      await refreshCaches(batch, this.queryClient, this.persister);
      await this.removeEntries(acceptedEntries);
    }
  }

  private listPendingEntries(): OutboxEntry[] {
    return this.store.getState().outbox.entries.filter(isPending);
  }

  private getStorage(): OutboxStore {
    if (this.storage === null) {
      throw new Error('Outbox is not open');
    }
    return this.storage;
  }
}
