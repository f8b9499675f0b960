import { useEffect, useEffectEvent } from 'react';

import { buildCaseCard } from '../domain/caseCard';
import type { Chart } from '../domain/chart/types';
import { SECOND_MS } from '../domain/time';
import type { ScheduledCase } from '../domain/types';
import { getClockOffset, getCurrentTime } from '../network/serverClock';

import { useLatestVitals } from './useLiveVitals';
import { usePlatform } from './useRuntime';

const REFRESH_INTERVAL_MS = 10 * SECOND_MS;

/** Keeps the lock-screen card current while mounted. A failure of the card never affects charting. */
export function useCaseCard(scheduledCase: ScheduledCase, chart: Chart): void {
  const { notifier } = usePlatform();
  const latest = useLatestVitals(chart);

  const refreshCard = useEffectEvent(() => {
    const state = buildCaseCard(scheduledCase, latest, getCurrentTime(), getClockOffset());
    notifier.showCaseCard(state).catch(() => {});
  });

  useEffect(() => {
    let isMounted = true;
    let timer: ReturnType<typeof setInterval> | undefined;
    function startRefreshing() {
      if (isMounted) {
        refreshCard();
        timer = setInterval(() => refreshCard(), REFRESH_INTERVAL_MS);
      }
    }
    notifier.register().then(startRefreshing, () => {});
    return () => {
      isMounted = false;
      clearInterval(timer);
    };
  }, [notifier]);
}
