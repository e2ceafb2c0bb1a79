import { configureStore, Tuple } from '@reduxjs/toolkit';
import { preferencesReducer } from './slices/preferences.js';
import { queueReducer } from './slices/queue.js';
import { recordsReducer } from './slices/records.js';
import { sessionReducer } from './slices/session.js';
import { syncReducer } from './slices/sync.js';

export const createStore = () =>
  configureStore({
    reducer: {
      session: sessionReducer,
      records: recordsReducer,
      queue: queueReducer,
      sync: syncReducer,
      preferences: preferencesReducer,
    },
    // The default checks walk the whole state at every action, which a large account cannot afford.
    middleware: () => new Tuple(),
    devTools: false,
  });
