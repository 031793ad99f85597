// Strings of the Trash screen.
export default {
  title: 'Trash',
  hint: 'Boxes stay here until you restore them or delete them forever.',
  empty: {
    title: 'Trash is empty',
    message: 'Swipe left on a box to move it here. You can restore it at any time.',
  },
  filterPlaceholder: 'Search the trash',
  noMatches: { title: 'Nothing found', message: 'Try the name, location or number of the box.' },
  deleteForever: 'Delete forever',
  deleteMessage:
    "Its items, photos and files are deleted too, and its label stops working. This can't be undone.",
  restored: 'Box restored',
  formatDeletionDate: (dateText) => `Deleted ${dateText}`,
  formatRestoreLabel: (name) => `Restore ${name}`,
  formatDeleteLabel: (name) => `Delete forever: ${name}`,
  formatDeleteTitle: (name) => `Delete “${name}” forever?`,
};
