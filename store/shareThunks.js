// Writes to a box's member list. They need a connection and are never queued.
import { ApiError } from '../services/ApiError.js';
import { selectBoxById } from './inventorySelectors.js';
import { assertApplied, requestApi } from './requests.js';
import { runBoundedSync } from './runBoundedSync.js';

const SYNC_OPTIONS = { shouldAwaitUploads: false };

function isLocalOnlyBox(state, boxId) {
  return selectBoxById(state, boxId)?.revision === 0;
}

function sendShareRequest(request) {
  return async (dispatch) => {
    try {
      assertApplied(await dispatch(requestApi(request)));
    } catch (error) {
      // Another device has removed the share, and the sync removes it from this one.
      if (error.code !== 'not_found') throw error;
    }
    await dispatch(runBoundedSync(SYNC_OPTIONS));
  };
}

/** For an address that is already a member, this changes the role. */
export function createShare(boxId, { email, role }) {
  return async (dispatch, getState) => {
    // The server answers 403 for a box whose creation is still queued.
    if (isLocalOnlyBox(getState(), boxId)) await dispatch(runBoundedSync(SYNC_OPTIONS));
    if (isLocalOnlyBox(getState(), boxId)) throw new ApiError('network_error', `Box ${boxId} is not synced`);
    await dispatch(
      sendShareRequest({ method: 'POST', url: `/boxes/${boxId}/shares`, data: { email, role } }),
    );
  };
}

export function updateShareRole(boxId, shareId, role) {
  return sendShareRequest({ method: 'PATCH', url: `/boxes/${boxId}/shares/${shareId}`, data: { role } });
}

export function deleteShare(boxId, shareId) {
  return sendShareRequest({ method: 'DELETE', url: `/boxes/${boxId}/shares/${shareId}` });
}
