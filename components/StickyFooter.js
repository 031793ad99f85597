// A bar below a screen's scrolling body that holds its main button.
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../constants/Metrics';
import { useBottomInset } from '../hooks/useBottomInset';
import { usePalette } from '../hooks/usePalette';

const VERTICAL_PADDING = 12;

export default function StickyFooter({ children }) {
  const palette = usePalette();
  const paddingBottom = Math.max(useBottomInset(), VERTICAL_PADDING);

  return (
    <View
      style={[
        styles.footer,
        { backgroundColor: palette.card, borderTopColor: palette.border, paddingBottom },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: GUTTER, paddingTop: VERTICAL_PADDING, borderTopWidth: 1, gap: 8 },
});
