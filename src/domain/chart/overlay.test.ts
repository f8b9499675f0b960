import { buildChart, buildDrugEntry, buildTime } from '../../../test/fixtures';

import { createMonitorReading } from './cells';
import { applyOperations } from './overlay';

const column = buildTime('10:05');
const monitorReading = createMonitorReading(column, 'hr', {
  value: 80,
  measuredAt: buildTime('10:08'),
  lowest: 72,
  highest: 80,
});
const templateDose = buildDrugEntry({
  start: null,
  offsetMin: 5,
  amount: null,
  amountPerKg: 2,
  isConfirmed: false,
});

function applyEdits(chartFields, ...edits) {
  return applyOperations(buildChart(chartFields), edits, 'user-1');
}

test('a manual value replaces the monitor value', () => {
  const chart = applyEdits(
    { vitalReadings: [monitorReading] },
    { type: 'setVitalReading', cell: { column, kind: 'hr', value: 95 } },
  );

  expect(chart.vitalReadings).toMatchObject([{ source: 'manual', value: 95 }]);
});

test('clearing a manual value shows the monitor value again', () => {
  const chart = applyEdits(
    { vitalReadings: [monitorReading] },
    { type: 'setVitalReading', cell: { column, kind: 'hr', value: 95 } },
    { type: 'deleteVitalReading', cell: { column, kind: 'hr' } },
  );

  expect(chart.vitalReadings).toMatchObject([{ source: 'monitor', value: 80 }]);
});

test('a default does not replace the monitor value', () => {
  const chart = applyEdits(
    { vitalReadings: [monitorReading] },
    { type: 'setVitalReading', cell: { column, kind: 'hr', value: 100, source: 'default' } },
  );

  expect(chart.vitalReadings).toMatchObject([{ source: 'monitor', value: 80 }]);
});

test('a checklist answer keeps the other answers', () => {
  const answer = { isDone: true, omissionReason: '' };

  const chart = applyEdits(
    { checklist: { airway: answer } },
    { type: 'updateFields', fields: { checklist: { vitals: answer } } },
  );

  expect(Object.keys(chart.checklist)).toEqual(['airway', 'vitals']);
});

test('a pending template dose gets its time from a new start', () => {
  const chart = applyEdits(
    { anesStart: null, drugEntries: [templateDose] },
    { type: 'updateFields', fields: { anesStart: buildTime('09:58') } },
  );

  expect(chart.drugEntries[0].start).toBe(buildTime('10:03'));
});

test('an unconfirmed per-kg dose follows the weight', () => {
  const chart = applyEdits(
    { drugEntries: [templateDose] },
    { type: 'updateFields', fields: { weightKg: 22 } },
  );

  expect(chart.drugEntries[0].amount).toBe(44);
});

test('a confirmed per-kg dose keeps its amount when the weight changes', () => {
  const chart = applyEdits(
    { drugEntries: [{ ...templateDose, amount: 40, isConfirmed: true }] },
    { type: 'updateFields', fields: { weightKg: 22 } },
  );

  expect(chart.drugEntries[0].amount).toBe(40);
});

test('a 12-hour shift moves a dose that is still unsaved', () => {
  const chart = applyEdits(
    {},
    { type: 'upsertDrugEntry', entry: buildDrugEntry({ start: buildTime('10:01') }) },
    { type: 'shiftTimes', hours: 12, anesStart: buildTime('21:58') },
  );

  expect(chart.drugEntries[0].start).toBe(buildTime('22:01'));
});

test('a 12-hour shift moves saved readings', () => {
  const chart = applyEdits(
    { vitalReadings: [monitorReading] },
    { type: 'shiftTimes', hours: 12, anesStart: buildTime('21:58') },
  );

  expect(chart.vitalReadings[0].column).toBe(buildTime('22:05'));
});

test('setting the start back after a 12-hour shift moves a dose back', () => {
  const chart = applyEdits(
    {
      anesStart: buildTime('21:58'),
      timeShifts: [{ hours: 12, anesStart: buildTime('21:58') }],
      drugEntries: [buildDrugEntry({ start: buildTime('22:01') })],
    },
    { type: 'updateFields', fields: { anesStart: buildTime('09:58') } },
  );

  expect(chart.drugEntries[0].start).toBe(buildTime('10:01'));
});

test('a queued template dose does not replace the one that another device confirmed', () => {
  const chart = applyEdits(
    { drugEntries: [{ ...templateDose, amount: 35, isConfirmed: true }] },
    { type: 'upsertDrugEntry', entry: templateDose, isCreateOnly: true },
  );

  expect(chart.drugEntries).toMatchObject([{ amount: 35, isConfirmed: true }]);
});

test('a sent chart ignores pending edits', () => {
  expect(
    applyEdits({ state: 'sent' }, { type: 'updateFields', fields: { notes: 'Late' } }).notes,
  ).toBe('');
});
