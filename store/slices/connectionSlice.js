// Whether the device has a network, whether the server answers, and whether a sync cycle is running.
import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted } from './sessionSlice.js';

const initialState = { isConnected: true, isServerReachable: true, isSyncing: false };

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
      .addCase(sessionEnded, (state) => ({ ...initialState, isConnected: state.isConnected })),
  selectors: {
    selectIsServerReachable: (state) => state.isServerReachable,
    selectIsOnline: (state) => state.isConnected && state.isServerReachable,
    selectIsSyncing: (state) => state.isSyncing,
  },
});

export const { connectionUpdated } = connectionSlice.actions;
export const { selectIsServerReachable, selectIsOnline, selectIsSyncing } = connectionSlice.selectors;
