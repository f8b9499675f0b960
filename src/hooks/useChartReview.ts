import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Chart } from '../domain/chart/types';
import { SECOND_MS } from '../domain/time';
import { getChartQuery } from '../services/api/charts';
import { getChartReviewQuery } from '../services/api/submissions';

// Monitor readings change the warnings without changing the chart's version.
const POLL_INTERVAL_MS = 15 * SECOND_MS;

/** While either side is refreshing, the review's `version` can differ from the chart's. */
export function useChartReview({ id, version }: Chart) {
  const queryClient = useQueryClient();
  const query = useQuery({
    ...getChartReviewQuery(id, version),
    placeholderData: keepPreviousData,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const isChartStale = (query.data?.version ?? 0) > version;

  useEffect(() => {
    if (isChartStale) {
      void queryClient.invalidateQueries({ queryKey: getChartQuery(id).queryKey });
    }
  }, [id, isChartStale, queryClient]);

  return query;
}
