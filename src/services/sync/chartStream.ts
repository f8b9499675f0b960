import type { QueryClient } from '@tanstack/react-query';

import type { Schemas } from '../../domain/types';
import { openSocket } from '../../network/socket';
import { chartStreamActions } from '../../shared/redux/chartStreamSlice';
import type { AppStore } from '../../shared/redux/store';
import { getChartQuery } from '../api/charts';

type ChartStreamMessage = Schemas['VersionMessage'] | Schemas['CellsMessage'];

const openStreams = new Map<string, { subscriberCount: number; closeSocket: () => void }>();

/** Copies a chart's stream into the store until the returned function is called. Callers share one socket. */
export function openChartStream(
  chartId: string,
  store: AppStore,
  queryClient: QueryClient,
): () => void {
  const stream = openStreams.get(chartId) ?? {
    subscriberCount: 0,
    closeSocket: openChartSocket(chartId, store, queryClient),
  };
  openStreams.set(chartId, stream);
  stream.subscriberCount += 1;
  return () => {
    stream.subscriberCount -= 1;
    if (stream.subscriberCount === 0) {
      openStreams.delete(chartId);
      stream.closeSocket();
    }
  };
}

function openChartSocket(chartId: string, store: AppStore, queryClient: QueryClient): () => void {
  return openSocket<ChartStreamMessage>(`/charts/${chartId}/stream`, {
    onMessage(message, isFirstOfConnection) {
      if (isFirstOfConnection) {
        // Readings do not change the version, so only a read finds those missed while disconnected.
        void queryClient.invalidateQueries({ queryKey: getChartQuery(chartId).queryKey });
      }
      store.dispatch(
        message.type === 'version'
          ? chartStreamActions.versionReceived({ chartId, ...message })
          : chartStreamActions.cellsReceived({ chartId, ...message }),
      );
    },
  });
}
