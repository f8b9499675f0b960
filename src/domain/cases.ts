import { t } from '../translations';

import { countWholeMonths, getLocalDate, type LocalDate } from './dates';
import type { AppointmentStatus, DaySchedule, ScheduledCase } from './types';

const INFANT_MONTHS = 24;

export function getCaseDate(scheduledCase: ScheduledCase): LocalDate {
  return getLocalDate(scheduledCase.scheduledStart, scheduledCase.office.timezone);
}

/** "6 y", or "18 mo" under two years. */
export function formatAge(dob: LocalDate, onDate: LocalDate): string {
  const monthCount = Math.max(0, countWholeMonths(dob, onDate));
  return monthCount < INFANT_MONTHS
    ? t('cases.ageMonths', { count: monthCount })
    : t('cases.ageYears', { count: Math.floor(monthCount / 12) });
}

export function formatAgeAtVisit(scheduledCase: ScheduledCase): string {
  return formatAge(scheduledCase.patient.dob, getCaseDate(scheduledCase));
}

export function listCases(schedule: DaySchedule): ScheduledCase[] {
  return schedule.offices.flatMap(office => office.appointments);
}

export function isCaseRunning({ chart, status }: ScheduledCase): boolean {
  return status !== 'cancelled' && chart?.state === 'draft' && !!chart.anesStart && !chart.anesEnd;
}

export function isOnTeam(scheduledCase: ScheduledCase, userId: string): boolean {
  return [...scheduledCase.providerIds, ...scheduledCase.anesAssistantIds].includes(userId);
}

export type DisplayStatus = AppointmentStatus | 'ended';

/** An appointment stays in progress until its chart is sent, but a finished case should not look live. */
export function getDisplayStatus({ status, chart }: ScheduledCase): DisplayStatus {
  return status === 'inProgress' && chart?.anesEnd ? 'ended' : status;
}
