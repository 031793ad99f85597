// Strings of the box form, its item and photo controls, and the notice about unfinished work.
import common from './common.js';
import errors from './errors.js';
import { formatCount } from './formatCount.js';

export default {
  newTitle: 'New box',
  editTitle: 'Edit box',
  name: 'Name',
  namePlaceholder: 'What is this box for?',
  notes: 'Notes',
  notesPlaceholder: 'Anything worth remembering',
  items: {
    title: 'Items',
    add: 'Add item',
    name: 'Item name',
    unnamed: 'item',
    notePlaceholder: 'Add a note',
    formatNoteLabel: (name) => `Note for ${name}`,
    formatRemoveLabel: (name) => `Remove ${name}`,
    formatQuantityLabel: (name) => `Quantity of ${name}`,
    formatDecreaseLabel: (name) => `One fewer ${name}`,
    formatIncreaseLabel: (name) => `One more ${name}`,
    formatUseNameLabel: (name) => `Use the name ${name}`,
  },
  photos: {
    title: 'Photos',
    take: 'Take a photo',
    choose: 'Choose photos from library',
    formatRemoveLabel: (number) => `Remove photo ${number}`,
    formatFailedCount: (count) => `Couldn't add ${formatCount(count, 'photo')}`,
  },
  cameraDenied: {
    title: common.cameraDenied,
    message: 'Allow the camera in Settings, or use a photo that you already have.',
    choose: 'Choose from library',
  },
  unsavedChanges: {
    title: 'Discard changes?',
    message: "What you've entered here hasn't been saved.",
    keepEditing: 'Keep editing',
  },
  notEditable: {
    missing: errors.noAccess,
    trashed: { title: 'This box is in your trash', message: 'Restore it from Trash to change it.' },
    readOnly: { title: 'You can only view this box', message: 'Ask its owner to make you an editor.' },
  },
  draft: {
    newBoxTitle: 'Unsaved new box',
    formTitle: 'Unsaved changes',
    reviewTitle: 'Unfinished scan',
    resume: 'Continue',
    discardTitle: 'Discard this draft?',
    discardMessage: "It hasn't been saved, and it can't be brought back.",
  },
};
