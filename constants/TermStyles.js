// The icon of each term kind, and the colors offered for tags.
export const TERM_ICONS = {
  category: 'albums-outline',
  location: 'location-outline',
  tag: 'pricetag-outline',
};

export const TAG_COLORS = {
  pink: '#E91E63',
  blue: '#2196F3',
  green: '#4CAF50',
  purple: '#9C27B0',
  orange: '#FF5722',
  cyan: '#00BCD4',
  yellow: '#FFC107',
  brown: '#795548',
  slate: '#607D8B',
  indigo: '#3F51B5',
};
