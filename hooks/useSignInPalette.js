// Returns the sign-in colors of the system color scheme.
import { useColorScheme } from 'react-native';

import { DARK_SIGN_IN_PALETTE, LIGHT_SIGN_IN_PALETTE } from '../constants/SignInPalette';

export function useSignInPalette() {
  return useColorScheme() === 'dark' ? DARK_SIGN_IN_PALETTE : LIGHT_SIGN_IN_PALETTE;
}
