import { buildChart, buildDrug, buildTime } from '../../../test/fixtures';

import { enterCell } from './cells';
import { applyOperations } from './overlay';
import { buildTemplateEdits, listDefaultCells } from './templateEdits';

function buildTemplate(id, drug) {
  const doses = [{ drug, amount: 2, unit: 'mg', isPerKg: true, route: 'iv', offsetMin: 5 }];
  return { id, name: id, targets: {}, defaultValues: { rr: 18 }, doses };
}

const template = buildTemplate('template-1', 'Propofol');

function applyTemplate(chart, appliedTemplate = template) {
  return applyOperations(
    chart,
    buildTemplateEdits(chart, appliedTemplate, [buildDrug()]),
    'user-1',
  );
}

test('a template dose is charted at the start plus its offset, for the weight', () => {
  expect(applyTemplate(buildChart()).drugEntries).toMatchObject([
    { start: buildTime('10:03'), amount: 40, isConfirmed: false },
  ]);
});

test('two devices that apply one template create one dose', () => {
  const chart = buildChart();
  const edits = [
    ...buildTemplateEdits(chart, template, []),
    ...buildTemplateEdits(chart, template, []),
  ];

  expect(applyOperations(chart, edits, 'user-1').drugEntries).toHaveLength(1);
});

test("another template replaces the first one's unconfirmed doses", () => {
  const chart = applyTemplate(applyTemplate(buildChart()), buildTemplate('template-2', 'Ketamine'));

  expect(chart.drugEntries.map(entry => entry.drug)).toEqual(['Ketamine']);
});

test('applying a template fills no cells', () => {
  expect(applyTemplate(buildChart()).vitalReadings).toEqual([]);
});

test('defaults fill only the empty cells between the start and the end', () => {
  const vitalReadings = [
    enterCell(undefined, { column: buildTime('10:00'), kind: 'rr', value: 22 }),
  ];
  const chart = applyTemplate(buildChart({ vitalReadings, anesEnd: buildTime('10:07') }));

  const cells = listDefaultCells(chart, Date.parse(buildTime('10:32')));

  expect(cells.map(cell => cell.column)).toEqual([buildTime('09:55'), buildTime('10:05')]);
});
