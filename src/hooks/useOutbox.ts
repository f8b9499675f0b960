import { shallowEqual } from 'react-redux';

import { useStoreSelector } from './useStore';
import { isPending, type OutboxEntry } from '../domain/outbox';

export function usePendingEntries(chartId: string): OutboxEntry[] {
  return useStoreSelector(
    state => state.outbox.entries.filter(entry => entry.chartId === chartId && isPending(entry)),
    shallowEqual,
  );
}

export function useRejectedEntries(chartId: string): OutboxEntry[] {
  return useStoreSelector(
    state => state.outbox.entries.filter(entry => entry.chartId === chartId && !isPending(entry)),
    shallowEqual,
  );
}

/** Counts the entries, of every chart, that the server has not accepted. */
export function useUnsyncedCount(): number {
  return useStoreSelector(state => state.outbox.entries.length);
}
