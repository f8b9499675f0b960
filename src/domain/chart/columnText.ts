import { formatTime, formatTimeRange, toMilliseconds } from '../time';

import { COLUMN_MS } from './cells';

/** Joins consecutive columns into ranges: "10:00–10:15 AM, 10:40 AM". */
export function formatColumnRanges(columns: readonly string[], timezone: string): string {
  const ranges: { start: number; end: number }[] = [];
  for (const time of columns.map(toMilliseconds)) {
    const lastRange = ranges[ranges.length - 1];
    if (lastRange?.end === time - COLUMN_MS) {
      lastRange.end = time;
    } else {
      ranges.push({ start: time, end: time });
    }
  }
  return ranges
    .map(({ start, end }) =>
      start === end ? formatTime(start, timezone) : formatTimeRange(start, end, timezone),
    )
    .join(', ');
}
