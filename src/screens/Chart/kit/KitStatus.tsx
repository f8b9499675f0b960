import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { layoutStyles, Row } from '../../../components/common/Layout';
import { StatusDot } from '../../../components/common/StatusDot';
import { Touchable } from '../../../components/common/Touchable';
import { isReceivingVitals } from '../../../domain/chart/latestVitals';
import { joinDetails } from '../../../domain/text';
import { SECOND_MS } from '../../../domain/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useConnectedKit } from '../../../hooks/useKits';
import { useLatestVitals } from '../../../hooks/useLiveVitals';
import { sizes, spacing } from '../../../styles/metrics';
import { useChartContext } from '../chartContext';

interface KitStatusProps {
  /** Shown at the right of the status. */
  accessory: ReactNode;
  children: ReactNode;
}

/** The kit's status line above `children`. Tapping anywhere on it opens the kit's sheet. */
export function KitStatus({ accessory, children }: KitStatusProps) {
  const { t } = useTranslation();
  const { chart, openSheet } = useChartContext();
  const kit = useConnectedKit(chart.id);
  const isLive = isReceivingVitals(useLatestVitals(chart), useCurrentTime(5 * SECOND_MS));
  const connectedColor = isLive ? 'live' : 'attentionOnDark';

  return (
    <Touchable onPress={() => openSheet({ name: 'kit' })} style={styles.bar}>
      <Row>
        <StatusDot color={kit ? connectedColor : 'inverseMuted'} />
        <AppText
          variant="caption"
          color={kit ? 'inverseMuted' : 'inverse'}
          numberOfLines={1}
          isDense
          style={layoutStyles.fill}
        >
          {kit
            ? joinDetails(kit.name, t(isLive ? 'kits.live' : 'kits.noReadings'))
            : t('kits.notConnected')}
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
