import { createAction, createSlice } from '@reduxjs/toolkit';

/** Empties every other slice, so that nothing of one account is ever shown to the next. */
export const accountClosed = createAction('accountClosed');

export const UNKNOWN_CONFIG = { mapboxToken: null, weather: false, mail: false, sensorNetwork: false, known: false };

const slice = createSlice({
  name: 'session',
  initialState: { status: 'signedOut', user: null, server: '', config: UNKNOWN_CONFIG },
  reducers: {
    sessionChanged: (state, { payload }) => void Object.assign(state, payload),
  },
});

export const { sessionChanged } = slice.actions;
export const sessionReducer = slice.reducer;
