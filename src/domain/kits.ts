import type { ChartTarget, OutboxEntry } from './outbox';
import { MINUTE_MS, SECOND_MS, toMilliseconds } from './time';
import type { Kit, Schemas } from './types';

export type KitSession = Schemas['KitSessionResponse'];
export type KitTrend = Schemas['KitTrend'];
export type TrendSession = Schemas['TrendSession'];
export type KitState = 'live' | 'idle' | 'offline' | 'revoked';

/** The milliseconds with `start <= time < end`. An open interval's `end` is Infinity. */
export interface TimeInterval {
  start: number;
  end: number;
}

const CONTACT_TIMEOUT_MS = 30 * SECOND_MS;
const MAX_SIGNAL_GAP_MS = 2 * MINUTE_MS;

function getAgeMs(instant: string | null, now: number): number {
  return now - toMilliseconds(instant ?? 0);
}

export function getKitState(kit: Kit, now: number): KitState {
  if (kit.isRevoked) {
    return 'revoked';
  }
  if (getAgeMs(kit.lastSeenAt, now) > CONTACT_TIMEOUT_MS) {
    return 'offline';
  }
  return getAgeMs(kit.lastReadingAt, now) > CONTACT_TIMEOUT_MS ? 'idle' : 'live';
}

export function isStreaming(kit: Kit, now: number): boolean {
  return getAgeMs(kit.lastReadingAt, now) <= MAX_SIGNAL_GAP_MS;
}

export function isUsedByOtherChart({ openSession }: Kit, chartId: string): boolean {
  return openSession !== null && openSession.chartId !== chartId;
}

/** Returns the office's only free streaming kit, else its only streaming kit, else its only kit. */
export function findOfficeKit(kits: Kit[], officeId: string, now: number): Kit | undefined {
  const officeKits = kits.filter(kit => kit.officeId === officeId && !kit.isRevoked);
  const streamingKits = officeKits.filter(kit => isStreaming(kit, now));
  const freeKits = streamingKits.filter(kit => kit.openSession === null);
  return [freeKits, streamingKits, officeKits].find(group => group.length === 1)?.[0];
}

/** Returns the chart that will hold `kit` after delivery of the outbox, if `userId` connected it. */
export function findOwnConnection(
  { id: kitId, openSession }: Kit,
  pendingEntries: readonly OutboxEntry[],
  userId: string,
): ChartTarget | null {
  const lastEntry = pendingEntries
    .filter(({ request }) => 'kitId' in request && request.kitId === kitId)
    .at(-1);
  if (lastEntry) {
    return lastEntry.request.kind === 'connectKit' ? lastEntry : null;
  }
  return openSession?.ownerUserId === userId ? openSession : null;
}

export function getSessionInterval({ startedAt, endedAt }: KitSession): TimeInterval {
  return { start: toMilliseconds(startedAt), end: toMilliseconds(endedAt ?? Infinity) };
}

export function listOverlappingSessions(trend: KitTrend, interval: TimeInterval): TrendSession[] {
  return trend.sessions.filter(session => {
    const { start, end } = getSessionInterval(session);
    return Math.max(start, interval.start) < Math.min(end, interval.end);
  });
}

/** A connect that another session's interval made the server refuse. */
export interface KitConflict {
  kitId: string;
  interval: TimeInterval;
  entries: OutboxEntry[];
}

/** Reads the first of a chart's rejected kit entries, with the release that was delivered with it. */
export function findKitConflict(
  [first, second]: readonly OutboxEntry[],
  anesEnd: string | null,
): KitConflict | null {
  if (first?.request.kind !== 'connectKit' || first.rejectionCode !== 'inUse') {
    return null;
  }
  const { kitId, startedAt } = first.request;
  const start = toMilliseconds(startedAt);
  if (second?.request.kind === 'releaseKit' && second.request.kitId === kitId) {
    const end = toMilliseconds(second.request.endedAt);
    return { kitId, interval: { start, end }, entries: [first, second] };
  }
  // A finished case must not take the kit from the cases that followed it.
  const caseEnd = toMilliseconds(anesEnd ?? Infinity);
  return {
    kitId,
    interval: { start, end: caseEnd > start ? caseEnd : Infinity },
    entries: [first],
  };
}
