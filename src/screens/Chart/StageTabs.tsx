import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Row } from '../../components/common/Layout';
import { Touchable } from '../../components/common/Touchable';
import { isStageComplete, STAGES } from '../../domain/chart/stages';
import type { ChartStage } from '../../domain/chart/types';
import { colors } from '../../styles/colors';
import { sizes, spacing } from '../../styles/metrics';

import { useChartContext } from './chartContext';

export function StageTabs({ stage: currentStage }: { stage: ChartStage }) {
  const { t } = useTranslation();
  const { chart, showStage } = useChartContext();

  return (
    <Row role="tablist" gap="none">
      {STAGES.map(stage => {
        const isSelected = stage === currentStage;
        return (
          <Touchable
            key={stage}
            role="tab"
            aria-selected={isSelected}
            onPress={() => showStage(stage)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            {!isSelected && isStageComplete(stage, chart) && (
              <Check size={16} color={colors.success} />
            )}
            <AppText variant="label" color={isSelected ? 'primary' : 'muted'} isDense>
              {t(`chart.stages.${stage}`)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderBottomWidth: 3,
    borderBottomColor: colors.transparent,
  },
  selected: { borderBottomColor: colors.brand },
});
