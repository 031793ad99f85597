// Sets the navigators' background to the page color. It is visible behind the screens during a transition.
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { useColorScheme } from 'react-native';

import { DARK_PALETTE, LIGHT_PALETTE } from '../constants/Palette';

const LIGHT_THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: LIGHT_PALETTE.page } };
const DARK_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: DARK_PALETTE.page } };

export default function NavigationTheme({ children }) {
  return (
    <ThemeProvider value={useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeProvider>
  );
}
