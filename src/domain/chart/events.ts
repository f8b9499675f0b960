import type { ChartEvent } from './types';

export type EventKind = ChartEvent['kind'];

const KINDS_WITH_DETAILS: EventKind[] = ['ivPlaced', 'airwayPlaced', 'complication', 'note'];

export function hasDetails(kind: EventKind): boolean {
  return KINDS_WITH_DETAILS.includes(kind);
}

/** `events` must be in time order. */
export function isThroatPackIn(events: readonly ChartEvent[]): boolean {
  const packEvents = events.filter(
    ({ kind }) => kind === 'throatPackIn' || kind === 'throatPackOut',
  );
  return packEvents.at(-1)?.kind === 'throatPackIn';
}
