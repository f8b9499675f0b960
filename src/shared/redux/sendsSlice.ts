import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A send that has started and whose outcome is not known. */
export interface UnconfirmedSend {
  version: number;
  startedAt: number;
}

const initialState: Record<string, UnconfirmedSend | undefined> = {};

export const { reducer: sendsReducer, actions: sendsActions } = createSlice({
  name: 'unconfirmedSends',
  initialState,
  reducers: {
    sendStarted(state, action: PayloadAction<UnconfirmedSend & { chartId: string }>) {
      const { chartId, ...send } = action.payload;
      state[chartId] = send;
    },
    sendSettled(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
});
