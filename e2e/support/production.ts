import { scheduleCase } from './finishedCases';
import type { Practice } from './Practice';
import { getPayerId } from './rates';

const START_OFFSET_MINUTES = -120;

/** Charts only the start and end of a case that began two hours ago. */
export async function chartCaseTimes(
  practice: Practice,
  patientName: string,
  minuteCount: number,
  payerName = 'Self-pay',
): Promise<void> {
  const appointment = await scheduleCase(practice, patientName, START_OFFSET_MINUTES);
  await practice.callApi('PATCH', `/appointments/${appointment.id}`, {
    payerId: await getPayerId(practice, payerName),
  });
  await practice.startChart(appointment, {
    anesStart: appointment.scheduledStart,
    anesEnd: new Date(Date.parse(appointment.scheduledStart) + minuteCount * 60_000).toISOString(),
  });
}
