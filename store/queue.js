// Writes to the PendingChange queue. Each one reaches device storage before it reaches the state.
import { isRejected } from '../domain/applyChange.js';
import {
  changesAppended,
  changesRemoved,
  changesUpdated,
  selectChanges,
  selectLastChangeId,
} from './slices/queueSlice.js';
import { selectCheckpoint, selectServerBoxesById } from './slices/serverCopySlice.js';

// Later than every write that this device has seen or queued, regardless of clock skew. The revision of a box
// exceeds the cursor only after an interrupted pull.
function getNextTimestamp(state, clock, boxId) {
  const { cursor = 0, serverOffsetMs = 0 } = selectCheckpoint(state) ?? {};
  const boxRevision = selectServerBoxesById(state)[boxId]?.revision ?? 0;
  const lastTimestamp = selectChanges(state).findLast((change) => !isRejected(change))?.createdAt ?? 0;
  return Math.max(clock.now() + serverOffsetMs, cursor + 1, boxRevision + 1, lastTimestamp + 1);
}

/** Describes a change to `box` or its contents. `boxName` is displayed if the box becomes inaccessible. */
export function describeBoxChange(box, entity, op, entityId, payload = {}) {
  return { entity, entityId, boxId: box.id, boxName: box.name, op, payload };
}

export function describeTermChange(kind, op, termId, payload = {}) {
  return { entity: kind, entityId: termId, boxId: null, boxName: null, op, payload };
}

/** Appends one change for each of `descriptions`, all or none. The caller holds the storage mutex. */
export async function appendChanges(session, descriptions) {
  if (descriptions.length === 0) return;
  const { clock, createId } = session.services;
  const state = session.getState();
  const firstId = selectLastChangeId(state) + 1;
  const firstTimestamp = getNextTimestamp(state, clock, descriptions[0].boxId);

  const changes = descriptions.map((description, index) => ({
    ...description,
    id: firstId + index,
    idempotencyKey: createId(),
    createdAt: firstTimestamp + index,
    attempts: 0,
    errorCode: null,
  }));
  await session.storage.appendChanges(changes);
  session.dispatch(changesAppended(changes));
  session.scheduler.requestCycleAfterWrite();
}

/** Appends the descriptions that `describeChanges(state)` returns. No other write runs between the two steps. */
export function enqueueChanges(session, describeChanges) {
  return session.runExclusive(() => appendChanges(session, describeChanges(session.getState())));
}

/** Sets `fields` on the queued changes that `findChanges(changes)` returns, and resolves to the results. */
export function updateChanges(session, findChanges, fields) {
  return session.runExclusive(async () => {
    const changes = findChanges(selectChanges(session.getState())).map((change) => ({
      ...change,
      ...fields,
    }));
    await session.storage.updateChanges(changes);
    session.dispatch(changesUpdated(changes));
    return changes;
  });
}

/** Removes the queued changes that `findChanges(changes)` returns, and resolves to them. */
export function removeChanges(session, findChanges) {
  return session.runExclusive(async () => {
    const changes = findChanges(selectChanges(session.getState()));
    const changeIds = changes.map((change) => change.id);
    await session.storage.removeChanges(changeIds);
    session.dispatch(changesRemoved(changeIds));
    return changes;
  });
}
