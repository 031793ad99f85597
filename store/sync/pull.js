// Fetches the server's changes and stores them as the new server copy.
import { isUpload } from '../../domain/applyChange.js';
import { ApiError } from '../../services/ApiError.js';
import { releaseFiles } from '../fileCleanup.js';
import { listBoxFiles } from '../files.js';
import { replayBoxChanges, replayTermChanges, selectAuthor } from '../inventorySelectors.js';
import { sendRequest } from '../requests.js';
import { selectAcknowledgedIds, selectChanges } from '../slices/queueSlice.js';
import {
  pullStored,
  selectCheckpoint,
  selectCursor,
  selectHasSynced,
  selectServerBoxesById,
  selectServerTermsById,
} from '../slices/serverCopySlice.js';
import { selectUser, userUpdated } from '../slices/sessionSlice.js';
import {
  diffBoxes,
  diffTerms,
  findRenumberedBoxes,
  getNextCheckpoint,
  isCompleteResponse,
  isEqualJson,
} from './diffPull.js';
import { notifyOfPulledBoxes } from './notifications.js';
import { recoverLostBoxes } from './recovery.js';
import { findCanceledUploads } from './uploads.js';

const INCREMENTAL_PULL_TIMEOUT_MS = 30_000;
const FULL_PULL_TIMEOUT_MS = 90_000;

// A change is settled when `response` includes it: it was acknowledged before the request, or it uploads a file
// that the response lists. `boxesById` and `termsById` are the server copy with the settled changes applied.
function getConfirmedState(state, { requestState, response }) {
  const acknowledgedIds = new Set(selectAcknowledgedIds(requestState));
  const serverFileIds = new Set(response.boxes.flatMap(listBoxFiles).map((file) => file.id));
  const isSettled = (change) =>
    acknowledgedIds.has(change.id) || (isUpload(change) && serverFileIds.has(change.entityId));
  const settledChanges = selectChanges(state).filter(isSettled);
  return {
    settledChanges,
    unsettledChanges: selectChanges(state).filter((change) => !isSettled(change)),
    boxesById: replayBoxChanges(selectServerBoxesById(state), settledChanges, selectAuthor(state)),
    termsById: replayTermChanges(selectServerTermsById(state), settledChanges, selectAuthor(state)),
  };
}

async function storeUser(session, { requestState, response }) {
  const user = selectUser(session.getState());
  // A user that was stored during the request, after a purchase for example, may be newer than the response.
  if (user !== selectUser(requestState) || isEqualJson(user, response.user)) return;
  await session.writeUser(response.user);
  session.dispatch(userUpdated(response.user));
}

async function storeInventory(session, { response, receivedAt }, confirmedState) {
  const state = session.getState();
  const boxesById = selectServerBoxesById(state);
  const { settledChanges, unsettledChanges } = confirmedState;
  const canceledUploads = findCanceledUploads(unsettledChanges, settledChanges);
  const requeuedChanges = await recoverLostBoxes(session, { ...confirmedState, response });

  const update = {
    boxDiff: diffBoxes(boxesById, response),
    termDiff: diffTerms(selectServerTermsById(state), response),
    renumberedBoxes: findRenumberedBoxes(boxesById, selectChanges(state), response),
    settledChangeIds: [...canceledUploads, ...settledChanges, ...requeuedChanges].map((change) => change.id),
    checkpoint: getNextCheckpoint(selectCheckpoint(state), response, receivedAt),
  };
  await session.storage.writePull(update);
  // The cursor is written last, so an interrupted pull is repeated.
  if (update.checkpoint !== selectCheckpoint(state)) await session.storage.writeCheckpoint(update.checkpoint);
  session.dispatch(pullStored(update));

  const { changed, removedIds } = update.boxDiff;
  const replacedBoxes = [...changed.map((box) => box.id), ...removedIds].flatMap((id) => boxesById[id] ?? []);
  await releaseFiles(session, [
    ...replacedBoxes.flatMap(listBoxFiles).map((file) => file.id),
    ...canceledUploads.map((change) => change.entityId),
  ]);
  if (selectHasSynced(state)) notifyOfPulledBoxes(session, boxesById, changed);
}

// Resolves to false when the response cannot be applied without a full pull.
async function storeResponse(session, pull) {
  const { response, since, previousPullCursor } = pull;
  // Not the checkpoint's cursor: a newer pull that failed partway has already written boxes.
  const isSuperseded =
    session.lastPullCursor !== previousPullCursor && session.lastPullCursor > response.cursor;
  if (isSuperseded) return true;

  const confirmedState = getConfirmedState(session.getState(), pull);
  if (since > 0 && !isCompleteResponse(confirmedState.boxesById, response)) return false;
  session.lastPullCursor = response.cursor;
  await storeUser(session, pull);
  await storeInventory(session, pull, confirmedState);
  return true;
}

async function pullSince(session, since, { timeout, signal }) {
  const pull = { since, requestState: session.getState(), previousPullCursor: session.lastPullCursor };
  const response = await sendRequest(session, {
    method: 'GET',
    url: `/sync?since=${since}`,
    timeout: timeout ?? (since === 0 ? FULL_PULL_TIMEOUT_MS : INCREMENTAL_PULL_TIMEOUT_MS),
    signal,
  });
  if (response.user?.id !== session.userId) {
    throw new ApiError('network_error', `Response from /sync is not for user ${session.userId}`);
  }
  const receivedAt = session.services.clock.now();
  return session.runExclusive(() => storeResponse(session, { ...pull, response, receivedAt }));
}

/** `options` is `{ timeout, signal }`. Pulls may overlap: a response older than the stored copy is dropped. */
export async function pullServerChanges(session, options = {}) {
  const isStored = await pullSince(session, selectCursor(session.getState()), options);
  if (!isStored) await pullSince(session, 0, options);
}
