import { queryOptions } from '@tanstack/react-query';

import { isSingleDay } from '../../domain/dateRange';
import type { ProductionFilter } from '../../domain/production';

import { callApi } from './callApi';
import type { DownloadSource } from './downloads';
import { SCHEDULE_KEY } from './schedule';

export const PRODUCTION_KEY = [...SCHEDULE_KEY, 'production'] as const;

export function getProductionQuery(filter: ProductionFilter) {
  return queryOptions({
    queryKey: [...PRODUCTION_KEY, filter],
    queryFn: () => callApi('get', '/production', { query: filter }),
    staleTime: 0,
    // A long range can exceed the size of a value that Android's storage can read back.
    meta: { isPersisted: isSingleDay(filter) },
  });
}

export function getProductionSource(
  filter: ProductionFilter,
  format: 'pdf' | 'csv',
): DownloadSource {
  return { url: `/exports/production-${format}`, params: { ...filter } };
}
