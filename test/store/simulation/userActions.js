// What a simulated user does on a device. `choice` is an arbitrary natural number that selects the target.
import {
  createTerm,
  deleteBox,
  deleteTerm,
  discardRejectedChange,
  restoreBox,
  retryRejectedChange,
  saveBox,
  selectRejectedChanges,
  selectTerms,
  setFavorite,
  trashBox,
  updateTerm,
} from '../../../store/index.js';
import { addBox, createItem, importPhoto, removeShares } from '../support/fixtures.js';
import { listBoxes } from './invariants.js';

const TERM_NAMES = ['Attic', 'attic', 'Garage'];

export const pickElement = (elements, choice) => elements[choice % elements.length];

// Boxes are ordered by creation rather than by their random ids, so that a seed repeats its choices.
function pickBox({ history }, boxes, choice) {
  const orderedBoxes = [...history.creations.keys()].flatMap((id) => boxes.filter((box) => box.id === id));
  return pickElement(orderedBoxes, choice);
}

// Returns an action that runs `action` on one of the device's boxes that match `isEligible`, if there is one.
function createBoxAction(isEligible, action) {
  return async (simulation, device, choice) => {
    const boxes = listBoxes(device).filter(isEligible);
    const box = pickBox(simulation, boxes, choice);
    if (box) await action(simulation, device, box, Math.floor(choice / boxes.length));
  };
}

const isOwned = (box) => box.role === 'owner';
const isEditable = (box) => box.role !== 'viewer';
const hasEditableItems = (box) => isEditable(box) && box.items.length > 0;
const hasEditablePhotos = (box) => isEditable(box) && box.photos.length > 0;

function recordCreation(simulation, device, id, boxId) {
  simulation.history.creations.set(id, { boxId, userId: simulation.getAccount(device).user.id });
}

function createShareAction(action) {
  return async (simulation, device, choice) => {
    const owner = simulation.getAccount(device);
    const box = pickBox(simulation, (await owner.getBoxes()).filter(isOwned), choice);
    const members = simulation.accounts.filter((account) => account !== owner);
    if (box) await action(simulation.history, { owner, box, members, choice });
  };
}

export const USER_ACTIONS = {
  async createBox(simulation, device) {
    const item = createItem(simulation.createUniqueValue());
    const boxId = await addBox(device, simulation.createUniqueValue(), { addedItems: [item] });
    for (const id of [boxId, item.id]) recordCreation(simulation, device, id, boxId);
  },

  updateBox: createBoxAction(isEditable, async (simulation, device, box, choice) => {
    const field = pickElement(['name', 'notes'], choice);
    const value = simulation.createUniqueValue();
    await device.dispatch(saveBox({ boxId: box.id, fields: { [field]: value } }));
    simulation.history.updates.push({ recordId: box.id, field, value, previousValue: box[field] });
  }),

  addItem: createBoxAction(isEditable, async (simulation, device, box) => {
    const item = createItem(simulation.createUniqueValue());
    await device.dispatch(saveBox({ boxId: box.id, addedItems: [item] }));
    recordCreation(simulation, device, item.id, box.id);
  }),

  updateItem: createBoxAction(hasEditableItems, async (simulation, device, box, choice) => {
    const item = pickElement(box.items, choice);
    const value = simulation.createUniqueValue();
    await device.dispatch(saveBox({ boxId: box.id, updatedItems: [{ id: item.id, name: value }] }));
    simulation.history.updates.push({ recordId: item.id, field: 'name', value, previousValue: item.name });
  }),

  removeItem: createBoxAction(hasEditableItems, (simulation, device, box, choice) =>
    device.dispatch(saveBox({ boxId: box.id, removedItemIds: [pickElement(box.items, choice).id] })),
  ),

  addPhoto: createBoxAction(isEditable, async (simulation, device, box) => {
    const photo = await importPhoto(device);
    await device.dispatch(saveBox({ boxId: box.id, addedPhotos: [photo] }));
    recordCreation(simulation, device, photo.id, box.id);
  }),

  removePhoto: createBoxAction(hasEditablePhotos, (simulation, device, box, choice) =>
    device.dispatch(saveBox({ boxId: box.id, removedPhotoIds: [pickElement(box.photos, choice).id] })),
  ),

  toggleFavorite: createBoxAction(Boolean, (simulation, device, box) =>
    device.dispatch(setFavorite(box.id, !box.isFavorite)),
  ),

  toggleTrash: createBoxAction(isOwned, (simulation, device, box) =>
    device.dispatch(box.status === 'active' ? trashBox(box.id) : restoreBox(box.id)),
  ),

  deleteBox: createBoxAction(
    (box) => box.status === 'trashed',
    (simulation, device, box) => device.dispatch(deleteBox(box.id)),
  ),

  assignLocation: createBoxAction(isOwned, async (simulation, device, box, choice) => {
    const locationId = await device.dispatch(
      createTerm('location', { name: pickElement(TERM_NAMES, choice) }),
    );
    await device.dispatch(saveBox({ boxId: box.id, fields: { locationId } }));
  }),

  async renameLocation(simulation, device, choice) {
    const term = pickElement(device.select(selectTerms, 'location'), choice);
    if (term) {
      await device.dispatch(updateTerm('location', term.id, { name: simulation.createUniqueValue() }));
    }
  },

  async deleteLocation(simulation, device, choice) {
    const term = pickElement(device.select(selectTerms, 'location'), choice);
    if (term) await device.dispatch(deleteTerm('location', term.id));
  },

  async retryChange(simulation, device, choice) {
    const change = pickElement(device.select(selectRejectedChanges), choice);
    if (change) await device.dispatch(retryRejectedChange(change.id));
  },

  async discardChange({ history }, device, choice) {
    const change = pickElement(device.select(selectRejectedChanges), choice);
    if (!change) return;
    await device.dispatch(discardRejectedChange(change.id));
    history.discardedChanges.push(change);
  },

  shareBox: createShareAction(async (history, { owner, box, members, choice }) => {
    const member = pickElement([members[0], ...members], choice);
    await owner.shareBox(box.id, member.email, choice % 5 === 4 ? 'viewer' : 'editor');
    history.currentShares.add(`${box.id}:${member.user.id}`);
    history.pastAndCurrentShares.add(`${box.id}:${member.user.id}`);
  }),

  unshareBox: createShareAction(async (history, { owner, box, members }) => {
    await removeShares(owner, box.id);
    for (const member of members) history.currentShares.delete(`${box.id}:${member.user.id}`);
  }),
};
