import { t } from '../translations';

import { formatTime, formatTimeRange } from './time';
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
