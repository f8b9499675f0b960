import { useState } from 'react';

import { Screen } from '../../components/common/Screen';
import { TabBar } from '../../components/navigation/TabBar';
import type { CalendarView } from '../../domain/calendar';
import type { LocalDate } from '../../domain/dates';
import { useCalendarSelection } from '../../hooks/useCalendarSelection';

import { CalendarHeader } from './CalendarHeader';
import { DayView } from './DayView';
import { MonthView } from './MonthView';

export function CalendarScreen() {
  const [view, setView] = useState<CalendarView>('day');
  const { date: selectedDate, selectDate } = useCalendarSelection();

  function openDay(date: LocalDate) {
    selectDate(date);
    setView('day');
  }

  return (
    <Screen
      header={<CalendarHeader view={view} onChangeView={setView} onOpenDay={openDay} />}
      footer={<TabBar />}
    >
      {view === 'day' ? <DayView key={selectedDate} /> : <MonthView onOpenDay={openDay} />}
    </Screen>
  );
}
