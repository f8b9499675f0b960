import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import { CaseCard } from './CaseCard';
import { OfficeLine } from './OfficeLine';
import { EmptyState } from '../../components/common/EmptyState';
import { layoutStyles } from '../../components/common/Layout';
import { PullToRefresh } from '../../components/common/Screen';
import type { DaySchedule } from '../../domain/types';
import { spacing } from '../../styles/metrics';

interface DayListProps {
  schedule: DaySchedule;
  onOpenCase: (appointmentId: string) => void;
  onRefresh: () => Promise<unknown>;
}

export function DayList({ schedule, onOpenCase, onRefresh }: DayListProps) {
  const { t } = useTranslation();
  return (
    <SectionList
      sections={schedule.offices.map(office => ({
        key: office.id,
        office,
        data: office.appointments,
      }))}
      renderSectionHeader={({ section }) => <OfficeLine office={section.office} />}
      renderItem={({ item }) => (
        <CaseCard scheduledCase={item} onPress={() => onOpenCase(item.id)} />
      )}
      ListEmptyComponent={<EmptyState icon={CalendarDays} title={t('calendar.empty')} />}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[layoutStyles.scrollContent, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
