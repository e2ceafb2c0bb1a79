import { createSlice } from '@reduxjs/toolkit';
import { accountClosed } from './session.js';

const initialState = {
  connected: true,
  reachable: true,
  syncing: false,
  synced: false,
  lastSyncAt: null,
  error: null,
  progress: null,
  reconnections: 0,
};

const slice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncChanged(state, { payload }) {
      if ((payload.connected && !state.connected) || (payload.lastSyncAt && state.error)) state.reconnections += 1;
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) => builder.addCase(accountClosed, ({ connected }) => ({ ...initialState, connected })),
});

export const { syncChanged } = slice.actions;
export const syncReducer = slice.reducer;

export const selectOnline = ({ sync }) => sync.connected && sync.reachable;
