// Preferences that belong to the device rather than to a user.
import { createSlice } from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { sortMode: 'updated', labelFormatId: null },
  reducers: {
    preferencesUpdated: (state, { payload }) => ({ ...state, ...payload }),
  },
  selectors: {
    selectPreferences: (state) => state,
    selectSortMode: (state) => state.sortMode,
    selectLabelFormatId: (state) => state.labelFormatId,
  },
});

export const { preferencesUpdated } = preferencesSlice.actions;
export const { selectPreferences, selectSortMode, selectLabelFormatId } = preferencesSlice.selectors;
