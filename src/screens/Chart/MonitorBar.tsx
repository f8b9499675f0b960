import { StyleSheet } from 'react-native';

import type { ChartStage } from '../../domain/chart/types';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/metrics';

import { LiveStrip } from './intraop/LiveStrip';
import { KitStatus } from './kit/KitStatus';
import { LiveVitalsLine } from './LiveVitalsLine';
import { StageSwipeArea } from './StageSwipeArea';
import { SyncStatus } from './sync/SyncStatus';

/** The dark bar of a draft chart: the kit, the sync state and the live values. */
export function MonitorBar({ stage }: { stage: ChartStage }) {
  return (
    <StageSwipeArea stage={stage} style={styles.bar}>
      <KitStatus accessory={<SyncStatus />}>
        {stage === 'intraop' ? <LiveStrip /> : <LiveVitalsLine />}
      </KitStatus>
    </StageSwipeArea>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, backgroundColor: colors.dark },
});
