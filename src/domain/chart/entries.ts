import { roundTo } from '../numbers';
import { MINUTE_MS, toIsoString, toMilliseconds } from '../time';

import type { Chart, ChartEvent, ChartEventInput, DrugEntry, DrugEntryInput } from './types';

export function completeDrugEntry(input: DrugEntryInput, authorId: string): DrugEntry {
  return {
    category: 'other',
    concentrationMgPerMl: null,
    limit: null,
    amount: null,
    cartridgeCount: null,
    route: 'iv',
    start: null,
    endMode: null,
    end: null,
    templateId: null,
    offsetMin: null,
    amountPerKg: null,
    isConfirmed: true,
    ...input,
    authorId,
  };
}

export function completeEvent(input: ChartEventInput, authorId: string): ChartEvent {
  return {
    note: '',
    ivGauge: null,
    ivSite: null,
    airwayDevice: null,
    airwaySize: null,
    attemptCount: null,
    ...input,
    authorId,
  };
}

/** Sets a template dose's time from the chart's start, and its amount from the chart's weight. */
export function resolveDose(dose: DrugEntry, { anesStart, weightKg }: Chart): DrugEntry {
  let { start, amount } = dose;
  if (dose.offsetMin !== null) {
    start = anesStart && toIsoString(toMilliseconds(anesStart) + dose.offsetMin * MINUTE_MS);
  }
  if (dose.amountPerKg !== null && !dose.isConfirmed) {
    amount = weightKg && roundTo(dose.amountPerKg * weightKg, 3);
  }
  return start === dose.start && amount === dose.amount ? dose : { ...dose, start, amount };
}

export function upsertEntry<Entry extends { id: string }>(entries: Entry[], entry: Entry): Entry[] {
  return [...removeEntry(entries, entry.id), entry];
}

export function removeEntry<Entry extends { id: string }>(
  entries: Entry[],
  entryId: string,
): Entry[] {
  return entries.filter(entry => entry.id !== entryId);
}

/** Sorts as the server does: by time, then id, with entries that have no time last. */
export function sortEntries<Entry extends { id: string }>(
  entries: Entry[],
  getTime: (entry: Entry) => string | null,
): Entry[] {
  return entries
    .map(entry => ({ entry, time: toMilliseconds(getTime(entry) ?? Number.MAX_SAFE_INTEGER) }))
    .sort(
      (first, second) => first.time - second.time || (first.entry.id < second.entry.id ? -1 : 1),
    )
    .map(({ entry }) => entry);
}
