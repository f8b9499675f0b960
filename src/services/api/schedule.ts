import { queryOptions } from '@tanstack/react-query';

import { getMonthStart, type LocalDate } from '../../domain/dates';
import type { Schemas } from '../../domain/types';

import { callApi } from './callApi';
import type { DownloadSource } from './downloads';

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

export function getMonthScheduleQuery(date: LocalDate, providerId: string | null) {
  const query = { date: getMonthStart(date), providerId };
  return queryOptions({
    queryKey: [...SCHEDULE_KEY, 'month', query],
    queryFn: () => callApi('get', '/schedule/month', { query }, { isBackground: true }),
    meta: { isPersisted: true },
  });
}

export function getSetupProgressQuery() {
  return queryOptions({
    queryKey: [...SCHEDULE_KEY, 'setup'],
    queryFn: () => callApi('get', '/schedule/setup', {}),
  });
}

export function getOverlapsQuery(body: Schemas['OverlapRequest']) {
  return queryOptions({
    queryKey: [...SCHEDULE_KEY, 'overlaps', body],
    queryFn: () => callApi('post', '/schedule/overlaps', { body }),
  });
}

export function setDesignations(body: Schemas['DesignationsRequest']) {
  return callApi('put', '/schedule/designations', { body });
}

export function getDayListSource(officeId: string, date: LocalDate): DownloadSource {
  return { url: '/exports/day-pdf', params: { officeId, date } };
}
