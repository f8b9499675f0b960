import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';

import { createEmptyChart } from '../domain/chart/emptyChart';
import { applyOperations } from '../domain/chart/overlay';
import type { Chart, ChartEdit } from '../domain/chart/types';
import { listOperations } from '../domain/outbox';
import { MINUTE_MS } from '../domain/time';
import type { ScheduledCase } from '../domain/types';
import { isRefusal } from '../network/apiError';
import { getChartQuery } from '../services/api/charts';
import { openChartStream } from '../services/sync/chartStream';

import { useCurrentUser } from './useCurrentUser';
import { usePendingEntries } from './useOutbox';
import { useRuntime } from './useRuntime';
import { useStoreSelector } from './useStore';

/** Returns the server's chart with this device's pending edits applied. */
export function useChart(scheduledCase: ScheduledCase) {
  const { id: userId } = useCurrentUser();
  const pendingEntries = usePendingEntries(scheduledCase.id);
  const { data, error, refetch } = useQuery({
    ...getChartQuery(scheduledCase.id),
    // Streamed cells live only in memory. Reading again puts them in the offline cache.
    refetchInterval: query => (query.state.data?.state === 'sent' ? false : MINUTE_MS),
  });
  // Edits are patches, so charting can go on even if the server's chart cannot be reached.
  const canChartWithoutServer =
    error !== null && !isRefusal(error) && scheduledCase.chart?.state !== 'sent';

  const chart = useMemo(() => {
    if (data === undefined && !canChartWithoutServer && scheduledCase.chart?.version) {
      return undefined;
    }
    return applyOperations(
      data ?? createEmptyChart(scheduledCase),
      listOperations(pendingEntries),
      userId,
    );
  }, [data, canChartWithoutServer, pendingEntries, scheduledCase, userId]);

  return { data: chart, error, refetch };
}

/** Keeps a draft chart current with the monitor and with other devices while mounted. */
export function useChartStream({
  id: chartId,
  state: chartState,
  version,
  monitorRevision,
}: Chart): void {
  const { store } = useRuntime();
  const queryClient = useQueryClient();
  const isStreaming = chartState === 'draft' && version > 0;
  const hasPendingEntries = usePendingEntries(chartId).length > 0;
  const streamVersion = useStoreSelector(state =>
    Math.max(version, state.chartStreams[chartId]?.version ?? 0),
  );
  const streamRevision = useStoreSelector(state =>
    Math.max(monitorRevision, state.chartStreams[chartId]?.monitorRevision ?? 0),
  );

  useEffect(
    () => (isStreaming ? openChartStream(chartId, store, queryClient) : undefined),
    [chartId, isStreaming, queryClient, store],
  );

  useEffect(() => {
    // While it has entries, the outbox reads the chart itself after each delivery.
    if (!hasPendingEntries && (streamVersion > version || streamRevision > monitorRevision)) {
      void queryClient.invalidateQueries({ queryKey: getChartQuery(chartId).queryKey });
    }
  }, [
    chartId,
    hasPendingEntries,
    monitorRevision,
    queryClient,
    streamRevision,
    streamVersion,
    version,
  ]);
}

export function useEditChart({ id: chartId, patientId }: Pick<Chart, 'id' | 'patientId'>) {
  const { outbox } = useRuntime();
  return useCallback(
    (...edits: ChartEdit[]) => outbox.enqueueEdits({ chartId, patientId }, edits),
    [chartId, outbox, patientId],
  );
}

/** Queues the creation of a case's chart if it has none. */
export function useEnsureChart({ id: chartId, patientId, chart }: ScheduledCase): void {
  const { outbox, store } = useRuntime();
  const hasChart = chart !== null;

  useEffect(() => {
    const isQueued = store.getState().outbox.entries.some(entry => entry.chartId === chartId);
    if (!hasChart && !isQueued) {
      outbox.enqueueRequests({ chartId, patientId }, [{ kind: 'openChart' }]);
    }
  }, [chartId, hasChart, outbox, patientId, store]);
}
