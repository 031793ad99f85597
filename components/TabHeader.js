// The large title of a tab screen, with `children` as trailing controls.
import { StyleSheet, View } from 'react-native';

import { GUTTER } from '../constants/Metrics';
import AppText from './AppText';

export default function TabHeader({ title, children }) {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="tabTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    paddingBottom: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  title: { flex: 1 },
});
