// Returns the palette of the system colour scheme.
import { useContext } from 'react';

import { PaletteContext } from '../contexts/PaletteContext';

export function usePalette() {
  return useContext(PaletteContext);
}
