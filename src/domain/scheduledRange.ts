import { formatTimeRange, MINUTE_MS, toMilliseconds } from './time';
import type { ScheduledCase } from './types';

/** "8:00–9:30 AM", from the scheduled start and the expected length. */
export function formatScheduledRange({
  scheduledStart,
  expectedMinutes,
  office,
}: ScheduledCase): string {
  const expectedEnd = toMilliseconds(scheduledStart) + expectedMinutes * MINUTE_MS;
  return formatTimeRange(scheduledStart, expectedEnd, office.timezone);
}
