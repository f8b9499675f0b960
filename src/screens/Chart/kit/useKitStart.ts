import { SECOND_MS, toMilliseconds } from '../../../domain/time';
import type { Kit } from '../../../domain/types';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useIsKitListCurrent, useKitSignal } from '../../../hooks/useKits';
import { useChartContext } from '../chartContext';

/** Decides where this chart's readings start: the picked time, else the signal's start, else now. */
export function useKitStart(kit: Kit, pickedStart: number | null) {
  const { chart } = useChartContext();
  const isReachable = useIsKitListCurrent();
  const now = useCurrentTime(SECOND_MS);
  const signalQuery = useKitSignal(kit.id, chart.id);
  const signal = isReachable && signalQuery.isSuccess ? signalQuery.data : undefined;

  return {
    start: pickedStart ?? toMilliseconds(signal?.proposedStart ?? now),
    hasProposal: !!signal?.proposedStart,
    needsBoundary: signal?.hasSignal === true && signal.proposedStart === null,
    isLoading: isReachable && signalQuery.isLoading,
  };
}
