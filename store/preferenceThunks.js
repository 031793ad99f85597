// Changes to the device's preferences.
import { preferencesUpdated, selectPreferences } from './slices/preferencesSlice.js';

/** `sortMode` is 'updated', 'newest', 'name' or 'favorites'. State updates at once; resolves when stored. */
export function setSortMode(sortMode) {
  return (dispatch, getState, { runtime }) => {
    dispatch(preferencesUpdated({ sortMode }));
    return runtime.runExclusive(() => runtime.persistence.writePreferences(selectPreferences(getState())));
  };
}
