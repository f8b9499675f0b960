import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import {
  type ColumnCells,
  createMonitorReading,
  receiveCell,
  VITAL_KINDS,
} from '../domain/chart/cells';
import { findLatestVitals, mergeLatestVitals } from '../domain/chart/latestVitals';
import type { Chart, MonitorSummaries } from '../domain/chart/types';
import { toIsoString } from '../domain/time';
import type { ChartStreamState } from '../shared/redux/chartStreamSlice';
import type { AppState } from '../shared/redux/store';

import { useStoreSelector } from './useStore';

function selectStream(
  state: AppState,
  chartId: string,
  monitorRevision: number,
): ChartStreamState | undefined {
  const stream = state.chartStreams[chartId];
  return stream && stream.monitorRevision >= monitorRevision ? stream : undefined;
}

/** Returns the newest monitor reading of each kind. Only readings assigned to this chart are used. */
export function useLatestVitals({ id, monitorRevision, vitalReadings }: Chart): MonitorSummaries {
  const streamed = useStoreSelector(state => selectStream(state, id, monitorRevision)?.latest);
  const stored = useMemo(() => findLatestVitals(vitalReadings), [vitalReadings]);
  return useMemo(() => mergeLatestVitals(stored, streamed ?? {}), [stored, streamed]);
}

/** Returns one column's cells with the readings that have streamed in since the chart was read. */
export function useLiveCells(
  chartId: string,
  monitorRevision: number,
  columnTime: number,
  cells: ColumnCells,
): ColumnCells {
  const streamed = useStoreSelector(
    state => selectStream(state, chartId, monitorRevision)?.columns[columnTime],
  );
  return useMemo(() => {
    const liveCells = { ...cells };
    for (const kind of VITAL_KINDS) {
      const monitor = streamed?.[kind];
      if (monitor) {
        liveCells[kind] = receiveCell(
          cells[kind],
          createMonitorReading(toIsoString(columnTime), kind, monitor),
        );
      }
    }
    return liveCells;
  }, [cells, columnTime, streamed]);
}

/** Returns the first and last column that the stream has filled, or nothing. */
export function useStreamedColumnTimes({ id, monitorRevision }: Chart): number[] {
  return useStoreSelector(state => {
    const stream = selectStream(state, id, monitorRevision);
    return [stream?.firstColumnTime, stream?.lastColumnTime].filter(time => time !== undefined);
  }, shallowEqual);
}
