import { useState } from 'react';

import { CalendarHeader } from './CalendarHeader';
import { DayList } from './DayList';
import { PatientDrawer } from './PatientDrawer';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { TabBar } from '../../components/navigation/TabBar';
import { listCases } from '../../domain/cases';
import type { LocalDate } from '../../domain/dates';
import { useDaySchedule } from '../../hooks/useSchedule';
import { useToday } from '../../hooks/useToday';

export function CalendarScreen() {
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const [openCaseId, setOpenCaseId] = useState<string | null>(null);
  const date = selectedDate ?? today;
  const scheduleQuery = useDaySchedule(date);
  const openCase =
    scheduleQuery.data && listCases(scheduleQuery.data).find(({ id }) => id === openCaseId);

  return (
    <Screen
      header={<CalendarHeader date={date} onChangeDate={setSelectedDate} />}
      footer={<TabBar />}
    >
      <QueryView query={scheduleQuery}>
        {schedule => (
          <DayList
            key={date}
            schedule={schedule}
            onOpenCase={setOpenCaseId}
            onRefresh={scheduleQuery.refetch}
          />
        )}
      </QueryView>
      {openCase && <PatientDrawer scheduledCase={openCase} onClose={() => setOpenCaseId(null)} />}
    </Screen>
  );
}
