// Unsaved forms by key. A draft is { data, fileIds }.
import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted } from './sessionSlice.js';

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftSaved(state, { payload: { key, draft } }) {
      state[key] = draft;
    },
    draftDeleted(state, { payload: key }) {
      delete state[key];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionStarted, (state, { payload }) => payload.drafts).addCase(sessionEnded, () => ({})),
  selectors: {
    selectDrafts: (state) => state,
    selectDraft: (state, key) => state[key],
  },
});

export const { draftSaved, draftDeleted } = draftsSlice.actions;
export const { selectDrafts, selectDraft } = draftsSlice.selectors;
