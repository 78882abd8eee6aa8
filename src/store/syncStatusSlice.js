import { createSlice } from '@reduxjs/toolkit';

const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState: {
    isOnline: true,
    isSyncing: false,
    hasPullFailed: false,
    lastSyncedAt: null,
    /** `{ fileKey, progress }` while a file is uploading. */
    upload: null,
  },
  reducers: {
    updateSyncStatus: (state, action) => Object.assign(state, action.payload),
  },
});

export const { updateSyncStatus } = syncStatusSlice.actions;
export const syncStatusReducer = syncStatusSlice.reducer;
