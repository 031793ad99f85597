// Whether the server is reachable, and whether a sync cycle is running.
import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted } from './sessionSlice.js';

const initialState = { isOnline: true, isSyncing: false };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionUpdated(state, { payload }) {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) =>
    builder
      // A session's first cycle is already scheduled when it starts.
      .addCase(sessionStarted, (state) => ({ ...state, isSyncing: true }))
      .addCase(sessionEnded, () => initialState),
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectIsSyncing: (state) => state.isSyncing,
  },
});

export const { connectionUpdated } = connectionSlice.actions;
export const { selectIsOnline, selectIsSyncing } = connectionSlice.selectors;
