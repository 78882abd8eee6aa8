import { createSlice } from '@reduxjs/toolkit';

const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState: {
    isOnline: true,
    /** The session has expired, and stays open only for unsaved input. It counts as offline. */
    isExpired: false,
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

export const selectIsExpired = state => state.syncStatus.isExpired;
