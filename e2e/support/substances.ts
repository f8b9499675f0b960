import type { Schemas } from '../../src/domain/types';

import type { AppDriver } from './AppDriver';
import { buildDoseEdit, createFinishedCase } from './finishedCases';
import type { Practice } from './Practice';

/** Charts a finished case with 20 mcg of fentanyl, and returns the chart's id. */
export async function createFentanylCase(
  practice: Practice,
  name = 'Maya Torres',
): Promise<string> {
  const { id } = await createFinishedCase(practice, name);
  await practice.editChart(id, buildDoseEdit({ drug: 'Fentanyl', amount: 20, unit: 'mcg' }));
  return id;
}

export function saveLogEntry(
  practice: Practice,
  chartId: string,
  fields: Partial<Schemas['SubstanceSaveRequest']> = {},
): Promise<unknown> {
  return practice.callApi('PUT', `/charts/${chartId}/substances`, {
    drugName: 'Fentanyl',
    unit: 'mcg',
    drawn: 100,
    wasted: 80,
    witnessName: 'Dr. Omar Haddad',
    version: 0,
    ...fields,
  });
}

export async function openPostop(app: AppDriver, patientName = 'Maya Torres'): Promise<void> {
  await app.openChart(patientName);
  await app.openTab('Post-op');
}

export async function openSubstanceLog(app: AppDriver): Promise<void> {
  await app.openTab('Production');
  await app.pressButtons(/^Controlled.substance/);
}
