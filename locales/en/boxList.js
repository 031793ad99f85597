// Strings of the Boxes tab and its cards.
export default {
  addBox: 'Add box',
  printLabels: 'Print labels',
  filterPlaceholder: 'Name, location or number',
  sortTitle: 'Sort by',
  sortModes: { updated: 'Recently updated', newest: 'Newest', name: 'Name', favorites: 'Favorites first' },
  formatSortLabel: (modeLabel) => `Sort by: ${modeLabel}`,
  loading: 'Getting your boxes…',
  loadFailed: {
    title: "Couldn't get your boxes",
    message: 'Check your connection and try again. You can still add a box.',
  },
  empty: {
    title: 'No boxes yet – add your first box',
    message: "Name it, photograph what's inside and stick on its QR label.",
    action: 'Add your first box',
  },
  noMatches: {
    title: 'Nothing found',
    message: 'To find something inside a box, use the Search tab.',
  },
  refreshFailed: { title: "Couldn't refresh", message: 'Showing what is saved on this phone.' },
  shared: 'Shared',
  favorite: 'Favorite',
  formatHiddenTagCount: (count) => `+${count}`,
  actions: { edit: 'Edit', favorite: 'Favorite', unfavorite: 'Remove favorite', trash: 'Trash' },
  trashed: 'Moved to Trash',
};
