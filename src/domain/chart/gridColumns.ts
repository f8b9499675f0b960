import { groupBy } from '../collections';
import { formatNumber } from '../numbers';
import { DAY_MS, HOUR_MS, toMilliseconds } from '../time';
import type { ScheduledCase } from '../types';

import { getAnchorTime, isCaseCurrent } from './caseTimes';
import { COLUMN_MS, type ColumnCells, floorToColumn } from './cells';
import type { DrugRow } from './drugRows';
import type { Chart, DrugEntry } from './types';

const RECOVERY_DURATION_MS = HOUR_MS;

interface BolusMark {
  text: string;
  isConfirmed: boolean;
}

export interface DrugCell extends Pick<DrugRow, 'name' | 'category' | 'isStacked'> {
  bolus: BolusMark | null;
}

export interface GridColumn {
  time: number;
  isCurrent: boolean;
  cells: ColumnCells;
  /** Where the pulse line comes from. */
  previousCells: Pick<ColumnCells, 'hr'>;
  drugCells: DrugCell[];
  eventNumbers: number[];
}

interface GridInputs {
  chart: Chart;
  scheduledCase: ScheduledCase;
  drugRows: readonly DrugRow[];
  streamedTimes: readonly number[];
  currentColumnTime: number;
  minColumnCount: number;
}

/** Covers the case, every entry within a day of it, and the present while the case is going on. */
function listColumnTimes({
  chart,
  scheduledCase,
  streamedTimes,
  currentColumnTime,
  minColumnCount,
}: GridInputs): number[] {
  const anchorTime = getAnchorTime(chart, scheduledCase);
  const isOver =
    chart.state === 'sent' ||
    chart.dischargedAt !== null ||
    currentColumnTime > toMilliseconds(chart.anesEnd ?? Infinity) + RECOVERY_DURATION_MS;
  const times = [
    chart.anesStart,
    chart.anesEnd,
    !isOver && isCaseCurrent(chart, scheduledCase, currentColumnTime) ? currentColumnTime : null,
    ...streamedTimes,
    ...chart.vitalReadings.map(reading => reading.column),
    ...chart.drugEntries.map(entry => entry.start),
    ...chart.events.map(event => event.occurredAt),
  ]
    .filter(time => time !== null)
    .map(floorToColumn)
    .filter(time => Math.abs(time - anchorTime) <= DAY_MS);

  const firstTime = times.length > 0 ? Math.min(...times) : floorToColumn(anchorTime);
  const columnCount = Math.max(
    minColumnCount,
    (Math.max(firstTime, ...times) - firstTime) / COLUMN_MS + 1,
  );
  return Array.from({ length: columnCount }, (_, index) => firstTime + index * COLUMN_MS);
}

/** The row's label gives the unit of its first bolus, so any other unit is written out. */
function buildBolusMark(row: DrugRow, boluses: readonly DrugEntry[]): BolusMark {
  const rowUnit = row.entries.find(entry => entry.type === 'bolus')?.unit;
  const parts = [...groupBy(boluses, bolus => bolus.unit)].map(([unit, group]) => {
    const total = group.reduce((sum, bolus) => sum + (bolus.amount ?? NaN), 0);
    return Number.isNaN(total)
      ? '?'
      : `${formatNumber(total)}${unit === rowUnit ? '' : ` ${unit}`}`;
  });
  return { text: parts.join('+'), isConfirmed: boluses.every(bolus => bolus.isConfirmed) };
}

export function buildGridColumns(inputs: GridInputs): GridColumn[] {
  const { chart, drugRows, currentColumnTime } = inputs;
  const readingsByTime = groupBy(chart.vitalReadings, reading => toMilliseconds(reading.column));
  const eventsByTime = groupBy(chart.events, event => floorToColumn(event.occurredAt));
  const bolusRows = drugRows.map(row => {
    const boluses = row.entries.filter(entry => entry.type === 'bolus');
    return { row, bolusesByTime: groupBy(boluses, ({ start }) => start && floorToColumn(start)) };
  });

  return listColumnTimes(inputs).map(time => ({
    time,
    isCurrent: time === currentColumnTime && chart.state === 'draft',
    cells: Object.fromEntries(
      (readingsByTime.get(time) ?? []).map(reading => [reading.kind, reading]),
    ),
    previousCells: { hr: readingsByTime.get(time - COLUMN_MS)?.find(({ kind }) => kind === 'hr') },
    drugCells: bolusRows.map(({ row, bolusesByTime }) => {
      const boluses = bolusesByTime.get(time);
      const { name, category, isStacked } = row;
      return { name, category, isStacked, bolus: boluses ? buildBolusMark(row, boluses) : null };
    }),
    eventNumbers: (eventsByTime.get(time) ?? []).map(event => chart.events.indexOf(event) + 1),
  }));
}
