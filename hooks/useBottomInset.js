// Returns the bottom safe-area inset, or 0 while the keyboard covers that area.
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from './useIsKeyboardVisible';

export function useBottomInset() {
  const insets = useSafeAreaInsets();
  return useIsKeyboardVisible() ? 0 : insets.bottom;
}
