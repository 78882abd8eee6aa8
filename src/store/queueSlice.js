import { createAction } from '@reduxjs/toolkit';

export const replaceQueue = createAction('queue/replace');

/** Mirrors the stored queue. sync/queueRules.js computes each new value, and it is on disk first. */
export function queueReducer(state = null, action) {
  return replaceQueue.match(action) ? action.payload : state;
}
