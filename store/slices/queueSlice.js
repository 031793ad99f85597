// The PendingChange queue, oldest first. An acknowledged change stays until a pull that includes it is stored.
import { createSelector, createSlice, freeze, original } from '@reduxjs/toolkit';

import { isRejected } from '../../domain/applyChange.js';
import { pullStored } from './serverCopySlice.js';
import { sessionEnded, sessionStarted } from './sessionSlice.js';

// `acknowledgedIds` is not persisted: after a restart those changes are sent again under the same idempotency key.
const initialState = { changes: [], lastChangeId: 0, acknowledgedIds: [] };

function removeChanges(state, changeIds) {
  if (changeIds.length === 0) return;
  const removedIds = new Set(changeIds);
  const { changes, acknowledgedIds } = original(state);
  state.changes = freeze(changes.filter((change) => !removedIds.has(change.id)));
  state.acknowledgedIds = acknowledgedIds.filter((id) => !removedIds.has(id));
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    changesAppended(state, { payload: changes }) {
      state.changes = freeze([...original(state).changes, ...changes]);
      state.lastChangeId += changes.length;
    },
    changesUpdated(state, { payload: changes }) {
      const updatesById = new Map(changes.map((change) => [change.id, change]));
      state.changes = freeze(original(state).changes.map((change) => updatesById.get(change.id) ?? change));
    },
    changesRemoved: (state, { payload: changeIds }) => removeChanges(state, changeIds),
    changeAcknowledged(state, { payload: changeId }) {
      // A pull may have settled the change while its request was running.
      const isQueued = original(state).changes.some((change) => change.id === changeId);
      if (isQueued) state.acknowledgedIds.push(changeId);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(pullStored, (state, { payload }) => removeChanges(state, payload.settledChangeIds))
      .addCase(sessionStarted, (state, { payload }) => ({
        ...initialState,
        changes: freeze(payload.changes),
        lastChangeId: payload.lastChangeId,
      }))
      .addCase(sessionEnded, () => initialState),
  selectors: {
    selectChanges: (state) => state.changes,
    selectLastChangeId: (state) => state.lastChangeId,
    selectAcknowledgedIds: (state) => state.acknowledgedIds,
  },
});

export const { changesAppended, changesUpdated, changesRemoved, changeAcknowledged } = queueSlice.actions;
export const { selectChanges, selectLastChangeId, selectAcknowledgedIds } = queueSlice.selectors;

/** The changes that are neither acknowledged nor rejected. */
export const selectPendingChanges = createSelector([selectChanges, selectAcknowledgedIds], (changes, ids) => {
  const acknowledgedIds = new Set(ids);
  return changes.filter((change) => !isRejected(change) && !acknowledgedIds.has(change.id));
});

export const selectPendingChangeCount = (state) => selectPendingChanges(state).length;

export const selectRejectedChanges = createSelector([selectChanges], (changes) => changes.filter(isRejected));
