// The active boxes for a screen that stays mounted behind others.
import { useIsFocused } from 'expo-router';
import { useSelector } from 'react-redux';

import { selectActiveBoxes } from '../store';
import { useDebouncedValue } from './useDebouncedValue';

const UNFOCUSED_DELAY_MS = 400;

/** An unfocused screen receives a change late, so that it does not delay the screen that made the change. */
export function useActiveBoxes() {
  const isFocused = useIsFocused();
  const boxes = useSelector(selectActiveBoxes);
  const debouncedBoxes = useDebouncedValue(boxes, isFocused ? 0 : UNFOCUSED_DELAY_MS);
  return isFocused ? boxes : debouncedBoxes;
}
