import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { parseHistoryItem } from '../../domain/chart/history';
import type { LocalDate } from '../../domain/dates';
import type { Schemas } from '../../domain/types';

import { callApi } from './callApi';
import { SCHEDULE_KEY } from './schedule';

export function getChartReviewQuery(chartId: string, version: number) {
  return queryOptions({
    queryKey: ['chartReview', chartId, version],
    queryFn: () =>
      callApi(
        'get',
        '/charts/{chart_id}/review',
        { path: { chart_id: chartId } },
        { isBackground: true },
      ),
    staleTime: 0,
  });
}

export function sendChart(chartId: string, body: Schemas['ChartSendRequest']) {
  return callApi(
    'post',
    '/charts/{chart_id}/send',
    { path: { chart_id: chartId }, body },
    { isRetryDisabled: true },
  );
}

/** Outside `SCHEDULE_KEY`, so that background syncing never replaces the versions being signed. */
export function getDayReviewQuery(date: LocalDate) {
  return queryOptions({
    queryKey: ['dayReview', date],
    queryFn: () => callApi('get', '/submissions/day', { query: { date } }),
    gcTime: 0,
  });
}

export function getOutstandingChartsQuery(today: LocalDate) {
  return queryOptions({
    queryKey: [...SCHEDULE_KEY, 'outstandingCharts', today],
    queryFn: () =>
      callApi('get', '/submissions/outstanding', { query: { today } }, { isBackground: true }),
    meta: { isPersisted: true },
  });
}

export function getChartHistoryQuery(chartId: string, version: number) {
  return infiniteQueryOptions({
    queryKey: ['chartHistory', chartId, version],
    async queryFn({ pageParam: cursor }) {
      const { items, nextCursor } = await callApi('get', '/charts/{chart_id}/history', {
        path: { chart_id: chartId },
        query: { cursor },
      });
      return { items: items.map(parseHistoryItem), nextCursor };
    },
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    staleTime: 0,
  });
}

export function getAddendaQuery(chartId: string) {
  return queryOptions({
    queryKey: ['addenda', chartId],
    queryFn: () => callApi('get', '/charts/{chart_id}/addenda', { path: { chart_id: chartId } }),
    staleTime: 0,
    meta: { isPersisted: true },
  });
}

export function signAddendum(chartId: string, body: Schemas['AddendumContent']) {
  return callApi('post', '/charts/{chart_id}/addenda', { path: { chart_id: chartId }, body });
}
