// Preferences that belong to the device rather than to a user.
import { createSlice } from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { sortMode: 'updated' },
  reducers: {
    preferencesUpdated: (state, { payload }) => ({ ...state, ...payload }),
  },
  selectors: {
    selectPreferences: (state) => state,
    selectSortMode: (state) => state.sortMode,
  },
});

export const { preferencesUpdated } = preferencesSlice.actions;
export const { selectPreferences, selectSortMode } = preferencesSlice.selectors;
