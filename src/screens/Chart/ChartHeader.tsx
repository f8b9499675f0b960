import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AllergyPill } from '../../components/case/AllergyPill';
import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { Row, Stack } from '../../components/common/Layout';
import { BackButton, HeaderSurface } from '../../components/common/ScreenHeader';
import { formatAgeAtVisit } from '../../domain/cases';
import type { ChartStage } from '../../domain/chart/types';
import { joinDetails } from '../../domain/text';
import { formatWeight } from '../../domain/weight';
import { useIsTablet } from '../../hooks/useIsTablet';
import { spacing } from '../../styles/metrics';

import { useChartContext } from './chartContext';
import { ElapsedTime } from './ElapsedTime';
import { StageTabs } from './StageTabs';
import { useAllergyNames } from './useAllergyNames';

const MAX_FULL_SIZE_LENGTH = 22;
// With the name on one line, and the details and allergies on another.
const BASE_IDENTITY_HEIGHT = 60;

interface ChartHeaderProps {
  stage: ChartStage;
  /** Receives the height that a wrapped name or allergy list adds. */
  onExtraHeightChange: (height: number) => void;
}

export function ChartHeader({ stage, onExtraHeightChange }: ChartHeaderProps) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const { scheduledCase, chart, openSheet } = useChartContext();
  const allergyNames = useAllergyNames();
  const { patient } = scheduledCase;

  return (
    <HeaderSurface>
      <Row gap="none" align="flex-end">
        <Row
          fill
          gap="none"
          onLayout={({ nativeEvent }) =>
            onExtraHeightChange(Math.max(0, nativeEvent.layout.height - BASE_IDENTITY_HEIGHT))
          }
          style={styles.identity}
        >
          <BackButton />
          <Stack fill style={styles.patient}>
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

const styles = StyleSheet.create({
  identity: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  patient: { marginRight: spacing.xs },
  details: { rowGap: 0, columnGap: spacing.sm - 2 },
  tabletTabs: { width: '42%' },
});
