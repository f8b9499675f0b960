import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: { chartId: string | null } = { chartId: null };

export const { reducer: recentChartReducer, actions: recentChartActions } = createSlice({
  name: 'recentChart',
  initialState,
  reducers: {
    chartOpened(state, action: PayloadAction<string>) {
      state.chartId = action.payload;
    },
  },
});
