// The root of a screen: page color, top safe-area inset and keyboard avoidance.
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '../hooks/usePalette';

export default function ScreenContainer({ style, children }) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  // Android also needs `padding`: an edge-to-edge window is not resized for the keyboard.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: palette.page, paddingTop: insets.top }, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
