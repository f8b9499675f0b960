import type { StaticScreenProps } from '@react-navigation/native';
import ListClock from 'lucide-react-native/icons/list-clock';
import { useTranslation } from 'react-i18next';

import { type CaseChart, CaseChartLoader } from '../../components/case/CaseChartLoader';
import { EmptyState } from '../../components/common/EmptyState';
import { NoticeBar } from '../../components/common/NoticeBar';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { usePendingEntries } from '../../hooks/useOutbox';
import { useChartHistory } from '../../hooks/useSubmissions';

import { HistoryRow } from './HistoryRow';

export function ChartHistoryScreen({ route }: StaticScreenProps<{ chartId: string }>) {
  const { t } = useTranslation();
  return (
    <CaseChartLoader chartId={route.params.chartId} title={t('send.history.title')}>
      {loaded => <HistoryList {...loaded} />}
    </CaseChartLoader>
  );
}

function HistoryList({ scheduledCase, chart }: CaseChart) {
  const { t } = useTranslation();
  const historyQuery = useChartHistory(chart);
  const pendingCount = usePendingEntries(chart.id).length;

  return (
    <Screen
      header={
        <ScreenHeader title={t('send.history.title')} subtitle={scheduledCase.patient.name} />
      }
    >
      {pendingCount > 0 && (
        <NoticeBar message={t('send.history.pending', { count: pendingCount })} />
      )}
      <PagedList
        query={historyQuery}
        renderRow={item => (
          <HistoryRow item={item} chart={chart} timezone={scheduledCase.office.timezone} />
        )}
        emptyState={
          <EmptyState
            icon={ListClock}
            title={t('send.history.empty.title')}
            message={t('send.history.empty.message')}
          />
        }
      />
    </Screen>
  );
}
