import { isCaseRunning, isOnTeam, listCases } from '../domain/cases';
import { addDays } from '../domain/dates';
import { HOUR_MS, toMilliseconds } from '../domain/time';
import type { ScheduledCase } from '../domain/types';
import { getCurrentTime } from '../network/serverClock';

import { useCurrentUser, usePermission } from './useCurrentUser';
import { useDaySchedule } from './useSchedule';
import { useStoreSelector } from './useStore';
import { useToday } from './useToday';

const MAX_ACTIVE_DURATION_MS = 12 * HOUR_MS;

const getStartTime = (scheduledCase: ScheduledCase) =>
  toMilliseconds(scheduledCase.chart?.anesStart ?? 0);

/** Returns the time at which a case that nobody ended stops counting as active. */
export function getCaseExpiry(scheduledCase: ScheduledCase): number {
  return getStartTime(scheduledCase) + MAX_ACTIVE_DURATION_MS;
}

/** Returns the running case that this user is charting: the one opened last, else their latest. */
export function useActiveCase(): ScheduledCase | undefined {
  const { id: userId } = useCurrentUser();
  const canChart = usePermission('editCharts');
  const lastChartId = useStoreSelector(state => state.recentChart.chartId);
  const today = useToday();
  // A case can cross midnight.
  const schedules = [useDaySchedule(addDays(today, -1)).data, useDaySchedule(today).data];

  const runningCases = schedules
    .flatMap(schedule => (schedule && canChart ? listCases(schedule) : []))
    .filter(item => isCaseRunning(item) && getCurrentTime() < getCaseExpiry(item))
    .sort((first, second) => getStartTime(second) - getStartTime(first));
  return (
    runningCases.find(item => item.id === lastChartId) ??
    runningCases.find(item => isOnTeam(item, userId))
  );
}
