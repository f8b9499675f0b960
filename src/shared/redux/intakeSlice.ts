import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { IntakeLanguage, LocalIntake } from '../../domain/intake/types';

import { sessionActions } from './sessionSlice';

/** What the lock tells the person who still holds the device. */
interface KioskExit {
  language: IntakeLanguage;
  isSubmitted: boolean;
}

interface IntakeState {
  localIntakes: LocalIntake[];
  /** The intake that the kiosk shows, or null while the kiosk is closed. */
  kioskIntakeId: string | null;
  kioskExit: KioskExit | null;
}

const initialState: IntakeState = { localIntakes: [], kioskIntakeId: null, kioskExit: null };

export const { reducer: intakeReducer, actions: intakeActions } = createSlice({
  name: 'intake',
  initialState,
  reducers: {
    intakesLoaded(state, action: PayloadAction<LocalIntake[]>) {
      state.localIntakes = action.payload;
    },
    intakeSaved(state, { payload: intake }: PayloadAction<LocalIntake>) {
      state.localIntakes = [...state.localIntakes.filter(({ id }) => id !== intake.id), intake];
    },
    intakeRemoved(state, action: PayloadAction<string>) {
      state.localIntakes = state.localIntakes.filter(({ id }) => id !== action.payload);
    },
    kioskOpened(state, action: PayloadAction<string>) {
      state.kioskIntakeId = action.payload;
    },
    kioskClosed(state) {
      const intake = state.localIntakes.find(({ id }) => id === state.kioskIntakeId);
      state.kioskIntakeId = null;
      state.kioskExit = intake
        ? { language: intake.language, isSubmitted: intake.submission !== null }
        : null;
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionActions.unlocked, state => {
      state.kioskExit = null;
    }),
});
