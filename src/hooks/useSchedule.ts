import { type QueryClient, useQuery, useQueryClient } from '@tanstack/react-query';

import { listCases } from '../domain/cases';
import { overlayCase, overlaySchedule } from '../domain/chart/scheduleOverlay';
import type { LocalDate } from '../domain/dates';
import { SECOND_MS } from '../domain/time';
import type { DaySchedule, ScheduledCase } from '../domain/types';
import {
  getCaseQuery,
  getDayScheduleQuery,
  getMonthScheduleQuery,
  SCHEDULE_KEY,
} from '../services/api/schedule';

import { useCurrentUser } from './useCurrentUser';
import { useStoreSelector } from './useStore';

const POLL_INTERVAL_MS = 60 * SECOND_MS;

export function useDaySchedule(date: LocalDate) {
  const { id: userId } = useCurrentUser();
  const entries = useStoreSelector(state => state.outbox.entries);
  return useQuery({
    ...getDayScheduleQuery(date),
    refetchInterval: POLL_INTERVAL_MS,
    select: schedule => overlaySchedule(schedule, entries, userId),
  });
}

export function useMonthSchedule(date: LocalDate, providerId: string | null) {
  return useQuery({
    ...getMonthScheduleQuery(date, providerId),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** Returns the dates that have patients in the month of `date`. */
export function useBookedDates(date: LocalDate, providerId: string | null): LocalDate[] {
  return useMonthSchedule(date, providerId).data?.days.map(day => day.date) ?? [];
}

/** Returns a function that refetches every query that shows appointments or patients. */
export function useScheduleRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: SCHEDULE_KEY });
}

function findCachedCase(
  queryClient: QueryClient,
  appointmentId: string,
): ScheduledCase | undefined {
  return queryClient
    .getQueriesData<DaySchedule>({ queryKey: [...SCHEDULE_KEY, 'day'] })
    .flatMap(([, schedule]) => (schedule ? listCases(schedule) : []))
    .find(scheduledCase => scheduledCase.id === appointmentId);
}

/** Starts from the day's cached schedule, so a case opens at once and offline. */
export function useCase(appointmentId: string) {
  const queryClient = useQueryClient();
  const { id: userId } = useCurrentUser();
  const entries = useStoreSelector(state => state.outbox.entries);
  return useQuery({
    ...getCaseQuery(appointmentId),
    initialData: () => findCachedCase(queryClient, appointmentId),
    initialDataUpdatedAt: 0,
    select: scheduledCase => overlayCase(scheduledCase, entries, userId),
  });
}
