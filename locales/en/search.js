// Strings of the Search tab and of a location's box list.
export default {
  placeholder: 'Search all your boxes',
  prompt: {
    title: 'Which box is it in?',
    message: 'Search items, boxes, notes, locations, categories and tags, even with no connection.',
  },
  noResults: { title: 'Nothing found', message: 'Check the spelling or try fewer words.' },
  groups: { boxes: 'Boxes', items: 'Items', locations: 'Locations' },
  formatShowAll: (count, groupTitle) => `Show all ${count} ${groupTitle.toLowerCase()}`,
  location: {
    empty: { title: 'No boxes here', message: 'Choose this location when you add or edit a box.' },
    missing: { title: 'This location no longer exists', message: 'Its boxes are still in your list.' },
  },
};
