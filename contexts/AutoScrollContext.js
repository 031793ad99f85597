// Connects each ScrollTarget to the enclosing AutoScrollView.
import { createContext } from 'react';

export const AutoScrollContext = createContext(null);
