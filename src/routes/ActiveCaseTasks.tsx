import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';

import type { Chart } from '../domain/chart/types';
import type { ScheduledCase } from '../domain/types';
import { getCaseExpiry, useActiveCase } from '../hooks/useActiveCase';
import { useCaseCard } from '../hooks/useCaseCard';
import { useChart, useChartStream } from '../hooks/useChart';
import { useRuntime } from '../hooks/useRuntime';
import { useStoreSelector } from '../hooks/useStore';
import { SCHEDULE_KEY } from '../services/api/schedule';

type RootNavigation = NavigationContainerRef<ReactNavigation.RootParamList>;

/** Runs on every screen and beneath the lock: keeps an active case's session and card going. */
export function ActiveCaseTasks({ navigation }: { navigation: RootNavigation }) {
  const { session, platform } = useRuntime();
  const activeCase = useActiveCase();
  const caseExpiresAt = activeCase ? getCaseExpiry(activeCase) : null;
  const visibleChartId = useSyncExternalStore(
    onChange => navigation.addListener('state', onChange),
    () => getVisibleChartId(navigation),
  );

  useOpenChartOnCardPress(navigation, activeCase?.id);
  useEffect(() => {
    session.setCaseExpiry(caseExpiresAt);
    if (caseExpiresAt === null) {
      platform.notifier.showCaseCard(null).catch(() => {});
    }
  }, [caseExpiresAt, platform, session]);

  return (
    activeCase && (
      <ActiveChartTasks
        key={activeCase.id}
        scheduledCase={activeCase}
        isChartVisible={visibleChartId === activeCase.id}
      />
    )
  );
}

function getVisibleChartId(navigation: RootNavigation): unknown {
  const route = navigation.isReady() ? navigation.getCurrentRoute() : undefined;
  const params = route?.name === 'Chart' ? route.params : undefined;
  return params && 'chartId' in params ? params.chartId : undefined;
}

function useOpenChartOnCardPress(navigation: RootNavigation, activeChartId?: string): void {
  const { platform, kiosk } = useRuntime();
  const isUnlocked = useStoreSelector(state => state.session.status === 'unlocked');
  const [pressedChartId, setPressedChartId] = useState<string | null>(null);

  useEffect(
    () =>
      platform.notifier.onMessage(message => {
        // A patient who has the device must get the lock, not the chart.
        kiosk.close();
        setPressedChartId(message.chartId);
      }),
    [kiosk, platform],
  );

  useEffect(() => {
    if (!isUnlocked || pressedChartId !== activeChartId) {
      return;
    }
    setPressedChartId(null);
    if (getVisibleChartId(navigation) !== pressedChartId) {
      // `navigate` would reuse the screen of another patient's chart.
      navigation.dispatch(StackActions.push('Chart', { chartId: pressedChartId }));
    }
  }, [activeChartId, isUnlocked, navigation, pressedChartId]);
}

interface ActiveChartTasksProps {
  scheduledCase: ScheduledCase;
  /** The chart's screen has its own stream. */
  isChartVisible: boolean;
}

function ActiveChartTasks({ scheduledCase, isChartVisible }: ActiveChartTasksProps) {
  const { queryClient } = useRuntime();
  const chart = useChart(scheduledCase).data;
  const hasEnded = chart?.state === 'sent' || !!chart?.anesEnd;

  useEffect(() => {
    // The schedule is not polled in the background, where only the stream reports the case's end.
    if (hasEnded) {
      void queryClient.invalidateQueries({ queryKey: SCHEDULE_KEY });
    }
  }, [hasEnded, queryClient]);

  return (
    chart && (
      <>
        <CaseCardUpdater scheduledCase={scheduledCase} chart={chart} />
        {!isChartVisible && <ChartStream chart={chart} />}
      </>
    )
  );
}

function CaseCardUpdater({ scheduledCase, chart }: { scheduledCase: ScheduledCase; chart: Chart }) {
  useCaseCard(scheduledCase, chart);
  return null;
}

function ChartStream({ chart }: { chart: Chart }) {
  useChartStream(chart);
  return null;
}
