import { t } from '../../translations';

import type { ChartEventInput } from './types';

export function describeEventDetails(event: ChartEventInput): string {
  const details = [
    event.ivGauge && `${event.ivGauge} G`,
    event.ivSite && t(`events.ivSites.${event.ivSite}`),
    event.airwayDevice && t(`events.airwayDevices.${event.airwayDevice}`),
    event.airwaySize && t('events.sizeValue', { size: event.airwaySize }),
    event.attemptCount && t('events.attemptCount', { count: event.attemptCount }),
    event.note,
  ];
  return details.filter(Boolean).join(', ');
}
