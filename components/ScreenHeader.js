// The header of a stack screen: back button, centered title, and `children` as trailing controls.
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../constants/Metrics';
import { usePalette } from '../hooks/usePalette';
import { strings } from '../locales';
import { navigateBack } from '../services/navigation';
import AppText from './AppText';
import IconButton from './IconButton';

export default function ScreenHeader({ title, onBack = navigateBack, children }) {
  const palette = usePalette();
  return (
    <View style={[styles.header, { borderBottomColor: palette.border }]}>
      <View style={styles.side}>
        <IconButton icon="arrow-back" label={strings.common.back} onPress={onBack} />
      </View>
      <AppText
        role="heading"
        variant="header"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.trailing]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { padding: 6, borderBottomWidth: 1, flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, minWidth: MIN_TOUCH_SIZE, flexDirection: 'row' },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1, textAlign: 'center' },
});
