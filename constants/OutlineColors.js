// The fixed colors drawn over a photo in the suggestion review. Black numerals have 4.5:1 contrast on each.
export const OUTLINE_COLORS = [
  '#FF6B6B',
  '#4ECDC4',
  '#FFD84D',
  '#AA96DA',
  '#7BDC7B',
  '#FF9F5A',
  '#6FC3FF',
  '#FC9FC6',
];

export const OUTLINE_NUMERAL_COLOR = '#000000';
export const OUTLINE_SHADOW = '0 0 0 1px rgba(0, 0, 0, 0.35)';
export const PHOTO_SCRIM_COLOR = '#00000099';
export const CROP_SCRIM_COLOR = '#00000073';
