// A small pill inside a full-size touch target, for the choices in an item row. With `isSelected` it is a toggle.
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '../constants/Metrics';
import { usePalette } from '../hooks/usePalette';
import AppText from './AppText';
import Touchable from './Touchable';

export default function CompactChip({ label, isSelected, ...touchableProps }) {
  const palette = usePalette();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={label}
      style={styles.touchTarget}
      {...touchableProps}
    >
      <View style={[styles.pill, { backgroundColor: isSelected ? palette.accentFill : palette.accentTint }]}>
        <AppText variant="caption" color={isSelected ? 'onFill' : 'accentText'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: { paddingHorizontal: 10, paddingVertical: 5, borderRadius: RADIUS.pill, alignItems: 'center' },
});
