import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type CaseChart, CaseChartLoader } from '../../components/case/CaseChartLoader';
import { Screen } from '../../components/common/Screen';
import { ExtraHeaderHeightContext } from '../../components/common/Sheet';
import { isCaseCurrent } from '../../domain/chart/caseTimes';
import { getInitialStage } from '../../domain/chart/stages';
import type { ChartStage } from '../../domain/chart/types';
import { useChartStream, useEditChart, useEnsureChart } from '../../hooks/useChart';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useStoreDispatch } from '../../hooks/useStore';
import { getCurrentTime } from '../../network/serverClock';
import { recentChartActions } from '../../shared/redux/recentChartSlice';

import {
  ChartContext,
  type ChartContextValue,
  type ChartSection,
  type ChartSheet,
} from './chartContext';
import { ChartHeader } from './ChartHeader';
import { ChartSheets } from './ChartSheets';
import { ChartSkeleton } from './ChartSkeleton';
import { KitNotices } from './kit/KitNotices';
import { MonitorBar } from './MonitorBar';
import { SignatureBar } from './SignatureBar';
import { StageContent } from './StageContent';
import { SyncNotices } from './sync/SyncNotices';

export type ChartParams = {
  chartId: string;
  stage?: ChartStage;
  section?: ChartSection;
  /** A sheet to open on arrival. */
  sheet?: ChartSheet;
};

export function ChartScreen({ route: { params } }: StaticScreenProps<ChartParams>) {
  const { t } = useTranslation();
  return (
    <CaseChartLoader chartId={params.chartId} title={t('chart.title')} skeleton={<ChartSkeleton />}>
      {(loaded, isRefreshFailed) => (
        <LoadedChart {...loaded} params={params} isRefreshFailed={isRefreshFailed} />
      )}
    </CaseChartLoader>
  );
}

interface LoadedChartProps extends CaseChart {
  params: ChartParams;
  isRefreshFailed: boolean;
}

function LoadedChart({ scheduledCase, chart, params, isRefreshFailed }: LoadedChartProps) {
  const dispatch = useStoreDispatch();
  const editChart = useEditChart(chart);
  const [{ stage, section }, setPosition] = useState({
    stage: params.stage ?? getInitialStage(chart),
    section: params.section,
  });
  const [sheet, setSheet] = useState<ChartSheet | null>(null);
  const [extraHeaderHeight, setExtraHeaderHeight] = useState(0);

  useEnsureChart(scheduledCase);
  useChartStream(chart);
  useKeepAwake(
    chart.state === 'draft' &&
      chart.anesStart !== null &&
      chart.dischargedAt === null &&
      isCaseCurrent(chart, scheduledCase, getCurrentTime()),
  );
  useEffect(() => {
    setPosition(current => ({ stage: params.stage ?? current.stage, section: params.section }));
    setSheet(params.sheet ?? null);
  }, [params]);
  useEffect(() => {
    dispatch(recentChartActions.chartOpened(chart.id));
  }, [chart.id, dispatch]);

  const context: ChartContextValue = {
    scheduledCase,
    chart,
    timezone: scheduledCase.office.timezone,
    isReadOnly: chart.state === 'sent',
    editChart,
    updateFields: fields => editChart({ type: 'updateFields', fields }),
    linkedSection: section,
    showStage: nextStage => setPosition({ stage: nextStage, section: undefined }),
    openSheet: setSheet,
    closeSheet: () => setSheet(null),
  };

  return (
    <ChartContext value={context}>
      {/* Sheets render inside their provider, so this one gives them the chart's context. */}
      <BottomSheetModalProvider>
        <Screen header={<ChartHeader stage={stage} onExtraHeightChange={setExtraHeaderHeight} />}>
          <ExtraHeaderHeightContext value={extraHeaderHeight}>
            {context.isReadOnly ? <SignatureBar /> : <MonitorBar stage={stage} />}
            <KitNotices />
            <SyncNotices isRefreshFailed={isRefreshFailed} />
            <StageContent stage={stage} />
            {sheet && <ChartSheets sheet={sheet} />}
          </ExtraHeaderHeightContext>
        </Screen>
      </BottomSheetModalProvider>
    </ChartContext>
  );
}
