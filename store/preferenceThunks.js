// Changes to the device's preferences.
import { preferencesUpdated, selectPreferences } from './slices/preferencesSlice.js';

// State updates at once, and the thunk resolves when the preferences are stored.
function updatePreferences(fields) {
  return (dispatch, getState, { runtime }) => {
    dispatch(preferencesUpdated(fields));
    return runtime.runExclusive(() => runtime.persistence.writePreferences(selectPreferences(getState())));
  };
}

/** `sortMode` is 'updated', 'newest', 'name' or 'favorites'. */
export const setSortMode = (sortMode) => updatePreferences({ sortMode });

export const setLabelFormatId = (labelFormatId) => updatePreferences({ labelFormatId });
