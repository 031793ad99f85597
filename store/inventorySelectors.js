// What screens show: the queue replayed over the server copy.
import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';

import { applyBoxChange, applyTermChange, isBoxCreation } from '../domain/applyChange.js';
import { selectChanges } from './slices/queueSlice.js';
import {
  selectServerBoxesById,
  selectServerTermsById,
  selectStoredRenumberedBoxes,
} from './slices/serverCopySlice.js';
import { selectUser } from './slices/sessionSlice.js';

const nameCollator = new Intl.Collator(undefined, { numeric: true });

// Memoized per step, so a replay computes only new changes and every other record keeps its identity.
const applyBoxChangeMemoized = weakMapMemoize(applyBoxChange);
const applyTermChangeMemoized = weakMapMemoize((termsById, change, author) => {
  const { [change.entityId]: previousTerm, ...otherTerms } = termsById;
  const term = applyTermChange(previousTerm, change, author);
  return term ? { ...otherTerms, [term.id]: term } : otherTerms;
});

/** The fields of the user that a replay depends on. */
export const selectAuthor = createSelector(
  [
    (state) => selectUser(state)?.id,
    (state) => selectUser(state)?.email,
    (state) => selectUser(state)?.isPro,
  ],
  (id, email, isPro) => ({ id, email, isPro }),
  { memoize: lruMemoize },
);

export function replayBoxChanges(serverBoxesById, changes, author) {
  if (changes.length === 0) return serverBoxesById;
  const boxesById = { ...serverBoxesById };
  for (const change of changes.filter(({ boxId }) => boxId !== null)) {
    const box = applyBoxChangeMemoized(boxesById[change.boxId], change, author);
    if (box) boxesById[change.boxId] = box;
    else delete boxesById[change.boxId];
  }
  return boxesById;
}

export function replayTermChanges(serverTermsById, changes, author) {
  return changes
    .filter(({ boxId }) => boxId === null)
    .reduce((termsById, change) => applyTermChangeMemoized(termsById, change, author), serverTermsById);
}

const selectBoxesById = createSelector(
  [selectServerBoxesById, selectChanges, selectAuthor],
  replayBoxChanges,
);

/** `selectBoxById(state, boxId)` replays only that box, so its cost does not grow with the inventory. */
export const selectBoxById = createSelector(
  [selectServerBoxesById, selectChanges, selectAuthor, (state, boxId) => boxId],
  (serverBoxesById, changes, author, boxId) =>
    changes
      .filter((change) => change.boxId === boxId)
      .reduce((box, change) => applyBoxChangeMemoized(box, change, author), serverBoxesById[boxId]),
);

export const selectActiveBoxes = createSelector([selectBoxesById], (boxesById) =>
  Object.values(boxesById).filter((box) => box.status === 'active'),
);

export const selectTrashedBoxes = createSelector([selectBoxesById], (boxesById) =>
  Object.values(boxesById).filter((box) => box.status === 'trashed'),
);

export const selectTermsById = createSelector(
  [selectServerTermsById, selectChanges, selectAuthor],
  replayTermChanges,
);

export const selectTermById = (state, termId) => selectTermsById(state)[termId];

/** `selectTerms(state, kind, ownerId)`, sorted by name. `ownerId` defaults to the signed-in user. */
export const selectTerms = createSelector(
  [selectTermsById, (state, kind) => kind, (state, kind, ownerId) => ownerId ?? selectUser(state)?.id],
  (termsById, kind, ownerId) =>
    Object.values(termsById)
      .filter((term) => term.kind === kind && term.ownerId === ownerId)
      .sort((first, second) => nameCollator.compare(first.name, second.name)),
);

/** The owner's Pro status counts on a shared box. An unknown `boxId` is a new box of the user's own. */
export function selectHasProForBox(state, boxId) {
  const box = selectBoxById(state, boxId);
  return box && box.role !== 'owner' ? box.isOwnerPro : (selectUser(state)?.isPro ?? false);
}

/** Returns a new array on each call. */
export function selectRenumberedBoxes(state) {
  return selectStoredRenumberedBoxes(state).filter(
    ({ boxId }) => selectBoxById(state, boxId)?.status === 'active',
  );
}

/** The highest number that the user has given a box, counting deleted boxes and rejected creations. */
export const selectHighestBoxNumber = createSelector(
  [selectUser, selectServerBoxesById, selectChanges],
  (user, serverBoxesById, changes) => {
    const ownBoxes = Object.values(serverBoxesById).filter((box) => box.role === 'owner');
    const newBoxes = changes.filter(isBoxCreation).map((change) => change.payload);
    return [...ownBoxes, ...newBoxes].reduce(
      (highest, box) => Math.max(highest, box.number),
      user.highestBoxNumber,
    );
  },
);
