import type { ReactNode } from 'react';

import type { Chart } from '../../domain/chart/types';
import type { ScheduledCase } from '../../domain/types';
import { useChart } from '../../hooks/useChart';
import { useCase } from '../../hooks/useSchedule';
import { QueryPlaceholder } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScreenLoader } from '../common/ScreenLoader';

export interface CaseChart {
  scheduledCase: ScheduledCase;
  chart: Chart;
}

interface LoaderProps {
  /** The screen's title while it loads. */
  title: string;
  skeleton?: ReactNode;
  children: (loaded: CaseChart, isRefreshFailed: boolean) => ReactNode;
}

/** Shows a loading or error screen until a case and its chart are available. */
export function CaseChartLoader({
  chartId,
  title,
  skeleton,
  children,
}: LoaderProps & { chartId: string }) {
  const caseQuery = useCase(chartId);
  return (
    <ScreenLoader title={title} query={caseQuery}>
      {scheduledCase => (
        <ChartLoader key={chartId} scheduledCase={scheduledCase} title={title} skeleton={skeleton}>
          {children}
        </ChartLoader>
      )}
    </ScreenLoader>
  );
}

function ChartLoader({
  scheduledCase,
  title,
  skeleton,
  children,
}: LoaderProps & { scheduledCase: ScheduledCase }) {
  const chartQuery = useChart(scheduledCase);
  if (!chartQuery.data) {
    return (
      <Screen header={<ScreenHeader title={title} subtitle={scheduledCase.patient.name} />}>
        <QueryPlaceholder query={chartQuery} skeleton={skeleton} />
      </Screen>
    );
  }
  return children({ scheduledCase, chart: chartQuery.data }, chartQuery.error !== null);
}
