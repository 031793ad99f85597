// The scrolling body of a screen. `bottomInset` is the covered height below it: the home bar by default.
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, GUTTER } from '../constants/Metrics';

export default function ScreenScrollView({ bottomInset, contentContainerStyle, ...scrollViewProps }) {
  const insets = useSafeAreaInsets();
  const paddingBottom = GUTTER + (bottomInset ?? insets.bottom);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: GUTTER, gap: CARD_GAP },
});
