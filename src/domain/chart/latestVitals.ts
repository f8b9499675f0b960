import { MINUTE_MS, SECOND_MS, toMilliseconds } from '../time';

import { formatVitalValue, getRowKinds, joinRowTexts, VITAL_KINDS, type VitalRow } from './cells';
import type { MonitorSummaries, MonitorSummary, VitalReading } from './types';

const CONTINUOUS_STALE_MS = 20 * SECOND_MS;
// A cuff cycles at least every five minutes.
const CUFF_STALE_MS = 6 * MINUTE_MS;

function selectNewerSummary(first: MonitorSummary | undefined, second: MonitorSummary | undefined) {
  return toMilliseconds(second?.measuredAt ?? 0) > toMilliseconds(first?.measuredAt ?? 0)
    ? second
    : first;
}

export function findLatestVitals(readings: readonly VitalReading[]): MonitorSummaries {
  const latest: MonitorSummaries = {};
  for (const { kind, monitor } of readings) {
    latest[kind] = selectNewerSummary(latest[kind], monitor ?? undefined);
  }
  return latest;
}

export function mergeLatestVitals(
  first: MonitorSummaries,
  second: MonitorSummaries,
): MonitorSummaries {
  return Object.fromEntries(
    VITAL_KINDS.map(kind => [kind, selectNewerSummary(first[kind], second[kind])]),
  );
}

interface LiveValue {
  text: string;
  measuredAt: string;
  isStale: boolean;
}

export function getLiveValue(
  latest: MonitorSummaries,
  row: VitalRow,
  now: number,
): LiveValue | null {
  const kinds = getRowKinds(row);
  const summary = latest[kinds[0]];
  if (!summary) {
    return null;
  }
  const texts = kinds.map(kind => {
    const value = latest[kind]?.value;
    return value === undefined ? '' : formatVitalValue(kind, value);
  });
  const ageMs = now - toMilliseconds(summary.measuredAt);
  return {
    text: joinRowTexts(texts),
    measuredAt: summary.measuredAt,
    isStale: ageMs > (row === 'bp' ? CUFF_STALE_MS : CONTINUOUS_STALE_MS),
  };
}

export function isReceivingVitals(latest: MonitorSummaries, now: number): boolean {
  return VITAL_KINDS.some(
    kind => now - toMilliseconds(latest[kind]?.measuredAt ?? 0) <= CONTINUOUS_STALE_MS,
  );
}
