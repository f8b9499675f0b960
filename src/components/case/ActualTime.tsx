import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { formatTime, formatTimeRange } from '../../domain/time';
import type { ScheduledCase } from '../../domain/types';
import { colors } from '../../styles/colors';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';

/** The charted start and end. It renders nothing before anesthesia starts. */
export function ActualTime({ scheduledCase: { chart, office } }: { scheduledCase: ScheduledCase }) {
  const { t } = useTranslation();
  if (!chart?.anesStart) {
    return null;
  }
  return (
    <Row gap="xs">
      <Clock size={14} color={colors.muted} />
      <AppText variant="caption" color="muted">
        {chart.anesEnd
          ? t('cases.actual', {
              range: formatTimeRange(chart.anesStart, chart.anesEnd, office.timezone),
            })
          : t('cases.started', { time: formatTime(chart.anesStart, office.timezone) })}
      </AppText>
    </Row>
  );
}
