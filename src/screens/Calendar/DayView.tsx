import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { PatientDrawer } from '../../components/case/PatientDrawer';
import { Row, Stack } from '../../components/common/Layout';
import { MonthCalendar } from '../../components/common/MonthCalendar';
import { QueryView } from '../../components/common/QueryView';
import { CardListSkeleton } from '../../components/common/Skeleton';
import { filterByProvider } from '../../domain/calendar';
import { listCases } from '../../domain/cases';
import { useCalendarSelection } from '../../hooks/useCalendarSelection';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useDaySchedule } from '../../hooks/useSchedule';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/metrics';

import { DayList } from './DayList';
import { UpcomingDays } from './UpcomingDays';

const SIDEBAR_WIDTH = 340;
const MIN_COLUMN_WIDTH = 380;

/** One day's cases by office. A tablet shows the month beside them, and offices side by side. */
export function DayView() {
  const { date, providerId, selectDate } = useCalendarSelection();
  const scheduleQuery = useDaySchedule(date);
  const isTablet = useIsTablet();
  const maxColumnCount = Math.floor(
    (useWindowDimensions().width - SIDEBAR_WIDTH) / MIN_COLUMN_WIDTH,
  );
  const [openCaseId, setOpenCaseId] = useState<string | null>(null);
  const openCase =
    scheduleQuery.data && listCases(scheduleQuery.data).find(({ id }) => id === openCaseId);

  return (
    <Row fill gap="none" align="stretch">
      {isTablet && (
        <ScrollView style={styles.sidebar} contentContainerStyle={styles.sidebarContent}>
          <MonthCalendar value={date} providerId={providerId} onChange={selectDate} />
          <UpcomingDays />
        </ScrollView>
      )}
      <Stack fill>
        <QueryView query={scheduleQuery} skeleton={<CardListSkeleton isFullWidth />}>
          {schedule => (
            <DayList
              date={date}
              offices={filterByProvider(schedule.offices, providerId)}
              maxColumnCount={maxColumnCount}
              onOpenCase={setOpenCaseId}
              onRefresh={scheduleQuery.refetch}
            />
          )}
        </QueryView>
      </Stack>
      {openCase && <PatientDrawer scheduledCase={openCase} onClose={() => setOpenCaseId(null)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    width: SIDEBAR_WIDTH,
    flexGrow: 0,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.surface,
  },
  sidebarContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
