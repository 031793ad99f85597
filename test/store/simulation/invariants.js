// What must hold during and after a simulation.
import assert from 'node:assert/strict';

import { isRejected } from '../../../domain/applyChange.js';
import { TERM_COLLECTIONS } from '../../../domain/terms.js';
import {
  selectActiveBoxes,
  selectPendingChangeCount,
  selectRejectedChanges,
  selectTermsById,
  selectTrashedBoxes,
} from '../../../store/index.js';
import { selectChanges } from '../../../store/slices/queueSlice.js';

// Rejections that a concurrent change explains. 'forbidden' is legitimate only on another user's box.
const CONFLICT_ERROR_CODES = ['deleted', 'not_trashed', 'name_taken'];

const compareIds = (first, second) => first.id.localeCompare(second.id);

const listRecords = (boxes) => boxes.flatMap((box) => [box, ...box.items, ...box.photos]);

const indexRecords = (boxes) => new Map(listRecords(boxes).map((record) => [record.id, record]));

export function listBoxes(device) {
  return [...device.select(selectActiveBoxes), ...device.select(selectTrashedBoxes)];
}

// A rejected photo stays in its box, marked as failed, until the user discards it.
function convertToServerBox(box) {
  const photos = box.photos.filter((photo) => photo.uploadState !== 'failed');
  return { ...box, photos: photos.map(({ uploadState, ...photo }) => photo) };
}

export function assertOnlyPermittedBoxes(simulation, device, shares) {
  const { user } = simulation.getAccount(device);
  for (const box of listBoxes(device)) {
    const isCreator = simulation.history.creations.get(box.id).userId === user.id;
    assert.equal(box.role === 'owner', isCreator);
    assert.ok(isCreator || shares.has(`${box.id}:${user.id}`), `User ${user.id} has foreign box ${box.id}`);
    assert.ok(isCreator || (box.status === 'active' && box.shares.length === 0));
  }
}

/** A device that has just synced shows no deleted record, and no value that an applied update replaced. */
export function assertNothingReturned({ history }, device) {
  const records = indexRecords(listBoxes(device).map(convertToServerBox));
  for (const id of history.deletedIds) {
    assert.ok(!records.has(id), `Deleted record ${id} is on a synced device`);
  }

  for (const { recordId, field, value, previousValue } of history.updates) {
    if (!history.appliedValues.has(value)) continue;
    assert.notEqual(
      records.get(recordId)?.[field],
      previousValue,
      `${value} lost to the value that it replaced`,
    );
  }
}

/** Between two views of one user's boxes, no revision decreases and no record disappears without a cause. */
export function assertNoRegression({ history }, device, previousBoxes) {
  const records = indexRecords(listBoxes(device));
  const hidingChanges = device
    .select(selectChanges)
    .filter((change) => change.op === 'delete' || isRejected(change));
  const hiddenIds = new Set([...hidingChanges, ...history.discardedChanges].map((change) => change.entityId));
  const isAccountedFor = ({ id }) => records.has(id) || hiddenIds.has(id) || history.deletedIds.has(id);

  for (const previousBox of previousBoxes.filter(({ id }) => !history.deletedIds.has(id))) {
    const box = records.get(previousBox.id);
    if (box) {
      assert.ok(box.revision >= previousBox.revision, `Revision of box ${box.id} decreased`);
      assert.ok(listRecords([previousBox]).every(isAccountedFor), `A record of box ${box.id} disappeared`);
    } else {
      assert.ok(
        previousBox.role !== 'owner' || isAccountedFor(previousBox),
        `Box ${previousBox.id} disappeared`,
      );
    }
  }
}

export async function assertConverged(simulation, device) {
  const response = await simulation.getAccount(device).pullChanges();
  const expectedTerms = Object.entries(TERM_COLLECTIONS).flatMap(([kind, collection]) =>
    response[collection].map((term) => ({ ...term, kind })),
  );
  assert.equal(device.select(selectPendingChangeCount), 0);
  assert.deepEqual(
    listBoxes(device).map(convertToServerBox).sort(compareIds),
    response.boxes.sort(compareIds),
  );
  assert.deepEqual(
    Object.values(device.select(selectTermsById)).sort(compareIds),
    expectedTerms.sort(compareIds),
  );
}

export function assertRejectionsAreConflicts(simulation, device) {
  const { user } = simulation.getAccount(device);
  for (const { boxId, entity, op, errorCode } of device.select(selectRejectedChanges)) {
    const isForeignBox = boxId !== null && simulation.history.creations.get(boxId).userId !== user.id;
    assert.ok(isForeignBox || CONFLICT_ERROR_CODES.includes(errorCode), `${entity} ${op} got ${errorCode}`);
  }
}

/** Every saved write is on the server, unless it was deleted, overwritten, listed as rejected or discarded. */
export async function assertNothingLost({ accounts, history }, rejectedChanges) {
  const serverBoxes = (await Promise.all(accounts.map((account) => account.getBoxes()))).flat();
  const records = indexRecords(serverBoxes);
  const unsentChanges = [...rejectedChanges, ...history.discardedChanges];

  for (const [id, { boxId }] of history.creations) {
    const isDeleted = history.deletedIds.has(id) || history.deletedIds.has(boxId);
    if (isDeleted || history.appliedCreationIds.has(id)) {
      assert.equal(records.has(id), !isDeleted, `Record ${id} has isDeleted ${isDeleted}`);
    } else {
      assert.ok(
        unsentChanges.some(({ op, entityId }) => op === 'create' && entityId === id),
        `Record ${id} was never sent`,
      );
    }
  }

  for (const { field, value } of history.updates) {
    const isUnsent = unsentChanges.some(({ payload }) => payload[field] === value);
    assert.ok(history.appliedValues.has(value) || isUnsent, `${value} was never sent`);
  }
}
