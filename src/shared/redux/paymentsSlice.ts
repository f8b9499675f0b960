import { createSlice } from '@reduxjs/toolkit';

export const { reducer: paymentsReducer } = createSlice({
  name: 'unconfirmedPayments',
  initialState: {},
  reducers: {},
});
