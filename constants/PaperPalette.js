// The colors of the label preview, which shows white paper in both color schemes.
export const PAPER_PALETTE = {
  backing: '#ECECF0',
  label: '#FFFFFF',
  outline: '#C7C7CC',
  pressedTint: '#007AFF33',
  ink: '#000000',
};
