import { useQueries, useQuery } from '@tanstack/react-query';

import { usePermission } from './useCurrentUser';
import { useToday } from './useToday';
import { listCases } from '../domain/cases';
import { addDays } from '../domain/dates';
import { MINUTE_MS } from '../domain/time';
import { getChartQuery } from '../services/api/charts';
import { getDrugsQuery } from '../services/api/drugs';
import { getKitsQuery } from '../services/api/kits';
import { getOrganizationQuery } from '../services/api/organization';
import { getDayScheduleQuery } from '../services/api/schedule';
import { getStaffQuery } from '../services/api/staff';
import { getTemplatesQuery } from '../services/api/templates';

const refetchInterval = 10 * MINUTE_MS;

/** Keeps everything that today's and tomorrow's cases need in the offline cache. */
export function useOfflinePreload(): void {
  const enabled = usePermission('editCharts');
  const today = useToday();
  const scheduleQueries = useQueries({
    queries: [today, addDays(today, 1)].map(date => ({
      ...getDayScheduleQuery(date),
      refetchInterval,
    })),
  });
  const cases = scheduleQueries.flatMap(query => (query.data ? listCases(query.data) : []));

  useQueries({
    queries: cases
      .filter(item => item.chart !== null)
      .map(item => ({ ...getChartQuery(item.id), enabled, refetchInterval })),
  });
  useQuery(getStaffQuery());
  useQuery(getOrganizationQuery());
  useQuery({ ...getTemplatesQuery(), enabled });
  useQuery({ ...getDrugsQuery(), enabled });
  useQuery({ ...getKitsQuery(), enabled });
}
