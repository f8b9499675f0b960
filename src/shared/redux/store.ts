import { combineReducers, configureStore, type Reducer } from '@reduxjs/toolkit';
import { persistReducer, type Storage } from 'redux-persist';

import { calendarReducer } from './calendarSlice';
import { chartStreamReducer } from './chartStreamSlice';
import { intakeReducer } from './intakeSlice';
import { outboxReducer } from './outboxSlice';
import { paymentsReducer } from './paymentsSlice';
import { recentChartReducer } from './recentChartSlice';
import { sendsReducer } from './sendsSlice';
import { sessionReducer } from './sessionSlice';

export function createAppStore(storage: Storage) {
  function persistSlice<State>(key: string, reducer: Reducer<State>, whitelist?: string[]) {
    // With a timeout, a slow read would rehydrate an empty state and then overwrite the stored one.
    return persistReducer({ key, storage, whitelist, timeout: 0 }, reducer);
  }

  const rootReducer = combineReducers({
    session: sessionReducer,
    outbox: outboxReducer,
    intake: intakeReducer,
    chartStreams: chartStreamReducer,
    calendar: persistSlice('calendar', calendarReducer, ['providerId']),
    recentChart: persistSlice('recentChart', recentChartReducer),
    unconfirmedPayments: persistSlice('unconfirmedPayments', paymentsReducer),
    unconfirmedSends: persistSlice('unconfirmedSends', sendsReducer),
  });

  return configureStore({
    reducer: rootReducer,
    // redux-persist puts callbacks in its actions.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ serializableCheck: false, immutableCheck: false }),
    devTools: false,
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppState = ReturnType<AppStore['getState']>;
