// Returns the height that the floating tab bar covers at the bottom of a tab screen.
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAB_BAR_HEIGHT } from '../constants/Metrics';

export function useTabBarInset() {
  return TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
}
