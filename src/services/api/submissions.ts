import { queryOptions } from '@tanstack/react-query';

import { callApi } from './callApi';
import type { Schemas } from '../../domain/types';

export function getChartReviewQuery(chartId: string, version: number) {
  return queryOptions({
    queryKey: ['chartReview', chartId, version],
    queryFn: () => callApi('get', '/charts/{chart_id}/review', { path: { chart_id: chartId } }),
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
