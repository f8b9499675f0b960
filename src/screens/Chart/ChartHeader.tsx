import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AllergyPill } from '../../components/case/AllergyPill';
import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { Row, Stack } from '../../components/common/Layout';
import { BackButton, HeaderSurface } from '../../components/common/ScreenHeader';
import { formatAgeAtVisit } from '../../domain/cases';
import { isCaseCurrent } from '../../domain/chart/caseTimes';
import type { ChartStage } from '../../domain/chart/types';
import { joinDetails } from '../../domain/text';
import { countMinutes, formatShortTime, MINUTE_MS } from '../../domain/time';
import { formatWeight } from '../../domain/weight';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsTablet } from '../../hooks/useIsTablet';
import { spacing } from '../../styles/metrics';

import { useChartContext } from './chartContext';
import { StageTabs } from './StageTabs';
import { useAllergyNames } from './useAllergyNames';

const MAX_FULL_SIZE_LENGTH = 22;

export function ChartHeader({ stage }: { stage: ChartStage }) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const { scheduledCase, chart, openSheet } = useChartContext();
  const allergyNames = useAllergyNames();
  const { patient } = scheduledCase;

  return (
    <HeaderSurface>
      <Row gap="none" align="flex-end">
        <Row fill gap="none" style={styles.identity}>
          <BackButton />
          <Stack fill>
            <AppText
              role="heading"
              variant={
                patient.name.length > MAX_FULL_SIZE_LENGTH && !isTablet ? 'label' : 'heading'
              }
              numberOfLines={3}
              isDense
            >
              {patient.name}
            </AppText>
            <Row wrap style={styles.details}>
              <AppText variant="detail" color="muted" isDense>
                {joinDetails(
                  formatAgeAtVisit(scheduledCase),
                  formatWeight(chart.weightKg ?? patient.weightKg),
                )}
              </AppText>
              <AllergyPill allergies={allergyNames} />
            </Row>
          </Stack>
          <ElapsedTime />
          <IconButton
            icon={EllipsisVertical}
            label={t('chart.menu')}
            onPress={() => openSheet({ name: 'menu' })}
          />
        </Row>
        {isTablet && (
          <Stack style={styles.tabletTabs}>
            <StageTabs stage={stage} />
          </Stack>
        )}
      </Row>
      {!isTablet && <StageTabs stage={stage} />}
    </HeaderSurface>
  );
}

function ElapsedTime() {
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

const styles = StyleSheet.create({
  identity: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  details: { rowGap: 0, columnGap: spacing.sm - 2 },
  tabletTabs: { width: '42%' },
});
