import { toMilliseconds } from '../time';

import { clearCell, enterCell } from './cells';
import {
  completeDrugEntry,
  completeEvent,
  removeEntry,
  resolveDose,
  sortEntries,
  upsertEntry,
} from './entries';
import { alignShift, shiftOptionalTime, shiftTime } from './timeShifts';
import type { Chart, ChartFields, Operation, TimeShift, VitalKind, VitalReading } from './types';

/** Returns the server's chart as it will be after it applies the pending `operations`. */
export function applyOperations(
  serverChart: Chart,
  operations: readonly Operation[],
  authorId: string,
): Chart {
  if (operations.length === 0 || serverChart.state === 'sent') {
    return serverChart;
  }
  const chart = operations.reduce(
    (result, operation) => applyOperation(result, operation, authorId),
    serverChart,
  );
  const doses = chart.drugEntries.map(dose => resolveDose(dose, chart));
  return {
    ...chart,
    drugEntries: sortEntries(doses, dose => dose.start),
    events: sortEntries(chart.events, event => event.occurredAt),
    recoveryScores: sortEntries(chart.recoveryScores, score => score.scoredAt),
  };
}

function applyOperation(chart: Chart, operation: Operation, authorId: string): Chart {
  const { drugEntries, events, recoveryScores } = chart;
  switch (operation.type) {
    case 'updateFields':
      return alignShifts(applyFields(chart, operation.fields));
    case 'shiftTimes':
      return addShift(chart, operation);
    case 'setVitalReading':
      return replaceCell(chart, operation.cell, current => enterCell(current, operation.cell));
    case 'deleteVitalReading':
      return replaceCell(chart, operation.cell, current =>
        clearCell(current, operation.cell.source),
      );
    case 'upsertDrugEntry':
      if (operation.isCreateOnly && drugEntries.some(({ id }) => id === operation.entry.id)) {
        return chart;
      }
      return {
        ...chart,
        drugEntries: upsertEntry(drugEntries, completeDrugEntry(operation.entry, authorId)),
      };
    case 'deleteDrugEntry':
      return { ...chart, drugEntries: removeEntry(drugEntries, operation.entryId) };
    case 'upsertEvent':
      return { ...chart, events: upsertEntry(events, completeEvent(operation.entry, authorId)) };
    case 'deleteEvent':
      return { ...chart, events: removeEntry(events, operation.entryId) };
    case 'upsertRecoveryScore':
      return {
        ...chart,
        recoveryScores: upsertEntry(recoveryScores, { ...operation.entry, authorId }),
      };
    case 'deleteRecoveryScore':
      return { ...chart, recoveryScores: removeEntry(recoveryScores, operation.entryId) };
  }
}

function applyFields(chart: Chart, fields: ChartFields): Chart {
  // The request type lets nested properties be omitted. The app always sends them.
  const patch = fields as Partial<Chart>;
  return {
    ...chart,
    ...patch,
    baseline: { ...chart.baseline, ...patch.baseline },
    checklist: { ...chart.checklist, ...patch.checklist },
    recoveryVitals: { ...chart.recoveryVitals, ...patch.recoveryVitals },
    dischargeCriteria: { ...chart.dischargeCriteria, ...patch.dischargeCriteria },
  };
}

function addShift(chart: Chart, { hours, anesStart }: TimeShift): Chart {
  const shift = { hours, anesStart };
  const timeShifts = [...chart.timeShifts, shift];
  return alignShifts(shiftChartTimes({ ...chart, anesStart, timeShifts }, [shift]));
}

/** Makes the chart's shifts follow its start. The times already include the unchanged shifts. */
function alignShifts(chart: Chart): Chart {
  const timeShifts = chart.timeShifts.map(shift => alignShift(shift, chart.anesStart));
  const changedShifts = timeShifts.filter(shift => !chart.timeShifts.includes(shift));
  return changedShifts.length > 0
    ? shiftChartTimes({ ...chart, timeShifts }, changedShifts)
    : chart;
}

function shiftChartTimes(chart: Chart, shifts: readonly TimeShift[]): Chart {
  return {
    ...chart,
    anesEnd: shiftOptionalTime(chart.anesEnd, shifts),
    proposedAnesEnd: shiftOptionalTime(chart.proposedAnesEnd, shifts),
    dischargedAt: shiftOptionalTime(chart.dischargedAt, shifts),
    vitalReadings: chart.vitalReadings.map(cell => ({
      ...cell,
      column: shiftTime(cell.column, shifts),
      measuredAt: shiftTime(cell.measuredAt, shifts),
    })),
    drugEntries: chart.drugEntries.map(dose => ({
      ...dose,
      start: shiftOptionalTime(dose.start, shifts),
      end: shiftOptionalTime(dose.end, shifts),
    })),
    events: chart.events.map(event => ({
      ...event,
      occurredAt: shiftTime(event.occurredAt, shifts),
    })),
    recoveryScores: chart.recoveryScores.map(score => ({
      ...score,
      scoredAt: shiftTime(score.scoredAt, shifts),
    })),
  };
}

function replaceCell(
  chart: Chart,
  address: { column: string; kind: VitalKind },
  getReplacement: (current: VitalReading | undefined) => VitalReading | undefined,
): Chart {
  const columnTime = toMilliseconds(address.column);
  const current = chart.vitalReadings.find(
    cell => cell.kind === address.kind && toMilliseconds(cell.column) === columnTime,
  );
  const replacement = getReplacement(current);
  const otherCells = chart.vitalReadings.filter(cell => cell !== current);
  return { ...chart, vitalReadings: replacement ? [...otherCells, replacement] : otherCells };
}
