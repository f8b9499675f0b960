import Activity from 'lucide-react-native/icons/activity';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { layoutStyles, Stack } from '../../components/common/Layout';
import { QueryView } from '../../components/common/QueryView';
import { PullToRefresh } from '../../components/common/Screen';
import { listCases } from '../../domain/cases';
import type { LocalDate } from '../../domain/dates';
import { useDaySchedule } from '../../hooks/useSchedule';
import { useOutstandingCharts } from '../../hooks/useSubmissions';
import { spacing } from '../../styles/metrics';

import { ChartCard } from './ChartCard';
import { DaySummaryCard } from './DaySummaryCard';
import { OutstandingChartNotices } from './OutstandingChartNotices';

export function DayChartList({ date, onPickDay }: { date: LocalDate; onPickDay: () => void }) {
  const { t } = useTranslation();
  const scheduleQuery = useDaySchedule(date);
  const outstandingQuery = useOutstandingCharts();

  return (
    <QueryView query={scheduleQuery}>
      {schedule => (
        <SectionList
          sections={schedule.offices
            .filter(office => office.appointments.length > 0)
            .map(office => ({ key: office.id, name: office.name, data: office.appointments }))}
          ListHeaderComponent={
            <Stack gap="sm">
              {outstandingQuery.data && <OutstandingChartNotices {...outstandingQuery.data} />}
              <DaySummaryCard date={date} cases={listCases(schedule)} />
            </Stack>
          }
          renderSectionHeader={({ section }) => (
            <AppText role="heading" variant="label" color="muted" style={styles.officeName}>
              {section.name}
            </AppText>
          )}
          renderItem={({ item }) => <ChartCard scheduledCase={item} />}
          ListEmptyComponent={
            <EmptyState
              icon={Activity}
              title={t('chartList.empty.title')}
              message={t('chartList.empty.message')}
              action={
                <Button label={t('chartList.empty.action')} variant="outline" onPress={onPickDay} />
              }
            />
          }
          refreshControl={
            <PullToRefresh
              onRefresh={() => Promise.all([scheduleQuery.refetch(), outstandingQuery.refetch()])}
            />
          }
          stickySectionHeadersEnabled={false}
          contentContainerStyle={[layoutStyles.scrollContent, styles.content]}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  officeName: { marginTop: spacing.xs },
});
