import { isPending, listOperations, type OutboxEntry } from '../outbox';
import type { DaySchedule, ScheduledCase } from '../types';

import { createEmptyChart } from './emptyChart';
import { applyOperations } from './overlay';

/** Shows on a case the start and end that are still waiting in the outbox. */
export function overlayCase(
  scheduledCase: ScheduledCase,
  entries: readonly OutboxEntry[],
  userId: string,
): ScheduledCase {
  const caseEntries = entries.filter(
    entry => entry.chartId === scheduledCase.id && isPending(entry),
  );
  if (caseEntries.length === 0) {
    return scheduledCase;
  }
  const { state, version, anesStart, anesEnd } = applyOperations(
    createEmptyChart(scheduledCase),
    listOperations(caseEntries),
    userId,
  );
  const isAwaitingStart =
    scheduledCase.status === 'evaluation' || scheduledCase.status === 'confirmed';
  return {
    ...scheduledCase,
    status: isAwaitingStart && anesStart ? 'inProgress' : scheduledCase.status,
    chart: { state, version, ...scheduledCase.chart, anesStart, anesEnd },
  };
}

export function overlaySchedule(
  schedule: DaySchedule,
  entries: readonly OutboxEntry[],
  userId: string,
): DaySchedule {
  return {
    ...schedule,
    offices: schedule.offices.map(office => ({
      ...office,
      appointments: office.appointments.map(scheduledCase =>
        overlayCase(scheduledCase, entries, userId),
      ),
    })),
  };
}
