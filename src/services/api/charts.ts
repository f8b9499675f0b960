import { queryOptions } from '@tanstack/react-query';

import type { Chart, Operation } from '../../domain/chart/types';
import type { ChartTarget } from '../../domain/outbox';
import { hasErrorCode } from '../../network/apiError';

import { callApi } from './callApi';

/** Returns null for a case whose chart has not been started. */
export async function fetchChart(chartId: string): Promise<Chart | null> {
  try {
    return await callApi(
      'get',
      '/charts/{chart_id}',
      { path: { chart_id: chartId } },
      { isBackground: true },
    );
  } catch (error) {
    if (hasErrorCode(error, 'notFound')) {
      return null;
    }
    throw error;
  }
}

export function getChartQuery(chartId: string) {
  return queryOptions({
    queryKey: ['chart', chartId],
    queryFn: () => fetchChart(chartId),
    meta: { isPersisted: true },
  });
}

export function openChart({ chartId, patientId }: ChartTarget) {
  return callApi('put', '/charts/{chart_id}', { path: { chart_id: chartId }, body: { patientId } });
}

export function postOperations({ chartId, patientId }: ChartTarget, operations: Operation[]) {
  return callApi('post', '/charts/{chart_id}/operations', {
    path: { chart_id: chartId },
    body: { patientId, operations },
  });
}
