// A pill-shaped control: a checkbox if `isSelected` is given (pass `role="radio"` for a single choice), else a button.
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '../constants/Metrics';
import { usePalette } from '../hooks/usePalette';
import AppText from './AppText';
import ColorDot from './ColorDot';
import Icon from './Icon';
import Touchable from './Touchable';

export default function Chip({ label, icon, dotColor, isSelected, style, ...touchableProps }) {
  const palette = usePalette();
  const foreground = isSelected ? 'onFill' : 'text';

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={label}
      style={[styles.chip, { backgroundColor: isSelected ? palette.accentFill : palette.fieldFill }, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={16} color={foreground} />}
      {dotColor && (
        <ColorDot
          color={dotColor}
          size={14}
          style={[styles.dot, { borderColor: isSelected ? palette.onFill : palette.fieldFill }]}
        />
      )}
      <AppText variant="label" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 16,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  dot: { borderWidth: 2 },
  label: { flexShrink: 1 },
});
