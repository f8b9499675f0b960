import { StyleSheet } from 'react-native';

import { VITAL_ROWS } from '../../../domain/chart/cells';
import type { GraphScale } from '../../../domain/chart/graphScale';
import { clampNumber } from '../../../domain/numbers';
import { colors } from '../../../styles/colors';
import { sizes } from '../../../styles/metrics';

export const ROW_HEIGHT = sizes.touchTarget;

const MIN_COLUMN_WIDTH = 58;
const WIDE_GRID_WIDTH = 600;
const GRAPH_PADDING = 6;

export interface GridLayout {
  labelWidth: number;
  columnWidth: number;
  visibleColumnCount: number;
  graphHeight: number;
}

/** Sizes the columns so that a whole number of them fills `width`. */
export function computeGridLayout(width: number, height: number, fontScale: number): GridLayout {
  const labelWidth = width >= WIDE_GRID_WIDTH ? 132 : 100;
  const visibleColumnCount = Math.max(
    1,
    Math.floor((width - labelWidth) / (MIN_COLUMN_WIDTH * fontScale)),
  );
  return {
    labelWidth,
    columnWidth: (width - labelWidth) / visibleColumnCount,
    visibleColumnCount,
    graphHeight: clampNumber(Math.round(height * 0.26), 96, 180),
  };
}

export function getGraphY(
  value: number,
  { minimum, maximum }: GraphScale,
  graphHeight: number,
): number {
  const fraction = (clampNumber(value, minimum, maximum) - minimum) / (maximum - minimum);
  return GRAPH_PADDING + (1 - fraction) * (graphHeight - 2 * GRAPH_PADDING);
}

export function getDrugRowTop(rowIndex: number, { graphHeight }: GridLayout): number {
  return graphHeight + (VITAL_ROWS.length + rowIndex) * ROW_HEIGHT;
}

export const gridStyles = StyleSheet.create({
  cell: {
    height: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.gridLine,
  },
  groupStart: { borderTopColor: colors.borderStrong },
  unconfirmedDose: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.muted,
    backgroundColor: colors.surface,
  },
});
