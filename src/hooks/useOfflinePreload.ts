import { useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { listCases } from '../domain/cases';
import { addDays, type LocalDate } from '../domain/dates';
import { MINUTE_MS } from '../domain/time';
import { getChartQuery } from '../services/api/charts';
import { getConsiderationsQuery } from '../services/api/considerations';
import { getDrugsQuery } from '../services/api/drugs';
import { getKitsQuery } from '../services/api/kits';
import { getOrganizationQuery } from '../services/api/organization';
import { getDayScheduleQuery } from '../services/api/schedule';
import { getStaffQuery } from '../services/api/staff';
import { getTemplatesQuery } from '../services/api/templates';

import { usePermission } from './useCurrentUser';
import { useToday } from './useToday';

const refetchInterval = 10 * MINUTE_MS;

function useDayPreload(date: LocalDate, enabled: boolean): void {
  const queryClient = useQueryClient();
  const { data: schedule, dataUpdatedAt } = useQuery({
    ...getDayScheduleQuery(date),
    refetchInterval,
  });

  useQueries({
    queries: (schedule ? listCases(schedule) : [])
      .filter(item => item.chart !== null)
      .map(item => ({ ...getChartQuery(item.id), enabled, refetchInterval })),
  });

  // Prefetched instead of observed: every save of an appointment waits for the observed queries.
  useEffect(() => {
    if (enabled && schedule) {
      for (const { id, patientId } of listCases(schedule)) {
        const query = getConsiderationsQuery(id, patientId);
        void queryClient.prefetchQuery({ ...query, staleTime: refetchInterval });
      }
    }
  }, [queryClient, enabled, schedule, dataUpdatedAt]);
}

/** Keeps everything that today's and tomorrow's cases need in the offline cache. */
export function useOfflinePreload(): void {
  const enabled = usePermission('editCharts');
  const today = useToday();

  useDayPreload(today, enabled);
  useDayPreload(addDays(today, 1), enabled);
  useQuery(getStaffQuery());
  useQuery(getOrganizationQuery());
  useQuery({ ...getTemplatesQuery(), enabled });
  useQuery({ ...getDrugsQuery(), enabled });
  useQuery({ ...getKitsQuery(), enabled });
}
