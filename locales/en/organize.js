// Strings of the Organize screen and of the category, location and tag pickers.
import common from './common.js';

export default {
  title: 'Organize',
  kinds: {
    category: {
      fieldLabel: 'Category',
      sectionTitle: 'Categories',
      create: 'New category',
      edit: 'Edit category',
      placeholder: 'Kitchen',
      empty: 'Group boxes by what they hold, such as Kitchen or Books.',
    },
    location: {
      fieldLabel: 'Location',
      sectionTitle: 'Locations',
      create: 'New location',
      edit: 'Edit location',
      placeholder: 'Attic',
      empty: 'Say where boxes are kept, such as Attic or Garage shelf 2.',
    },
    tag: {
      fieldLabel: 'Tags',
      sectionTitle: 'Tags',
      create: 'New tag',
      edit: 'Edit tag',
      placeholder: 'Fragile',
      empty: 'Mark boxes with a colored tag, such as Fragile or Open first.',
    },
  },
  createShort: 'New',
  noOwnerTerms: "The box's owner hasn't added any.",
  nameLabel: 'Name',
  colorLabel: 'Color',
  colors: {
    pink: 'Pink',
    blue: 'Blue',
    green: 'Green',
    purple: 'Purple',
    orange: 'Orange',
    cyan: 'Cyan',
    yellow: 'Yellow',
    brown: 'Brown',
    slate: 'Slate',
    indigo: 'Indigo',
  },
  formatMoreCount: (count) => `${count} more`,
  formatEditLabel: (name) => `Edit ${name}`,
  formatDeleteLabel: (name) => `Delete ${name}`,
  formatDeleteTitle: (name) => `Delete “${name}”?`,
  formatDeleteMessage: (boxCount) =>
    boxCount === 0
      ? 'No box in your list uses it.'
      : `It will be cleared from ${common.formatBoxCount(boxCount)}. No box or item is deleted.`,
};
