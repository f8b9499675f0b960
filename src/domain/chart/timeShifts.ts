import { HOUR_MS, toIsoString, toMilliseconds } from '../time';

import type { TimeShift } from './types';

// A time this close to the new start was entered correctly, so a shift leaves it in place.
const UNSHIFTED_BEFORE_MS = 2 * HOUR_MS;
const UNSHIFTED_AFTER_MS = 10 * HOUR_MS;

export function shiftTime(instant: string, shifts: readonly TimeShift[]): string {
  return shifts.reduce((time, shift) => {
    const offsetMs = toMilliseconds(time) - toMilliseconds(shift.anesStart);
    const isCorrect = offsetMs >= -UNSHIFTED_BEFORE_MS && offsetMs < UNSHIFTED_AFTER_MS;
    return isCorrect ? time : toIsoString(toMilliseconds(time) + shift.hours * HOUR_MS);
  }, instant);
}

export function shiftOptionalTime(
  instant: string | null,
  shifts: readonly TimeShift[],
): string | null {
  return instant === null ? null : shiftTime(instant, shifts);
}
