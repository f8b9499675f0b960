import { floorToMinute, HOUR_MS, MINUTE_MS, toMilliseconds } from '../time';
import type { ScheduledCase } from '../types';

import type { Chart, MonitorSummaries } from './types';

const EARLIEST_OFFSET_MS = -6 * HOUR_MS;
const CURRENT_CASE_MS = 12 * HOUR_MS;
const SHIFT_TOLERANCE_MS = 30 * MINUTE_MS;

/** The time around which a chart's entries lie. */
export function getAnchorTime(chart: Chart, scheduledCase: ScheduledCase): number {
  return toMilliseconds(chart.anesStart ?? scheduledCase.scheduledStart);
}

/** A clock time on a wheel means its first occurrence after this, so a case can cross midnight. */
export function getEntryWindowStart(chart: Chart, scheduledCase: ScheduledCase): number {
  return getAnchorTime(chart, scheduledCase) + EARLIEST_OFFSET_MS;
}

/** False for a chart that is being completed long after, or prepared long before, its case. */
export function isCaseCurrent(chart: Chart, scheduledCase: ScheduledCase, now: number): boolean {
  return Math.abs(now - getAnchorTime(chart, scheduledCase)) < CURRENT_CASE_MS;
}

/** Returns now for a current case, and otherwise the case's last known time. */
export function getDefaultEntryTime(
  chart: Chart,
  scheduledCase: ScheduledCase,
  now: number,
  streamedVitals: MonitorSummaries = {},
): number {
  if (isCaseCurrent(chart, scheduledCase, now)) {
    return now;
  }
  const readingTimes = [...chart.vitalReadings, ...Object.values(streamedVitals)].map(reading =>
    toMilliseconds(reading.measuredAt),
  );
  return toMilliseconds(
    chart.anesEnd ?? Math.max(getAnchorTime(chart, scheduledCase), ...readingTimes),
  );
}

export function getDefaultStartTime(
  chart: Chart,
  scheduledCase: ScheduledCase,
  now: number,
): number {
  return floorToMinute(
    chart.anesStart ??
      (isCaseCurrent(chart, scheduledCase, now) ? now : scheduledCase.scheduledStart),
  );
}

/** Returns the shift to offer when a new start corrects a mix-up of AM and PM. */
export function detectTwelveHourShift(oldStart: string | null, newStart: number): 12 | -12 | null {
  if (oldStart === null) {
    return null;
  }
  const changeMs = newStart - toMilliseconds(oldStart);
  if (Math.abs(Math.abs(changeMs) - 12 * HOUR_MS) > SHIFT_TOLERANCE_MS) {
    return null;
  }
  return changeMs > 0 ? 12 : -12;
}
