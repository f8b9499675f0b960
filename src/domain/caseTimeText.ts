import { t } from '../translations';

import { formatTime, formatTimeRange, MINUTE_MS, toMilliseconds } from './time';
import type { ScheduledCase } from './types';

/** The anesthesia times as far as they are charted, or else the scheduled time. */
export function describeCaseTime({
  chart,
  scheduledStart,
  office: { timezone },
}: ScheduledCase): string {
  if (!chart?.anesStart) {
    return t('cases.scheduled', { time: formatTime(scheduledStart, timezone) });
  }
  return chart.anesEnd
    ? formatTimeRange(chart.anesStart, chart.anesEnd, timezone)
    : t('cases.started', { time: formatTime(chart.anesStart, timezone) });
}

/** "8:00–9:30 AM", from the scheduled start and the expected length. */
export function formatScheduledRange({
  scheduledStart,
  expectedMinutes,
  office,
}: ScheduledCase): string {
  const expectedEnd = toMilliseconds(scheduledStart) + expectedMinutes * MINUTE_MS;
  return formatTimeRange(scheduledStart, expectedEnd, office.timezone);
}
