import type { StaticScreenProps } from '@react-navigation/native';
import ListClock from 'lucide-react-native/icons/list-clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type CaseChart, CaseChartLoader } from '../../components/case/CaseChartLoader';
import { AppText } from '../../components/common/AppText';
import { EmptyState } from '../../components/common/EmptyState';
import { Stack } from '../../components/common/Layout';
import { NoticeBar } from '../../components/common/NoticeBar';
import { PagedList } from '../../components/common/PagedList';
import { Pill } from '../../components/common/Pill';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import {
  describeHistoryItem,
  describeMonitorValue,
  type HistoryItem,
} from '../../domain/chart/history';
import type { Chart } from '../../domain/chart/types';
import { formatDayAndTime } from '../../domain/dates';
import { joinDetails } from '../../domain/text';
import { usePendingEntries } from '../../hooks/useOutbox';
import { useStaffNames } from '../../hooks/useStaff';
import { useChartHistory } from '../../hooks/useSubmissions';
import { spacing } from '../../styles/metrics';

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

function HistoryRow({
  item,
  chart,
  timezone,
}: {
  item: HistoryItem;
  chart: Chart;
  timezone: string;
}) {
  const { t } = useTranslation();
  const getStaffNames = useStaffNames();
  const { summary, previousValue } = describeHistoryItem(item, { timezone, getStaffNames });
  const details = joinDetails(previousValue, describeMonitorValue(item.operation, chart));

  return (
    <Stack gap="xs" align="flex-start" style={styles.row}>
      {item.rejectionCode !== null && (
        <Pill
          tone="warning"
          label={t(
            item.rejectionCode === 'chartSent' ? 'send.addenda.lateTitle' : 'send.history.rejected',
          )}
        />
      )}
      <AppText variant="detail" weight="semibold" selectable>
        {summary}
      </AppText>
      {!!details && (
        <AppText variant="detail" color="muted">
          {details}
        </AppText>
      )}
      <AppText variant="caption" color="muted">
        {joinDetails(
          formatDayAndTime(item.editedAt, timezone),
          getStaffNames(item.authorId),
          item.deviceName,
        )}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
