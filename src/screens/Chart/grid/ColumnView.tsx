import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLUMN_MS, VITAL_ROWS } from '../../../domain/chart/cells';
import type { GraphScale } from '../../../domain/chart/graphScale';
import type { GridColumn } from '../../../domain/chart/gridColumns';
import type { Targets } from '../../../domain/chart/types';
import { formatShortTime } from '../../../domain/time';
import { useLiveCells } from '../../../hooks/useLiveVitals';
import { colors } from '../../../styles/colors';
import type { ChartSheet } from '../chartContext';

import { DrugCellView } from './DrugCellView';
import { EventCellView } from './EventCellView';
import { GraphSlice } from './GraphSlice';
import type { GridLayout } from './gridLayout';
import { VitalCellView } from './VitalCellView';

const QUARTER_HOUR_MS = 3 * COLUMN_MS;

interface ColumnViewProps {
  column: GridColumn;
  layout: GridLayout;
  scale: GraphScale;
  chartId: string;
  monitorRevision: number;
  targets: Targets | undefined;
  timezone: string;
  onOpenSheet: (sheet: ChartSheet) => void;
}

/** One five-minute column. It takes props instead of the chart's context, so other columns' changes skip it. */
export const ColumnView = memo(
  ({
    column,
    layout,
    scale,
    chartId,
    monitorRevision,
    targets,
    timezone,
    onOpenSheet,
  }: ColumnViewProps) => {
    const cells = useLiveCells(chartId, monitorRevision, column.time, column.cells);

    const timeLabel = formatShortTime(column.time, timezone);

    return (
      <View style={[{ width: layout.columnWidth }, column.isCurrent && styles.current]}>
        <View
          style={[styles.line, column.time % QUARTER_HOUR_MS === 0 && styles.quarterHourLine]}
        />
        <GraphSlice
          cells={cells}
          column={column}
          chartId={chartId}
          monitorRevision={monitorRevision}
          layout={layout}
          scale={scale}
        />
        {VITAL_ROWS.map(row => (
          <VitalCellView
            key={row}
            row={row}
            cells={cells}
            targets={targets}
            timeLabel={timeLabel}
            isCurrent={column.isCurrent}
            onPress={() => onOpenSheet({ name: 'cell', row, columnTime: column.time })}
          />
        ))}
        {column.drugCells.map((drugCell, index) => (
          <DrugCellView
            key={drugCell.name}
            drugCell={drugCell}
            timeLabel={timeLabel}
            isFirst={index === 0}
            onPress={() => onOpenSheet({ name: 'drug', drugName: drugCell.name })}
          />
        ))}
        <EventCellView
          eventNumbers={column.eventNumbers}
          timeLabel={timeLabel}
          onPress={() => onOpenSheet({ name: 'eventPicker' })}
        />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  current: { backgroundColor: colors.primaryTint },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 1,
    backgroundColor: colors.gridLine,
  },
  quarterHourLine: { backgroundColor: colors.borderStrong },
});
