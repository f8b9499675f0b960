import { shallowEqual } from 'react-redux';

import {
  changesCaseTimes,
  isKitEntry,
  isPending,
  listOperations,
  type OutboxEntry,
} from '../domain/outbox';

import { useStoreSelector } from './useStore';

function useChartEntries(
  chartId: string,
  predicate: (entry: OutboxEntry) => boolean,
): OutboxEntry[] {
  return useStoreSelector(
    state => state.outbox.entries.filter(entry => entry.chartId === chartId && predicate(entry)),
    shallowEqual,
  );
}

export function usePendingEntries(chartId: string): OutboxEntry[] {
  return useChartEntries(chartId, isPending);
}

/** Returns the chart's rejected entries, except kit requests, which the kit's sheet resolves. */
export function useRejectedEntries(chartId: string): OutboxEntry[] {
  return useChartEntries(chartId, entry => !isPending(entry) && !isKitEntry(entry));
}

export function useRejectedKitEntries(chartId: string): OutboxEntry[] {
  return useChartEntries(chartId, entry => !isPending(entry) && isKitEntry(entry));
}

/** Counts the entries, of every chart, that the server has not accepted. */
export function useUnsyncedCount(): number {
  return useStoreSelector(state => state.outbox.entries.length);
}

/** True while this device has an anesthesia start or end that the server has not received. */
export function useHasUnsyncedTimes(chartId: string): boolean {
  return listOperations(usePendingEntries(chartId)).some(changesCaseTimes);
}
