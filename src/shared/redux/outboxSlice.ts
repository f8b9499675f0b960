import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { OutboxEntry } from '../../domain/outbox';

interface OutboxState {
  /** In delivery order. */
  entries: OutboxEntry[];
  /** True when the last attempt left entries undelivered. */
  isStalled: boolean;
  /** True while an entry exists only in memory, because the device refused to store it. */
  hasStorageFailure: boolean;
}

const initialState: OutboxState = { entries: [], isStalled: false, hasStorageFailure: false };

export const { reducer: outboxReducer, actions: outboxActions } = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    entriesSaved(state, action: PayloadAction<OutboxEntry[]>) {
      for (const entry of action.payload) {
        const lastNumber = state.entries.at(-1)?.sequenceNumber ?? -1;
        if (entry.sequenceNumber > lastNumber) {
          state.entries.push(entry);
        } else {
          state.entries = state.entries.map(other =>
            other.sequenceNumber === entry.sequenceNumber ? entry : other,
          );
        }
      }
    },
    entriesRemoved(state, action: PayloadAction<number[]>) {
      state.entries = state.entries.filter(entry => !action.payload.includes(entry.sequenceNumber));
      state.hasStorageFailure &&= state.entries.length > 0;
    },
    flushFinished(state, action: PayloadAction<{ isStalled: boolean }>) {
      state.isStalled = action.payload.isStalled;
    },
    storageFailed(state) {
      state.hasStorageFailure = state.entries.length > 0;
    },
    storageRecovered(state) {
      state.hasStorageFailure = false;
    },
  },
});
