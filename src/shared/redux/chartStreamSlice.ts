import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MonitorSummaries } from '../../domain/chart/types';
import { toMilliseconds } from '../../domain/time';
import type { Schemas } from '../../domain/types';

/** What a chart's socket has reported. It is kept apart from the chart, so a reading re-renders one column. */
export interface ChartStreamState {
  version: number;
  monitorRevision: number;
  columns: Record<number, MonitorSummaries | undefined>;
  latest: MonitorSummaries;
  firstColumnTime?: number;
  lastColumnTime?: number;
}

type State = Record<string, ChartStreamState | undefined>;
type StreamAction<Message> = PayloadAction<Message & { chartId: string }>;

const initialState: State = {};

/** A new revision means that the cells were rebuilt, so earlier ones may belong to another patient. */
function getStream(state: State, chartId: string, monitorRevision: number): ChartStreamState {
  const stream = state[chartId];
  if (stream && stream.monitorRevision >= monitorRevision) {
    return stream;
  }
  return (state[chartId] = {
    version: stream?.version ?? 0,
    monitorRevision,
    columns: {},
    latest: {},
  });
}

export const { reducer: chartStreamReducer, actions: chartStreamActions } = createSlice({
  name: 'chartStreams',
  initialState,
  reducers: {
    versionReceived(state, { payload }: StreamAction<Schemas['VersionMessage']>) {
      const stream = getStream(state, payload.chartId, payload.monitorRevision);
      stream.version = Math.max(stream.version, payload.version);
    },
    cellsReceived(state, { payload }: StreamAction<Schemas['CellsMessage']>) {
      const stream = getStream(state, payload.chartId, payload.monitorRevision);
      if (stream.monitorRevision !== payload.monitorRevision) {
        return;
      }
      for (const { column, kind, monitor } of payload.cells) {
        const columnTime = toMilliseconds(column);
        (stream.columns[columnTime] ??= {})[kind] = monitor;
        stream.firstColumnTime = Math.min(columnTime, stream.firstColumnTime ?? columnTime);
        stream.lastColumnTime = Math.max(columnTime, stream.lastColumnTime ?? columnTime);
        if (
          toMilliseconds(monitor.measuredAt) >= toMilliseconds(stream.latest[kind]?.measuredAt ?? 0)
        ) {
          stream.latest[kind] = monitor;
        }
      }
    },
  },
});
