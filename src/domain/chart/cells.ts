import { formatNumber } from '../numbers';
import { type Instant, MINUTE_MS, toMilliseconds } from '../time';

import type { EnteredCell, MonitorSummary, Targets, VitalKind, VitalReading } from './types';

export const COLUMN_MS = 5 * MINUTE_MS;

/** The grid's rows. Blood pressure is one row of two cells. */
export const VITAL_ROWS = ['hr', 'bp', 'spo2', 'etco2', 'rr', 'temp'] as const;

export type VitalRow = (typeof VITAL_ROWS)[number];

export type ColumnCells = Partial<Record<VitalKind, VitalReading>>;

export function getRowKinds(row: VitalRow): [VitalKind, ...VitalKind[]] {
  return row === 'bp' ? ['sbp', 'dbp'] : [row];
}

export const VITAL_KINDS = VITAL_ROWS.flatMap(getRowKinds);

export function floorToColumn(instant: Instant): number {
  return Math.floor(toMilliseconds(instant) / COLUMN_MS) * COLUMN_MS;
}

export function createMonitorReading(
  column: string,
  kind: VitalKind,
  monitor: MonitorSummary,
): VitalReading {
  const { value, measuredAt } = monitor;
  return {
    column,
    kind,
    source: 'monitor',
    measuredAt,
    value,
    flag: 'none',
    isArtifact: false,
    monitor,
  };
}

/** Returns what a cell shows after an entry. A default fills only a cell with no other source. */
export function enterCell(current: VitalReading | undefined, cell: EnteredCell): VitalReading {
  const { column, kind, source = 'manual', value = null, flag = 'none', isArtifact = false } = cell;
  if (source === 'default' && current && current.source !== 'default') {
    return current;
  }
  const monitor = current?.monitor ?? null;
  return { column, kind, source, measuredAt: column, value, flag, isArtifact, monitor };
}

/** Returns what a cell shows after its entry from `source` is cleared. */
export function clearCell(
  current: VitalReading | undefined,
  source: 'manual' | 'default' = 'manual',
): VitalReading | undefined {
  if (current?.source !== source) {
    return current;
  }
  return current.monitor
    ? createMonitorReading(current.column, current.kind, current.monitor)
    : undefined;
}

/** Returns what a cell shows after the stream reports `received`, a monitor reading. */
export function receiveCell(
  current: VitalReading | undefined,
  received: VitalReading,
): VitalReading {
  const currentTime = current?.monitor ? toMilliseconds(current.monitor.measuredAt) : -Infinity;
  if (current && currentTime > toMilliseconds(received.measuredAt)) {
    return current;
  }
  return current?.source === 'manual' ? { ...current, monitor: received.monitor } : received;
}

export function formatVitalValue(kind: VitalKind, value: number): string {
  return kind === 'temp' ? value.toFixed(1) : formatNumber(value, 1);
}

export function formatCell(cell: VitalReading | undefined): string {
  if (cell?.flag === 'plus') {
    return '+';
  }
  if (cell?.flag === 'sv') {
    return 'SV';
  }
  return cell && cell.value !== null ? formatVitalValue(cell.kind, cell.value) : '';
}

/** Joins the texts of a row's kinds: "96", "92/51" or "92/–". */
export function joinRowTexts(texts: string[]): string {
  return texts.some(Boolean) ? texts.map(text => text || '–').join('/') : '';
}

interface TargetDeviation {
  isLow: boolean;
  isHigh: boolean;
}

/** A monitor cell is judged by its whole range, because its newest value can hide a dip. */
export function getTargetDeviation(
  cell: VitalReading | undefined,
  targets: Targets | undefined,
): TargetDeviation {
  const target = cell && targets?.[cell.kind];
  if (!target || cell.value === null) {
    return { isLow: false, isHigh: false };
  }
  const range = cell.source === 'monitor' ? cell.monitor : null;
  return {
    isLow: target.low !== null && (range?.lowest ?? cell.value) < target.low,
    isHigh: target.high !== null && (range?.highest ?? cell.value) > target.high,
  };
}
