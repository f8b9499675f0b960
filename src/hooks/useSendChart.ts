import {
  type QueryClient,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Chart } from '../domain/chart/types';
import type { ChartReview } from '../domain/sendPlan';
import { SECOND_MS } from '../domain/time';
import { ApiError, isRefusal } from '../network/apiError';
import { REQUEST_TIMEOUT_MS } from '../network/httpClient';
import { fetchChart, getChartQuery } from '../services/api/charts';
import { SCHEDULE_KEY } from '../services/api/schedule';
import { getChartReviewQuery, sendChart } from '../services/api/submissions';
import { sendsActions, type UnconfirmedSend } from '../shared/redux/sendsSlice';

import { usePlatform } from './useRuntime';
import { useStoreDispatch, useStoreSelector } from './useStore';

const RECONCILE_INTERVAL_MS = 3 * SECOND_MS;
// A chart that is still a draft this long after the request was not sent.
const SEND_DEADLINE_MS = 2 * REQUEST_TIMEOUT_MS;

type SendOutcome = 'sent' | 'notSent' | 'unknown';

async function cacheChart(queryClient: QueryClient, chart: Chart): Promise<void> {
  const { queryKey } = getChartQuery(chart.id);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, chart);
  void queryClient.invalidateQueries({ queryKey: SCHEDULE_KEY });
}

/** Reads from the server, because a chart restored from the cache may predate the send. */
async function fetchSendOutcome(
  queryClient: QueryClient,
  chartId: string,
  attempt: UnconfirmedSend,
): Promise<SendOutcome> {
  const isPastDeadline = Date.now() > attempt.startedAt + SEND_DEADLINE_MS;
  const chart = await fetchChart(chartId);
  if (chart && chart.version > attempt.version) {
    await cacheChart(queryClient, chart);
    return chart.state === 'sent' ? 'sent' : 'notSent';
  }
  return isPastDeadline ? 'notSent' : 'unknown';
}

/** Sends the reviewed version once, with its warnings acknowledged. The attempt survives a restart. */
export function useSendMutation() {
  const dispatch = useStoreDispatch();
  const queryClient = useQueryClient();
  const { triggerHaptic } = usePlatform();

  return useMutation({
    async mutationFn({
      chartId,
      review: { version, warnings },
    }: {
      chartId: string;
      review: ChartReview;
    }) {
      dispatch(sendsActions.sendStarted({ chartId, version, startedAt: Date.now() }));
      const chart = await sendChart(chartId, { version, acknowledgeWarnings: warnings.length > 0 });
      await cacheChart(queryClient, chart);
      dispatch(sendsActions.sendSettled(chartId));
    },
    onSuccess: () => triggerHaptic('success'),
    onError(error, { chartId, review }) {
      if (isRefusal(error)) {
        dispatch(sendsActions.sendSettled(chartId));
        void queryClient.invalidateQueries({ queryKey: getChartQuery(chartId).queryKey });
        void queryClient.invalidateQueries({
          queryKey: getChartReviewQuery(chartId, review.version).queryKey,
        });
      }
    },
  });
}

/** Settles a send of unknown outcome by reading the chart, never by sending again. */
export function useSendReconciliation(chartId: string, isSending: boolean) {
  const dispatch = useStoreDispatch();
  const queryClient = useQueryClient();
  const attempt = useStoreSelector(state => state.unconfirmedSends[chartId]);
  const [lastOutcome, setLastOutcome] = useState<SendOutcome>('unknown');

  const { data: outcome = 'unknown' } = useQuery({
    queryKey: ['sendOutcome', chartId, attempt],
    queryFn:
      attempt && !isSending ? () => fetchSendOutcome(queryClient, chartId, attempt) : skipToken,
    refetchInterval: RECONCILE_INTERVAL_MS,
  });

  useEffect(() => {
    if (attempt) {
      setLastOutcome(outcome);
    }
    if (outcome !== 'unknown') {
      dispatch(sendsActions.sendSettled(chartId));
    }
  }, [attempt, chartId, dispatch, outcome]);

  return {
    isUnconfirmed: !!attempt && !isSending,
    wasSent: lastOutcome === 'sent',
    error: lastOutcome === 'notSent' ? new ApiError('sendLost', null) : null,
  };
}

export function useSendChart(chartId: string) {
  const mutation = useSendMutation();
  const { isUnconfirmed, error } = useSendReconciliation(chartId, mutation.isPending);
  return {
    sendChart: (review: ChartReview) => mutation.mutate({ chartId, review }),
    isSending: mutation.isPending,
    isUnconfirmed,
    /** Set once it is certain that the chart was not sent. */
    error: isRefusal(mutation.error) ? mutation.error : error,
  };
}
