// A text button with an optional icon and a busy state.
import { StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS } from '../constants/Metrics';
import { usePalette } from '../hooks/usePalette';
import AppText from './AppText';
import Icon from './Icon';
import Spinner from './Spinner';
import Touchable from './Touchable';

const PALETTE_KEYS_BY_VARIANT = {
  primary: { background: 'accentFill', foreground: 'onFill' },
  secondary: { background: 'card', foreground: 'text', border: 'border' },
  tinted: { background: 'accentTint', foreground: 'accentText' },
  plain: { foreground: 'accentText' },
  danger: { background: 'dangerFill', foreground: 'onFill' },
  plainDanger: { foreground: 'dangerText' },
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  maxFontSizeMultiplier,
  onPress,
  style,
  ...touchableProps
}) {
  const palette = usePalette();
  const { background, foreground, border } = PALETTE_KEYS_BY_VARIANT[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: palette[background] },
        border && { borderWidth: 1, borderColor: palette[border] },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <Spinner color={foreground} />}
      {!isBusy && icon && <Icon name={icon} size={isCompact ? 18 : 22} color={foreground} />}
      <AppText
        variant={isCompact ? 'secondaryStrong' : 'bodyStrong'}
        color={foreground}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14, gap: 6 },
  label: { flexShrink: 1, textAlign: 'center' },
});
