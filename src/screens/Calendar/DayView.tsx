import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { PatientDrawer } from '../../components/case/PatientDrawer';
import { Row, Stack } from '../../components/common/Layout';
import { MonthCalendar } from '../../components/common/MonthCalendar';
import { QueryView } from '../../components/common/QueryView';
import { filterByProvider } from '../../domain/calendar';
import { listCases } from '../../domain/cases';
import { useCalendarSelection } from '../../hooks/useCalendarSelection';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useDaySchedule } from '../../hooks/useSchedule';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/metrics';

import { DayList } from './DayList';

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
        <Stack style={styles.sidebar}>
          <MonthCalendar key={date} value={date} providerId={providerId} onChange={selectDate} />
        </Stack>
      )}
      <Stack fill>
        <QueryView query={scheduleQuery}>
          {schedule => (
            <DayList
              key={date}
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
    padding: spacing.md,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.surface,
  },
});
