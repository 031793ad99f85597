// The boxes and terms of the last stored pull. Local writes never modify them.
import { createSlice, freeze, original } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted } from './sessionSlice.js';

// `checkpoint` is { cursor, serverOffsetMs }, or null before the first pull.
const initialState = { boxesById: {}, termsById: {}, renumberedBoxes: [], checkpoint: null };

// Immer does not traverse an object that is already frozen, so a shallow freeze keeps reducers off the records.
function applyDiff(recordsById, { changed, removedIds }) {
  if (changed.length === 0 && removedIds.length === 0) return recordsById;
  const result = { ...recordsById };
  for (const record of changed) result[record.id] = record;
  for (const id of removedIds) delete result[id];
  return freeze(result);
}

export const serverCopySlice = createSlice({
  name: 'serverCopy',
  initialState,
  reducers: {
    pullStored(state, { payload }) {
      const { boxesById, termsById } = original(state);
      state.boxesById = applyDiff(boxesById, payload.boxDiff);
      state.termsById = applyDiff(termsById, payload.termDiff);
      state.renumberedBoxes.push(...payload.renumberedBoxes);
      state.checkpoint = payload.checkpoint;
    },
    renumberedBoxDismissed(state, { payload: boxId }) {
      state.renumberedBoxes = state.renumberedBoxes.filter((entry) => entry.boxId !== boxId);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, { payload }) => ({
        boxesById: freeze(payload.boxesById),
        termsById: freeze(payload.termsById),
        renumberedBoxes: payload.renumberedBoxes,
        checkpoint: payload.checkpoint,
      }))
      .addCase(sessionEnded, () => initialState),
  selectors: {
    selectServerBoxesById: (state) => state.boxesById,
    selectServerTermsById: (state) => state.termsById,
    selectStoredRenumberedBoxes: (state) => state.renumberedBoxes,
    selectCheckpoint: (state) => state.checkpoint,
    selectCursor: (state) => state.checkpoint?.cursor ?? 0,
    selectHasSynced: (state) => state.checkpoint !== null,
  },
});

export const { pullStored, renumberedBoxDismissed } = serverCopySlice.actions;
export const {
  selectServerBoxesById,
  selectServerTermsById,
  selectStoredRenumberedBoxes,
  selectCheckpoint,
  selectCursor,
  selectHasSynced,
} = serverCopySlice.selectors;
