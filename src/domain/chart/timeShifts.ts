// The server has the same rules. server/tests/shared_rules.json checks both.
import { HOUR_MS, toIsoString, toMilliseconds } from '../time';

import type { TimeShift } from './types';

// A time this close to the new start was entered correctly, so a shift does not move it.
const UNSHIFTED_BEFORE_MS = 2 * HOUR_MS;
const UNSHIFTED_AFTER_MS = 10 * HOUR_MS;
// A start that is further than this from a shift's start is nearer to the one that the shift replaced.
const REVERSAL_DISTANCE_MS = 6 * HOUR_MS;

function isMoved(instant: string, shift: TimeShift): boolean {
  const offsetMs = toMilliseconds(instant) - toMilliseconds(shift.anesStart);
  return shift.hours > 0 ? offsetMs < -UNSHIFTED_BEFORE_MS : offsetMs >= UNSHIFTED_AFTER_MS;
}

/** Returns a shift that moves times toward `anesStart`, which may have been edited after `shift`. */
export function alignShift(shift: TimeShift, anesStart: string | null): TimeShift {
  if (anesStart === null || !isMoved(anesStart, shift)) {
    return shift;
  }
  const distanceMs = Math.abs(toMilliseconds(anesStart) - toMilliseconds(shift.anesStart));
  return { hours: distanceMs > REVERSAL_DISTANCE_MS ? -shift.hours : shift.hours, anesStart };
}

export function shiftTime(instant: string, shifts: readonly TimeShift[]): string {
  return shifts.reduce(
    (time, shift) =>
      isMoved(time, shift) ? toIsoString(toMilliseconds(time) + shift.hours * HOUR_MS) : time,
    instant,
  );
}

export function shiftOptionalTime(
  instant: string | null,
  shifts: readonly TimeShift[],
): string | null {
  return instant === null ? null : shiftTime(instant, shifts);
}
