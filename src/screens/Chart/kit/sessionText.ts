import { t } from 'i18next';

import type { KitSession } from '../../../domain/kits';
import { formatTime, formatTimeRange } from '../../../domain/time';

export function formatSessionTimes({ startedAt, endedAt }: KitSession, timezone: string): string {
  return endedAt
    ? formatTimeRange(startedAt, endedAt, timezone)
    : t('kits.since', { time: formatTime(startedAt, timezone) });
}
