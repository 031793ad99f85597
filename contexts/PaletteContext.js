// Holds the current palette, so that one subscription to the color scheme serves every component.
import { createContext } from 'react';

import { LIGHT_PALETTE } from '../constants/Palette';

export const PaletteContext = createContext(LIGHT_PALETTE);
