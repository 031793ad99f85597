// Sends one change and records the outcome: acknowledged, rejected, or still pending.
import { isBoxCreation } from '../../domain/applyChange.js';
import { isConnectionError } from '../../services/ApiError.js';
import { updateChanges } from '../queue.js';
import { assertApplied, sendRequest } from '../requests.js';
import { changeAcknowledged } from '../slices/queueSlice.js';

const MAX_ATTEMPT_COUNT = 5;
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

function isPermanentError(error) {
  const isClientError = error.status >= 400 && error.status < 500;
  return isClientError && !isConnectionError(error) && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}

/** Returns the queued version of `change` and, if it creates a box, that box's other changes. */
export function findAffectedChanges(changes, change) {
  return changes.filter((other) =>
    isBoxCreation(change) ? other.boxId === change.boxId : other.id === change.id,
  );
}

export async function rejectChange(session, change, errorCode) {
  const findChanges = (changes) => findAffectedChanges(changes, change);
  const rejectedChanges = await updateChanges(session, findChanges, { errorCode });
  for (const { id } of rejectedChanges) session.unreportedRejectionIds.add(id);
}

async function handleFailure(session, change, error) {
  if (change.op === 'delete' && error.code === 'deleted') {
    return session.dispatch(changeAcknowledged(change.id));
  }
  if (isPermanentError(error)) return rejectChange(session, change, error.code);

  if (error.status === 500 && !isConnectionError(error)) {
    const attempts = change.attempts + 1;
    if (attempts >= MAX_ATTEMPT_COUNT) return rejectChange(session, change, error.code);
    await updateChanges(session, (changes) => changes.filter(({ id }) => id === change.id), { attempts });
  }
  throw error;
}

/** Resolves when `change` is acknowledged or rejected. Throws when it must be sent again later. */
export async function sendChange(session, change, request) {
  const headers = { 'Idempotency-Key': change.idempotencyKey, 'Changed-At': String(change.createdAt) };
  try {
    assertApplied(await sendRequest(session, { ...request, headers }));
    session.dispatch(changeAcknowledged(change.id));
  } catch (error) {
    await handleFailure(session, change, error);
  }
}
