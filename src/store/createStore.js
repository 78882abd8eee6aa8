import { configureStore } from '@reduxjs/toolkit';

import { cacheReducer } from './cacheSlice';
import { queueReducer } from './queueSlice';
import { syncStatusReducer } from './syncStatusSlice';

/** Each sign-in has a store of its own, so a late response can never reach the next user. */
export function createStore(userId) {
  return configureStore({
    reducer: {
      userId: () => userId,
      cache: cacheReducer,
      queue: queueReducer,
      syncStatus: syncStatusReducer,
    },
    // The default development checks walk the whole cache on every action.
    middleware: () => [],
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: false }),
  });
}
