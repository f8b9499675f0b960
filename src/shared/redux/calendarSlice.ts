import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocalDate } from '../../domain/dates';

interface CalendarState {
  /** Null follows today. */
  date: LocalDate | null;
  /** Null shows every provider. */
  providerId: string | null;
}

const initialState: CalendarState = { date: null, providerId: null };

export const { reducer: calendarReducer, actions: calendarActions } = createSlice({
  name: 'calendar',
  initialState,
  reducers: {
    dateSelected(state, action: PayloadAction<LocalDate | null>) {
      state.date = action.payload;
    },
    providerSelected(state, action: PayloadAction<string | null>) {
      state.providerId = action.payload;
    },
  },
});
