import { formatDate, getLocalDate } from './dates';
import { formatTime, type Instant } from './time';

/** "Jan 12, 9:58 AM" */
export function formatDayAndTime(instant: Instant, timezone: string): string {
  return `${formatDate(getLocalDate(instant, timezone), 'monthAndDay')}, ${formatTime(instant, timezone)}`;
}
