import { useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { COLUMN_MS } from '../../../domain/chart/cells';
import { formatDose } from '../../../domain/chart/doseText';
import { getInfusionEnd } from '../../../domain/chart/doseTotals';
import type { DrugRow } from '../../../domain/chart/drugRows';
import type { GridColumn } from '../../../domain/chart/gridColumns';
import type { DrugEntry } from '../../../domain/chart/types';
import { clampNumber, formatNumber } from '../../../domain/numbers';
import { type Instant, toMilliseconds } from '../../../domain/time';
import { drugColors } from '../../../styles/colors';
import { radii, spacing } from '../../../styles/metrics';
import { useDoseContext } from '../drugs/useDoseContext';

import { getDrugRowTop, type GridLayout, gridStyles } from './gridLayout';

const MIN_BAR_WIDTH = 10;
const NUMBER_LABEL_WIDTH = 42;
const FULL_LABEL_WIDTH = 124;

interface InfusionBarsProps {
  columns: GridColumn[];
  drugRows: DrugRow[];
  layout: GridLayout;
  scrollX: Animated.Value;
}

/** Bars span columns, so they are drawn in the list's footer, in a layer as wide as the list's content. */
export function InfusionBars({ columns, drugRows, layout, scrollX }: InfusionBarsProps) {
  const doseContext = useDoseContext();
  const contentWidth = columns.length * layout.columnWidth;
  const getX = (time: Instant) =>
    clampNumber(
      ((toMilliseconds(time) - (columns[0]?.time ?? 0)) / COLUMN_MS) * layout.columnWidth,
      0,
      contentWidth,
    );

  return (
    <View
      style={[
        styles.layer,
        { width: contentWidth, height: getDrugRowTop(drugRows.length, layout) },
      ]}
    >
      {drugRows.flatMap((row, rowIndex) =>
        row.entries.map(entry => {
          if (entry.type !== 'infusion' || entry.start === null) {
            return null;
          }
          const left = getX(entry.start);
          const width = Math.max(MIN_BAR_WIDTH, getX(getInfusionEnd(entry, doseContext)) - left);
          const frame = { top: getDrugRowTop(rowIndex, layout), left, width };
          return (
            <View
              key={entry.id}
              style={[
                styles.bar,
                row.isStacked && styles.belowBoluses,
                frame,
                { backgroundColor: drugColors[row.category].fill },
                !entry.isConfirmed && gridStyles.unconfirmedDose,
              ]}
            >
              {width >= NUMBER_LABEL_WIDTH && (
                <RateLabel entry={entry} left={left} width={width} scrollX={scrollX} />
              )}
            </View>
          );
        }),
      )}
    </View>
  );
}

interface RateLabelProps {
  entry: DrugEntry;
  left: number;
  width: number;
  scrollX: Animated.Value;
}

/** Slides along its bar, so the rate stays readable after the bar's start has scrolled away. */
function RateLabel({ entry, left, width, scrollX }: RateLabelProps) {
  const isUnitShown = width >= FULL_LABEL_WIDTH;
  const maxTranslateX = width - (isUnitShown ? FULL_LABEL_WIDTH : NUMBER_LABEL_WIDTH) + 1;
  const translateX = useMemo(
    () =>
      scrollX.interpolate({
        inputRange: [left, left + maxTranslateX],
        outputRange: [0, maxTranslateX],
        extrapolate: 'clamp',
      }),
    [left, scrollX, maxTranslateX],
  );
  return (
    <Animated.View style={[styles.label, { transform: [{ translateX }] }]}>
      <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1}>
        {isUnitShown ? formatDose(entry) : formatNumber(entry.amount ?? 0)}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, right: 0, overflow: 'hidden', pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    height: 24,
    marginTop: 10,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  belowBoluses: { height: 18, marginTop: 24 },
  label: { height: 20, paddingLeft: spacing.sm },
});
