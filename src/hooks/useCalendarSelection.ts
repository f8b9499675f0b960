import type { LocalDate } from '../domain/dates';
import { calendarActions } from '../shared/redux/calendarSlice';

import { useStoreDispatch, useStoreSelector } from './useStore';
import { useToday } from './useToday';

/** The calendar's date and provider. The provider is remembered across launches. */
export function useCalendarSelection() {
  const dispatch = useStoreDispatch();
  const today = useToday();
  const { date, providerId } = useStoreSelector(state => state.calendar);

  function selectDate(newDate: LocalDate) {
    dispatch(calendarActions.dateSelected(newDate === today ? null : newDate));
  }

  function selectProvider(newProviderId: string | null) {
    dispatch(calendarActions.providerSelected(newProviderId));
  }

  return { today, date: date ?? today, providerId, selectDate, selectProvider };
}
