import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import type { Chart } from '../domain/chart/types';
import type { Schemas } from '../domain/types';
import { SCHEDULE_KEY } from '../services/api/schedule';
import {
  getAddendaQuery,
  getChartHistoryQuery,
  getOutstandingChartsQuery,
  signAddendum,
} from '../services/api/submissions';

import { useToday } from './useToday';

export function useOutstandingCharts() {
  return useQuery(getOutstandingChartsQuery(useToday()));
}

export function useChartHistory({ id, version }: Chart) {
  return useInfiniteQuery({
    ...getChartHistoryQuery(id, version),
    placeholderData: keepPreviousData,
  });
}

export function useAddenda(chartId: string) {
  return useQuery(getAddendaQuery(chartId));
}

export function useSignAddendum(chartId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (content: Schemas['AddendumContent']) => signAddendum(chartId, content),
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: SCHEDULE_KEY });
      void queryClient.invalidateQueries({ queryKey: getAddendaQuery(chartId).queryKey });
    },
  });
}
