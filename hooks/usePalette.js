// Returns the palette of the system colour scheme.
import { useColorScheme } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE } from '../constants/Palette';

export function usePalette() {
  return useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
}
