import { buildChart, buildDrug, buildDrugEntry, SERVER_TIME } from '../../../test/fixtures';
import { buildSubstanceLine } from '../../../test/fixtures/substances';

import { createDraft } from './drafts';
import { listCaseLines } from './lines';

const fentanylDose = buildDrugEntry({ drug: 'Fentanyl', amount: 20, unit: 'mcg' });
const unloggedLine = buildSubstanceLine({ revisions: [] });

function getProblemsByDrug(sources) {
  const lines = listCaseLines({
    chart: buildChart({ drugEntries: [buildDrugEntry(), fentanylDose] }),
    storedLines: undefined,
    drugs: [
      buildDrug(),
      buildDrug({ name: 'Fentanyl', controlledSchedule: 'II', doseUnits: ['mcg'] }),
    ],
    drafts: [],
    now: Date.parse(SERVER_TIME),
    ...sources,
  });
  return Object.fromEntries(lines.map(line => [line.drug.name, line.problems]));
}

test('a controlled dose is listed without the server', () => {
  expect(getProblemsByDrug({})).toEqual({ Fentanyl: ['notLogged'] });
});

test('a dose that the server lacks unbalances a saved entry', () => {
  const chart = buildChart({ drugEntries: [fentanylDose, fentanylDose] });

  expect(getProblemsByDrug({ chart, storedLines: [buildSubstanceLine()] })).toEqual({
    Fentanyl: ['unbalanced'],
  });
});

test('a drug that left the drug list keeps its stored line', () => {
  expect(getProblemsByDrug({ drugs: [], storedLines: [unloggedLine] })).toEqual({
    Fentanyl: ['notLogged'],
  });
});

test('deleting the only dose removes a line that was never logged', () => {
  expect(getProblemsByDrug({ chart: buildChart(), storedLines: [unloggedLine] })).toEqual({});
});

test('a sent chart omits a drug that became controlled later', () => {
  const chart = buildChart({ state: 'sent', drugEntries: [fentanylDose] });

  expect(getProblemsByDrug({ chart, storedLines: [] })).toEqual({});
});

test('a draft lists a drug that was never given', () => {
  const chart = buildChart();

  expect(getProblemsByDrug({ chart, drafts: [createDraft(chart.id, unloggedLine)] })).toEqual({
    Fentanyl: ['notLogged'],
  });
});

test("another chart's draft is not listed", () => {
  const drafts = [createDraft('other-case', unloggedLine)];

  expect(getProblemsByDrug({ chart: buildChart(), drafts })).toEqual({});
});
