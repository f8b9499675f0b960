import { useTranslation } from 'react-i18next';

import { findOwnConnection } from '../../../domain/kits';
import { type ChartTarget, isPending } from '../../../domain/outbox';
import { type Instant, toIsoString } from '../../../domain/time';
import type { Kit } from '../../../domain/types';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useIsKitListCurrent } from '../../../hooks/useKits';
import { usePlatform, useRuntime } from '../../../hooks/useRuntime';
import { useStoreSelector } from '../../../hooks/useStore';
import { useToast } from '../../../hooks/useToast';
import { getCurrentTime } from '../../../network/serverClock';
import { useChartContext } from '../chartContext';

/** Connects and releases through the outbox, so that both work offline and keep their times. */
export function useKitConnection(kit: Kit) {
  const { t } = useTranslation();
  const { outbox } = useRuntime();
  const showToast = useToast();
  const { triggerHaptic } = usePlatform();
  const user = useCurrentUser();
  const { chart, updateFields } = useChartContext();
  const isReachable = useIsKitListCurrent();
  const ownConnection = useStoreSelector(state =>
    findOwnConnection(kit, state.outbox.entries.filter(isPending), user.id),
  );
  // Online, a kit in use goes through Take over instead.
  const previousChart = !isReachable && ownConnection?.chartId !== chart.id ? ownConnection : null;
  const target = { chartId: chart.id, patientId: chart.patientId };

  function enqueueRelease(releasedChart: ChartTarget, time: Instant) {
    outbox.enqueueRequests(releasedChart, [
      { kind: 'releaseKit', kitId: kit.id, endedAt: toIsoString(time) },
    ]);
  }

  /** Reconnecting shows that the case continued past `proposedAnesEnd`. */
  function clearProposedEnd() {
    if (chart.proposedAnesEnd !== null) {
      updateFields({ proposedAnesEnd: null });
    }
  }

  function connectKit(start: Instant) {
    if (previousChart) {
      enqueueRelease(previousChart, start);
    }
    outbox.enqueueRequests(target, [
      { kind: 'connectKit', kitId: kit.id, startedAt: toIsoString(start) },
    ]);
    clearProposedEnd();
    triggerHaptic('success');
  }

  function releaseKit() {
    enqueueRelease(target, getCurrentTime());
    showToast({ message: t('kits.released', { kit: kit.name }) });
  }

  return { connectKit, releaseKit, clearProposedEnd, hasPreviousChart: previousChart !== null };
}
