import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useStoreDispatch, useStoreSelector } from './useStore';
import { SECOND_MS } from '../domain/time';
import type { Schemas } from '../domain/types';
import { isRefusal } from '../network/apiError';
import { REQUEST_TIMEOUT_MS } from '../network/httpClient';
import { getChartQuery } from '../services/api/charts';
import { SCHEDULE_KEY } from '../services/api/schedule';
import { sendChart } from '../services/api/submissions';
import { sendsActions } from '../shared/redux/sendsSlice';

const RECONCILE_INTERVAL_MS = 3 * SECOND_MS;
// A chart that is still a draft this long after the request was not sent.
const SEND_DEADLINE_MS = 2 * REQUEST_TIMEOUT_MS;

/** Sends a chart once. An unknown outcome is settled by reading the chart, never by sending again. */
export function useSendChart(chartId: string) {
  const dispatch = useStoreDispatch();
  const queryClient = useQueryClient();
  const attempt = useStoreSelector(state => state.unconfirmedSends[chartId]);
  const chartQuery = getChartQuery(chartId);

  const mutation = useMutation({
    mutationFn: (request: Schemas['ChartSendRequest']) => sendChart(chartId, request),
    onMutate({ version }) {
      // Compared with the query's `dataUpdatedAt`, which is also by the device's clock.
      dispatch(sendsActions.sendStarted({ chartId, version, startedAt: Date.now() }));
    },
    async onSuccess(sentChart) {
      await queryClient.cancelQueries({ queryKey: chartQuery.queryKey });
      queryClient.setQueryData(chartQuery.queryKey, sentChart);
    },
    onSettled(_sentChart, error) {
      if (isRefusal(error)) {
        dispatch(sendsActions.sendSettled(chartId));
      }
      void queryClient.invalidateQueries({ queryKey: chartQuery.queryKey });
    },
  });

  const { data: chart, dataUpdatedAt } = useQuery({
    ...chartQuery,
    refetchInterval: attempt && RECONCILE_INTERVAL_MS,
  });
  const isOutcomeKnown =
    !!attempt &&
    !!chart &&
    (chart.version > attempt.version || dataUpdatedAt > attempt.startedAt + SEND_DEADLINE_MS);

  useEffect(() => {
    if (isOutcomeKnown) {
      dispatch(sendsActions.sendSettled(chartId));
      void queryClient.invalidateQueries({ queryKey: SCHEDULE_KEY });
    }
  }, [chartId, dispatch, isOutcomeKnown, queryClient]);

  const isUnconfirmed = !!attempt && !isOutcomeKnown && !mutation.isPending;
  return {
    sendChart: mutation.mutate,
    isSending: mutation.isPending,
    isUnconfirmed,
    /** Set once it is certain that the chart was not sent. */
    error: isUnconfirmed ? null : mutation.error,
  };
}
