import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '../../domain/types';

interface SessionState {
  status: 'starting' | 'signedOut' | 'locked' | 'unlocked';
  user: User | null;
}

const initialState: SessionState = { status: 'starting', user: null };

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
    unlocked(state, action: PayloadAction<User>) {
      state.status = 'unlocked';
      state.user = action.payload;
    },
    userUpdated(state, action: PayloadAction<User>) {
      state.user = action.payload;
    },
  },
});
