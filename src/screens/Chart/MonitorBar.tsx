import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { layoutStyles, Row } from '../../components/common/Layout';
import type { ChartStage } from '../../domain/chart/types';
import { useStaffNames } from '../../hooks/useStaff';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/metrics';

import { useChartContext } from './chartContext';
import { LiveStrip } from './intraop/LiveStrip';
import { KitStatus } from './kit/KitStatus';
import { StageSwipeArea } from './StageSwipeArea';
import { SyncStatus } from './sync/SyncStatus';

/** The dark bar under the header: the kit, the sync state and, in Intra-op, the live values. */
export function MonitorBar({ stage }: { stage: ChartStage }) {
  const { t } = useTranslation();
  const { chart, isReadOnly } = useChartContext();
  const getStaffNames = useStaffNames();

  if (isReadOnly) {
    return (
      <Row style={[styles.bar, styles.locked]}>
        <Lock size={14} color={colors.inverseMuted} />
        <AppText variant="caption" color="inverse" style={layoutStyles.fill}>
          {t('chart.signedBy', { name: getStaffNames(chart.sentById) })}
        </AppText>
      </Row>
    );
  }
  return (
    <StageSwipeArea stage={stage} style={styles.bar}>
      <KitStatus accessory={<SyncStatus />}>{stage === 'intraop' && <LiveStrip />}</KitStatus>
    </StageSwipeArea>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, backgroundColor: colors.dark },
  locked: { paddingVertical: spacing.sm },
});
