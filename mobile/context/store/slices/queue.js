import { createAction } from '@reduxjs/toolkit';
import { accountClosed } from './session.js';

/** The whole queue, in order, as it now is in storage. */
export const queueStored = createAction('queueStored');

export function queueReducer(state = [], action) {
  if (accountClosed.match(action)) return [];
  return queueStored.match(action) ? action.payload : state;
}
