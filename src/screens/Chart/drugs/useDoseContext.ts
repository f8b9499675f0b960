import type { DoseContext } from '../../../domain/chart/doseTotals';
import { SECOND_MS } from '../../../domain/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useChartContext } from '../chartContext';

/** Returns what dose totals depend on, and re-renders as running infusions add to them. */
export function useDoseContext(): DoseContext {
  const { weightKg, anesEnd } = useChartContext().chart;
  return { weightKg, anesEnd, now: useCurrentTime(30 * SECOND_MS) };
}
