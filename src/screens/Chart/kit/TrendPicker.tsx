import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { Row, Stack } from '../../../components/common/Layout';
import { Pill } from '../../../components/common/Pill';
import {
  getSessionInterval,
  type KitTrend,
  type TimeInterval,
  type TrendSession,
} from '../../../domain/kits';
import { clampNumber } from '../../../domain/numbers';
import { floorToMinute, formatShortTime, formatTime, MINUTE_MS } from '../../../domain/time';
import { getCurrentTime } from '../../../network/serverClock';
import { colors, vitalColors } from '../../../styles/colors';
import { radii } from '../../../styles/metrics';
import { useChartContext } from '../chartContext';

import { GRAPH_HEIGHT, TREND_KINDS, TrendGraph } from './TrendGraph';

interface TrendPickerProps {
  trend: KitTrend;
  range: TimeInterval;
  selection: TimeInterval;
  /** The end of `selection` that a tap moves. */
  edge: keyof TimeInterval;
  /** The start cannot move into or before these sessions. */
  precedingSessions?: TrendSession[];
  onChange: (time: number) => void;
}

export function TrendPicker({
  trend,
  range,
  selection,
  edge,
  precedingSessions = [],
  onChange,
}: TrendPickerProps) {
  const { t } = useTranslation();
  const { timezone } = useChartContext();
  const [width, setWidth] = useState(0);
  const latestTime = Math.min(range.end, getCurrentTime());
  const time = Math.min(selection[edge], latestTime);
  const precedingEnds = precedingSessions.map(session => getSessionInterval(session).end);
  const maximum = edge === 'start' ? Math.min(selection.end, latestTime) : latestTime;
  const minimum =
    edge === 'start'
      ? Math.max(range.start, ...precedingEnds.filter(end => end <= maximum))
      : selection.start;

  function pickTime(pickedTime: number) {
    onChange(clampNumber(floorToMinute(pickedTime), minimum, maximum));
  }

  function handleTouch({ nativeEvent }: GestureResponderEvent) {
    pickTime(
      range.start + (nativeEvent.locationX / width) * (range.end - range.start) + MINUTE_MS / 2,
    );
  }

  return (
    <Stack gap="xs">
      <Row wrap>
        {TREND_KINDS.map(kind => (
          <AppText
            key={kind}
            variant="caption"
            weight="bold"
            style={{ color: vitalColors[kind].onLight }}
          >
            {t(`vitals.rows.${kind}`)}
          </AppText>
        ))}
        <Stack fill />
        <Pill label={t('kits.trend.otherChart')} tone="warning" />
        <Pill label={t('kits.inUse.thisChart')} tone="onMint" />
      </Row>
      <View
        role="img"
        aria-label={t('kits.trend.label')}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderMove={handleTouch}
        onResponderRelease={handleTouch}
        style={styles.graph}
      >
        <View style={StyleSheet.absoluteFill}>
          <TrendGraph
            trend={trend}
            range={range}
            selection={selection}
            markerTime={time}
            width={width}
          />
        </View>
        {trend.signalIntervals.length === 0 && (
          <AppText variant="detail" color="muted" align="center">
            {t('kits.trend.empty')}
          </AppText>
        )}
      </View>
      <Row justify="space-between" align="flex-start">
        <AppText variant="caption" color="muted" isDense>
          {formatShortTime(range.start, timezone)}
        </AppText>
        <Row>
          <IconButton
            icon={Minus}
            label={t('kits.trend.earlier')}
            color="primary"
            onPress={() => pickTime(time - MINUTE_MS)}
          />
          <AppText variant="heading" aria-live="polite" isDense>
            {formatTime(time, timezone)}
          </AppText>
          <IconButton
            icon={Plus}
            label={t('kits.trend.later')}
            color="primary"
            onPress={() => pickTime(time + MINUTE_MS)}
          />
        </Row>
        <AppText variant="caption" color="muted" isDense>
          {formatShortTime(range.end, timezone)}
        </AppText>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  graph: {
    height: GRAPH_HEIGHT,
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    // Keeps `locationX` relative to this view, not to a shape in it.
    pointerEvents: 'box-only',
  },
});
