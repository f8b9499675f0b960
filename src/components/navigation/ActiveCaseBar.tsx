import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getLiveValue } from '../../domain/chart/latestVitals';
import type { Chart } from '../../domain/chart/types';
import { joinDetails } from '../../domain/text';
import { countMinutes, MINUTE_MS, SECOND_MS } from '../../domain/time';
import type { ScheduledCase } from '../../domain/types';
import { useChart, useChartStream } from '../../hooks/useChart';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useLatestVitals } from '../../hooks/useLiveVitals';
import { colors } from '../../styles/colors';
import { sizes, spacing } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { layoutStyles, Row } from '../common/Layout';
import { StatusDot } from '../common/StatusDot';
import { Touchable } from '../common/Touchable';

export function ActiveCaseBar({ scheduledCase }: { scheduledCase: ScheduledCase }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const now = useCurrentTime(MINUTE_MS);
  const chart = useChart(scheduledCase).data;
  const { name } = scheduledCase.patient;
  const minuteCount = Math.max(0, countMinutes(scheduledCase.chart?.anesStart ?? now, now));

  return (
    <Touchable
      aria-label={t('cases.returnToChart', { name })}
      onPress={() => navigation.navigate('Chart', { chartId: scheduledCase.id })}
      style={styles.bar}
    >
      <Row style={[layoutStyles.centeredColumn, styles.content]}>
        <StatusDot color="live" />
        <Row fill gap="xs">
          <AppText
            variant="label"
            color="inverse"
            numberOfLines={1}
            isDense
            style={layoutStyles.shrink}
          >
            {name}
          </AppText>
          <AppText variant="label" color="inverse" isDense>
            · {t('common.minutes', { count: minuteCount })}
          </AppText>
        </Row>
        {chart && isFocused && <LiveSummary chart={chart} />}
        <ChevronRight size={18} color={colors.inverse} />
      </Row>
    </Touchable>
  );
}

function LiveSummary({ chart }: { chart: Chart }) {
  const { t } = useTranslation();
  const now = useCurrentTime(5 * SECOND_MS);
  const latest = useLatestVitals(chart);
  useChartStream(chart);

  const parts = (['hr', 'spo2'] as const).map(row => {
    const value = getLiveValue(latest, row, now);
    return value && !value.isStale && `${t(`vitals.rows.${row}`)} ${value.text}`;
  });
  return (
    <AppText variant="caption" color="inverse" isDense>
      {joinDetails(...parts)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.dark },
  content: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
});
