import { createSlice } from '@reduxjs/toolkit';
import { accountClosed } from './session.js';

const slice = createSlice({
  name: 'preferences',
  initialState: {},
  reducers: {
    preferencesChanged: (state, { payload }) => void Object.assign(state, payload),
  },
  extraReducers: (builder) => builder.addCase(accountClosed, () => ({})),
});

export const { preferencesChanged } = slice.actions;
export const preferencesReducer = slice.reducer;
