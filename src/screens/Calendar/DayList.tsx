import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { layoutStyles, Stack } from '../../components/common/Layout';
import { PullToRefresh } from '../../components/common/Screen';
import { formatDate, type LocalDate } from '../../domain/dates';
import type { OfficeDay } from '../../domain/types';
import { useIsTablet } from '../../hooks/useIsTablet';
import { spacing } from '../../styles/metrics';

import { CaseCard } from './CaseCard';
import { EmptyDay } from './EmptyDay';
import { OfficeLine } from './OfficeLine';

interface DayListProps {
  date: LocalDate;
  offices: OfficeDay[];
  maxColumnCount: number;
  onOpenCase: (appointmentId: string) => void;
  onRefresh: () => Promise<unknown>;
}

export function DayList({ date, offices, maxColumnCount, onOpenCase, onRefresh }: DayListProps) {
  const isTablet = useIsTablet();
  const columnCount = Math.max(1, Math.min(offices.length, maxColumnCount));

  return (
    <FlatList
      // FlatList cannot change `numColumns` while it is mounted.
      key={columnCount}
      numColumns={columnCount}
      data={offices}
      initialNumToRender={3}
      renderItem={({ item: office }) => (
        <Stack gap="sm" style={[styles.column, { width: `${100 / columnCount}%` }]}>
          <OfficeLine office={office} date={date} />
          {office.appointments.map(item => (
            <CaseCard key={item.id} scheduledCase={item} onPress={() => onOpenCase(item.id)} />
          ))}
        </Stack>
      )}
      ListHeaderComponent={
        isTablet ? (
          <AppText role="heading" variant="heading" style={styles.column}>
            {formatDate(date, 'longDay')}
          </AppText>
        ) : null
      }
      ListEmptyComponent={<EmptyDay />}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={[layoutStyles.scrollContent, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: '100%', paddingHorizontal: spacing.sm },
  column: { paddingHorizontal: spacing.sm },
});
