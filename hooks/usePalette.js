// Returns the palette of the system color scheme.
import { useContext } from 'react';

import { PaletteContext } from '../contexts/PaletteContext';

export function usePalette() {
  return useContext(PaletteContext);
}
