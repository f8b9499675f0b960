import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Stack } from '../../components/common/Layout';
import { isCaseCurrent } from '../../domain/chart/caseTimes';
import { countMinutes, formatShortTime, MINUTE_MS } from '../../domain/time';
import { useCurrentTime } from '../../hooks/useCurrentTime';

import { useChartContext } from './chartContext';

export function ElapsedTime() {
  const { t } = useTranslation();
  const now = useCurrentTime(MINUTE_MS);
  const { chart, scheduledCase, timezone } = useChartContext();
  const { anesStart, anesEnd } = chart;

  if (anesStart === null) {
    return (
      <AppText variant="caption" color="muted" isDense>
        {t('chart.notStarted')}
      </AppText>
    );
  }
  const start = formatShortTime(anesStart, timezone);
  const hasDuration = anesEnd !== null || isCaseCurrent(chart, scheduledCase, now);
  return (
    <Stack align="flex-end">
      <AppText variant="strong" color={hasDuration ? 'primary' : 'warning'} isDense>
        {hasDuration
          ? t('common.minutes', { count: Math.max(0, countMinutes(anesStart, anesEnd ?? now)) })
          : t('chart.noEnd')}
      </AppText>
      <AppText variant="caption" color="muted" isDense>
        {anesEnd
          ? `${start}–${formatShortTime(anesEnd, timezone)}`
          : t('chart.since', { time: start })}
      </AppText>
    </Stack>
  );
}
