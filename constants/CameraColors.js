// The Scan tab's colors, which are the same in light and dark mode.
export const CAMERA_COLORS = {
  background: '#000000',
  foreground: '#FFFFFF',
  controlFill: '#00000099',
  controlBorder: '#FFFFFF4D',
  highlight: '#FFD60A',
  onHighlight: '#000000',
  lock: '#30D158',
  lockFill: '#30D15833',
  scrim: '#000000A6',
  clearScrim: '#00000000',
};
