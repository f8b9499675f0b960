import type { Appointment, Practice } from './Practice';
import { TestKit } from './TestKit';
import { getTimeFromNow } from './times';

export async function createCase(
  practice: Practice,
  name: string,
  providerId = practice.members.provider.user.id,
): Promise<Appointment> {
  const { id: patientId } = await practice.createPatient({ name });
  return practice.createAppointment({ patientId, providerIds: [providerId] });
}

/** The provider has charted Maya Torres on the kit for 20 minutes. The second provider's case is next. */
export async function createSharedDay(practice: Practice, nextPatientName = 'Ava Lindqvist') {
  const kit = await TestKit.create(practice);
  const currentCase = await createCase(practice, 'Maya Torres');
  const nextCase = await createCase(
    practice,
    nextPatientName,
    practice.members.secondProvider.user.id,
  );
  await practice.startChart(currentCase);
  await kit.connectChart(currentCase.id, getTimeFromNow(-20));
  return { kit, currentCase, nextCase };
}

/** Returns the distinct lowest and highest HR of the chart's cells, so that a hidden reading shows too. */
export async function listHeartRates(practice: Practice, { id }: Appointment): Promise<number[]> {
  const { vitalReadings } = await practice.getChart(id);
  const values = vitalReadings.flatMap(({ kind, monitor }) =>
    kind === 'hr' && monitor ? [monitor.lowest, monitor.highest] : [],
  );
  return [...new Set(values)];
}
