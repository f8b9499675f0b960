import { findOfficeKit } from '../../../domain/kits';
import { SECOND_MS } from '../../../domain/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useConnectedKit, useIsKitListCurrent, useKits } from '../../../hooks/useKits';
import { useChartContext } from '../chartContext';

/** Returns the chart's kit, and the one at its office that it would most likely use. */
export function useChartKit() {
  const { chart, scheduledCase } = useChartContext();
  const { data: kits = [], dataUpdatedAt } = useKits();
  const isReachable = useIsKitListCurrent();
  const now = useCurrentTime(5 * SECOND_MS);
  const connectedKit = useConnectedKit(chart.id);
  const officeKit = findOfficeKit(kits, scheduledCase.officeId, isReachable ? now : dataUpdatedAt);

  return { kits, connectedKit, officeKit, isReachable, now };
}
