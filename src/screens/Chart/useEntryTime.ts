import {
  getDefaultEntryTime,
  getEntryWindowStart,
  isCaseCurrent,
} from '../../domain/chart/caseTimes';
import { useRuntime } from '../../hooks/useRuntime';
import { getCurrentTime } from '../../network/serverClock';

import { useChartContext } from './chartContext';

/** What a form needs in order to time an entry on this chart. */
export function useEntryTime() {
  const { chart, scheduledCase } = useChartContext();
  const { store } = useRuntime();
  return {
    getDefaultTime: () =>
      getDefaultEntryTime(
        chart,
        scheduledCase,
        getCurrentTime(),
        store.getState().chartStreams[chart.id]?.latest,
      ),
    isDefaultNow: isCaseCurrent(chart, scheduledCase, getCurrentTime()),
    windowStart: getEntryWindowStart(chart, scheduledCase),
  };
}
