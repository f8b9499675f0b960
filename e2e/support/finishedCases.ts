import { randomUUID } from 'node:crypto';

import type { ChartEdit, ChartFields, DrugEntryInput } from '../../src/domain/chart/types';

import type { Appointment, Practice } from './Practice';
import { TestKit } from './TestKit';
import { getTimeFromNow } from './times';

export async function scheduleCase(
  practice: Practice,
  name: string,
  minutesFromNow = -30,
): Promise<Appointment> {
  const patient = await practice.createPatient({ name });
  return practice.createAppointment({
    patientId: patient.id,
    scheduledStart: getTimeFromNow(minutesFromNow),
  });
}

/** Charts a 20-minute case whose review has no findings, unless `fields` removes something. */
export async function createFinishedCase(
  practice: Practice,
  name = 'Maya Torres',
  fields: ChartFields = {},
): Promise<Appointment> {
  const appointment = await scheduleCase(practice, name, -60);
  const anesStart = getTimeFromNow(-50);
  const getCaseTime = (minuteCount: number) =>
    new Date(Date.parse(anesStart) + minuteCount * 60_000).toISOString();

  await practice.startChart(appointment, {
    anesStart,
    anesEnd: getCaseTime(20),
    asaClass: 1,
    consentConfirmed: true,
    anesthesiaType: 'general',
    lastSolidsAt: getCaseTime(-720),
    lastLiquidsAt: getCaseTime(-180),
    dischargedAt: getCaseTime(45),
    ...fields,
  });
  await practice.editChart(
    appointment.id,
    ...[0, 5, 10, 15, 20].map((minuteCount): ChartEdit => ({
      type: 'setVitalReading',
      cell: { kind: 'hr', column: getCaseTime(minuteCount), value: 96 },
    })),
    {
      type: 'upsertRecoveryScore',
      entry: {
        id: randomUUID(),
        scoredAt: getCaseTime(40),
        activity: 2,
        breathing: 2,
        circulation: 2,
        consciousness: 2,
        oxygenation: 2,
      },
    },
  );
  return appointment;
}

export async function createSentCase(practice: Practice, name?: string): Promise<Appointment> {
  const appointment = await createFinishedCase(practice, name);
  await sendChart(practice, appointment.id);
  return appointment;
}

export async function sendChart(practice: Practice, chartId: string): Promise<void> {
  const { version } = await practice.getChart(chartId);
  await practice.callApi('POST', `/charts/${chartId}/send`, { version, acknowledgeWarnings: true });
}

export function buildDoseEdit(fields: Partial<DrugEntryInput> = {}): ChartEdit {
  return {
    type: 'upsertDrugEntry',
    entry: {
      id: randomUUID(),
      drug: 'Ondansetron',
      type: 'bolus',
      amount: 2,
      unit: 'mg',
      start: getTimeFromNow(-40),
      ...fields,
    },
  };
}

/** The kit delivers two readings, ten minutes apart, after the chart was sent. */
export async function createCaseWithLateReadings(practice: Practice): Promise<Appointment> {
  const appointment = await createFinishedCase(practice);
  const kit = await TestKit.create(practice);
  await kit.connectChart(appointment.id, getTimeFromNow(-50));
  await sendChart(practice, appointment.id);
  await kit.sendReadings(
    { kind: 'hr', value: 81, measuredAt: getTimeFromNow(-45) },
    { kind: 'hr', value: 132, measuredAt: getTimeFromNow(-35) },
  );
  return appointment;
}
