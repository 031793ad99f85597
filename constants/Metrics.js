// Spacing, radii, control sizes and shadows, in dp.
export const GUTTER = 16;
export const CARD_GAP = 12;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const TAB_BAR_HEIGHT = 56;

export const RADIUS = {
  badge: 6,
  thumbnail: 8,
  control: 12,
  listCard: 14,
  section: 16,
  pill: 22,
  prompt: 24,
};

export const SHADOW = {
  listCard: '0 1px 3px rgba(0, 0, 0, 0.1)',
  section: '0 2px 8px rgba(0, 0, 0, 0.05)',
  search: '0 2px 4px rgba(0, 0, 0, 0.1)',
  toast: '0 4px 12px rgba(0, 0, 0, 0.2)',
};
