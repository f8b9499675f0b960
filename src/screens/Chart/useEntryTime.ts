import { useChartContext } from './chartContext';
import {
  getDefaultEntryTime,
  getEntryWindowStart,
  isCaseCurrent,
} from '../../domain/chart/caseTimes';
import { getCurrentTime } from '../../network/serverClock';

/** What a form needs in order to time an entry on this chart. */
export function useEntryTime() {
  const { chart, scheduledCase } = useChartContext();
  return {
    getDefaultTime: () => getDefaultEntryTime(chart, scheduledCase, getCurrentTime()),
    isDefaultNow: isCaseCurrent(chart, scheduledCase, getCurrentTime()),
    windowStart: getEntryWindowStart(chart, scheduledCase),
  };
}
