// The progress of "Download for offline", and when it last completed.
import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted } from './sessionSlice.js';

const initialState = {
  progress: { status: 'idle', downloadedBytes: 0, totalBytes: 0, errorCode: null },
  cachedAt: null,
};

export const offlineDownloadSlice = createSlice({
  name: 'offlineDownload',
  initialState,
  reducers: {
    offlineDownloadUpdated(state, { payload }) {
      Object.assign(state.progress, payload);
    },
    offlineFileDownloaded(state, { payload: sizeBytes }) {
      state.progress.downloadedBytes += sizeBytes;
    },
    offlineDownloadCompleted(state, { payload: cachedAt }) {
      state.progress.status = 'complete';
      state.cachedAt = cachedAt;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, { payload }) => ({
        ...initialState,
        cachedAt: payload.offlineCachedAt,
      }))
      .addCase(sessionEnded, () => initialState),
  selectors: {
    selectOfflineDownload: (state) => state.progress,
    selectOfflineCachedAt: (state) => state.cachedAt,
  },
});

export const { offlineDownloadUpdated, offlineFileDownloaded, offlineDownloadCompleted } =
  offlineDownloadSlice.actions;
export const { selectOfflineDownload, selectOfflineCachedAt } = offlineDownloadSlice.selectors;
