import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { layoutStyles, Row } from '../../../components/common/Layout';
import { StatusDot } from '../../../components/common/StatusDot';
import { Touchable } from '../../../components/common/Touchable';
import { isReceivingVitals } from '../../../domain/chart/latestVitals';
import { getKitState, isStreaming, isUsedByOtherChart } from '../../../domain/kits';
import { joinDetails } from '../../../domain/text';
import { useLatestVitals } from '../../../hooks/useLiveVitals';
import type { ColorName } from '../../../styles/colors';
import { sizes, spacing } from '../../../styles/metrics';
import { useChartContext } from '../chartContext';

import { useChartKit } from './useChartKit';

interface KitStatusProps {
  /** Shown at the right of the status. */
  accessory: ReactNode;
  children: ReactNode;
}

function useStatusLine(): { text: string; dotColor: ColorName } {
  const { t } = useTranslation();
  const { chart } = useChartContext();
  const { connectedKit: kit, officeKit, isReachable, now } = useChartKit();
  const isLive = isReceivingVitals(useLatestVitals(chart), now);

  if (!kit) {
    if (chart.anesEnd !== null) {
      return { text: t('kits.status.noKit'), dotColor: 'inverseMuted' };
    }
    if (!isReachable || !officeKit || !isStreaming(officeKit, now)) {
      return { text: t('kits.status.notConnected'), dotColor: 'inverseMuted' };
    }
    const text = isUsedByOtherChart(officeKit, chart.id)
      ? joinDetails(officeKit.name, t('kits.status.inUse'))
      : t('kits.status.streaming', { kit: officeKit.name });
    return { text, dotColor: 'attentionOnDark' };
  }
  if (!isReachable) {
    return {
      text: joinDetails(kit.name, t('kits.panel.noNetwork'), t('kits.status.buffering')),
      dotColor: 'attentionOnDark',
    };
  }
  if (isLive) {
    const backlog = kit.oldestBufferedAt && t('kits.status.catchingUp');
    return { text: joinDetails(kit.name, t('kits.states.live'), backlog), dotColor: 'live' };
  }
  const state = getKitState(kit, now) === 'offline' ? 'offline' : 'idle';
  return { text: joinDetails(kit.name, t(`kits.states.${state}`)), dotColor: 'attentionOnDark' };
}

/** The kit's status line above `children`. Tapping anywhere on it opens the kit's sheet. */
export function KitStatus({ accessory, children }: KitStatusProps) {
  const { openSheet } = useChartContext();
  const { text, dotColor } = useStatusLine();

  return (
    <Touchable testID="kit-status" onPress={() => openSheet({ name: 'kit' })} style={styles.bar}>
      <Row>
        <StatusDot color={dotColor} />
        <AppText
          variant="caption"
          color={dotColor === 'live' ? 'inverseMuted' : 'inverse'}
          numberOfLines={1}
          isDense
          style={layoutStyles.fill}
        >
          {text}
        </AppText>
        {accessory}
      </Row>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm - 2,
  },
});
