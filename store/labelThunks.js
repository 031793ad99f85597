// Resolves the box id of a label or a link, from the local copy first.
import { selectBoxById } from './inventorySelectors.js';
import { selectUser } from './slices/sessionSlice.js';
import { pullChanges } from './syncThunks.js';

const LOOKUP_TIMEOUT_MS = 3000;

/**
 * Resolves to 'active', 'trashed', 'forbidden', 'unverified' (forbidden, and the user's email is unconfirmed) or
 * 'offline'. Only an id that is missing from the local copy causes a request.
 */
export function resolveBoxStatus(boxId) {
  return async (dispatch, getState) => {
    if (!selectBoxById(getState(), boxId)) {
      try {
        await dispatch(pullChanges({ timeout: LOOKUP_TIMEOUT_MS }));
      } catch {
        // A sync cycle may have stored the box in the meantime.
        return selectBoxById(getState(), boxId)?.status ?? 'offline';
      }
    }
    const box = selectBoxById(getState(), boxId);
    if (box) return box.status;
    return selectUser(getState())?.isEmailVerified ? 'forbidden' : 'unverified';
  };
}
