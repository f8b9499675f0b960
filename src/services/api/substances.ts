import { queryOptions } from '@tanstack/react-query';

import { parseDraft } from '../../domain/substances/drafts';
import type { SubstanceDraft, SubstanceLogFilter } from '../../domain/substances/types';

import { callApi } from './callApi';
import type { DownloadSource } from './downloads';

export const SUBSTANCES_QUERY_KEY = ['substances'];

export function getSubstanceLinesQuery(chartId: string) {
  return queryOptions({
    queryKey: [...SUBSTANCES_QUERY_KEY, 'chart', chartId],
    queryFn: () =>
      callApi(
        'get',
        '/charts/{chart_id}/substances',
        { path: { chart_id: chartId } },
        { isBackground: true },
      ),
    meta: { isPersisted: true },
  });
}

export function getSubstanceLogQuery(filter: SubstanceLogFilter) {
  return queryOptions({
    queryKey: [...SUBSTANCES_QUERY_KEY, 'log', filter],
    queryFn: () => callApi('get', '/substance-log', { query: filter }),
  });
}

export function saveSubstanceEntry(draft: SubstanceDraft) {
  const { chartId, drug, version } = draft;
  return callApi('put', '/charts/{chart_id}/substances', {
    path: { chart_id: chartId },
    body: { ...parseDraft(draft), drugName: drug.name, unit: drug.unit, version },
  });
}

export function getSubstanceLogSource(
  filter: SubstanceLogFilter,
  format: 'pdf' | 'csv',
): DownloadSource {
  return { url: `/exports/substance-log-${format}`, params: { ...filter } };
}
