import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { COLUMN_MS, type ColumnCells } from '../../../domain/chart/cells';
import type { GraphScale } from '../../../domain/chart/graphScale';
import type { GridColumn } from '../../../domain/chart/gridColumns';
import { useLiveCells } from '../../../hooks/useLiveVitals';
import { colors, vitalColors } from '../../../styles/colors';

import { getGraphY, type GridLayout } from './gridLayout';

const PULSE_COLOR = vitalColors.hr.onLight;
const PRESSURE_STROKE = {
  stroke: vitalColors.bp.onLight,
  strokeWidth: 2,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
  fill: 'none',
} as const;

interface GraphSliceProps {
  cells: ColumnCells;
  column: GridColumn;
  chartId: string;
  monitorRevision: number;
  layout: GridLayout;
  scale: GraphScale;
}

/** One column of the trend graph: systolic ∨, diastolic ∧, pulse ●, and the line from the previous pulse. */
export function GraphSlice({
  cells,
  column,
  chartId,
  monitorRevision,
  layout: { columnWidth, graphHeight },
  scale,
}: GraphSliceProps) {
  const previousCells = useLiveCells(
    chartId,
    monitorRevision,
    column.time - COLUMN_MS,
    column.previousCells,
  );
  const getY = (value: number | null = null) =>
    value === null ? null : getGraphY(value, scale, graphHeight);
  const [pulseY, systolicY, diastolicY] = [
    getY(cells.hr?.value),
    getY(cells.sbp?.value),
    getY(cells.dbp?.value),
  ];
  const previousPulseY = getY(previousCells.hr?.value);
  // The drawing starts at the center of the previous column, so this column's center is one width along.
  const centerX = columnWidth;
  const overlap = columnWidth / 2;

  return (
    <View
      aria-hidden
      style={[styles.slice, { width: columnWidth + overlap, marginLeft: -overlap }]}
    >
      <Svg width={columnWidth + overlap} height={graphHeight}>
        <Path
          d={scale.ticks.map(tick => `M${overlap + 1} ${getY(tick)}h${columnWidth}`).join('')}
          stroke={colors.gridLine}
        />
        {systolicY !== null && diastolicY !== null && (
          <Path d={`M${centerX} ${systolicY}V${diastolicY}`} {...PRESSURE_STROKE} opacity={0.22} />
        )}
        {systolicY !== null && (
          <Path d={`M${centerX - 5} ${systolicY - 6}l5 6 5-6`} {...PRESSURE_STROKE} />
        )}
        {diastolicY !== null && (
          <Path d={`M${centerX - 5} ${diastolicY + 6}l5-6 5 6`} {...PRESSURE_STROKE} />
        )}
        {pulseY !== null && previousPulseY !== null && (
          <Path
            d={`M0 ${previousPulseY}L${centerX} ${pulseY}`}
            stroke={PULSE_COLOR}
            strokeWidth={1.5}
          />
        )}
        {pulseY !== null && (
          <Circle cx={centerX} cy={pulseY} r={4} fill={PULSE_COLOR} stroke={colors.surface} />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  slice: { pointerEvents: 'none' },
});
