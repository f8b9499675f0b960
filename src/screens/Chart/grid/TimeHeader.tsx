import { memo, useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import type { GridColumn } from '../../../domain/chart/gridColumns';
import { formatShortTime } from '../../../domain/time';
import { colors } from '../../../styles/colors';

import type { GridLayout } from './gridLayout';

interface TimeHeaderProps {
  columns: GridColumn[];
  layout: GridLayout;
  scrollX: Animated.Value;
  timezone: string;
}

/** The column times. They stay at the top, and move sideways with the columns. */
export function TimeHeader({
  columns,
  layout: { labelWidth, columnWidth },
  scrollX,
  timezone,
}: TimeHeaderProps) {
  const translateX = useMemo(() => Animated.multiply(scrollX, -1), [scrollX]);
  return (
    <View aria-hidden style={[styles.header, { paddingLeft: labelWidth }]}>
      <View style={styles.viewport}>
        <Animated.View
          style={[
            styles.times,
            { width: columns.length * columnWidth, transform: [{ translateX }] },
          ]}
        >
          {columns.map(({ time, isCurrent }) => (
            <TimeLabel
              key={time}
              time={time}
              isCurrent={isCurrent}
              width={columnWidth}
              timezone={timezone}
            />
          ))}
        </Animated.View>
      </View>
    </View>
  );
}

interface TimeLabelProps extends Pick<GridColumn, 'time' | 'isCurrent'> {
  width: number;
  timezone: string;
}

const TimeLabel = memo(({ time, isCurrent, width, timezone }: TimeLabelProps) => (
  <View style={[styles.time, isCurrent && styles.current, { width }]}>
    <AppText variant="caption" weight="bold" color={isCurrent ? 'primary' : 'muted'} isDense>
      {formatShortTime(time, timezone)}
    </AppText>
  </View>
));

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderBottomColor: colors.border },
  viewport: { overflow: 'hidden' },
  times: { flexDirection: 'row' },
  time: { height: 28, alignItems: 'center', justifyContent: 'center' },
  current: { backgroundColor: colors.primaryTint },
});
