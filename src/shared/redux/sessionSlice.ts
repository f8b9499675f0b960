import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { User } from '../../domain/types';

interface SessionState {
  status: 'starting' | 'signedOut' | 'locked' | 'unlocked';
  user: User | null;
  /** True when the lock screen should show the biometric prompt without a tap. */
  isPromptDue: boolean;
  isInBackground: boolean;
}

const initialState: SessionState = {
  status: 'starting',
  user: null,
  isPromptDue: false,
  isInBackground: false,
};

export const { reducer: sessionReducer, actions: sessionActions } = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedOut(state) {
      state.status = 'signedOut';
    },
    locked(state) {
      state.status = 'locked';
    },
    promptRequested(state) {
      state.isPromptDue = state.status === 'locked';
    },
    promptShown(state) {
      state.isPromptDue = false;
    },
    unlocked(state, action: PayloadAction<User>) {
      state.status = 'unlocked';
      state.user = action.payload;
      state.isPromptDue = false;
    },
    userUpdated(state, action: PayloadAction<User>) {
      // An equal copy would re-render every screen.
      if (!shallowEqual(state.user, action.payload)) {
        state.user = action.payload;
      }
    },
    visibilityChanged(state, action: PayloadAction<{ isInBackground: boolean }>) {
      state.isInBackground = action.payload.isInBackground;
    },
  },
});
