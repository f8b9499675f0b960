import { queryOptions } from '@tanstack/react-query';

import { callApi } from './callApi';
import type { LocalDate } from '../../domain/dates';

/** The prefix of every query that shows appointments. Invalidate it after changing one. */
export const SCHEDULE_KEY = ['schedule'] as const;

export function getDayScheduleQuery(date: LocalDate) {
  return queryOptions({
    queryKey: [...SCHEDULE_KEY, 'day', date],
    queryFn: () => callApi('get', '/schedule', { query: { date } }, { isBackground: true }),
    meta: { isPersisted: true },
  });
}

export function getCaseQuery(appointmentId: string) {
  return queryOptions({
    queryKey: [...SCHEDULE_KEY, 'case', appointmentId],
    queryFn: () =>
      callApi('get', '/schedule/cases/{appointment_id}', {
        path: { appointment_id: appointmentId },
      }),
    meta: { isPersisted: true },
  });
}
