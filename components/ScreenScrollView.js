// The scrolling body of a screen. `bottomInset` is the covered height below it: the home bar by default.
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, GUTTER } from '../constants/Metrics';
import AutoScrollView from './AutoScrollView';

export default function ScreenScrollView({ bottomInset, contentStyle, ...scrollViewProps }) {
  const insets = useSafeAreaInsets();
  const paddingBottom = GUTTER + (bottomInset ?? insets.bottom);

  return (
    <AutoScrollView
      contentContainerStyle={styles.container}
      contentStyle={[styles.content, { paddingBottom }, contentStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: CARD_GAP },
});
