import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PaymentAttempt } from '../../domain/billing/types';

/** A request that got no answer. `isLost` is set once it is certain that it had no effect. */
interface UnansweredAttempt extends PaymentAttempt {
  isLost: boolean;
}

/** By appointment id. */
const initialState: Record<string, UnansweredAttempt | undefined> = {};

export const { reducer: paymentsReducer, actions: paymentsActions } = createSlice({
  name: 'unconfirmedPayments',
  initialState,
  reducers: {
    attemptStarted(state, action: PayloadAction<PaymentAttempt & { appointmentId: string }>) {
      const { appointmentId, ...attempt } = action.payload;
      state[appointmentId] = { ...attempt, isLost: false };
    },
    attemptLost(state, action: PayloadAction<string>) {
      const attempt = state[action.payload];
      if (attempt) {
        attempt.isLost = true;
      }
    },
    attemptCleared(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
});
