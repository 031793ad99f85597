// A labeled text input with its error below, an optional leading `icon` and an optional `trailing` control.
// It belongs inside an AutoScrollView, which keeps it above the keyboard while it is focused.
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CONTROL_HEIGHT, RADIUS } from '../constants/Metrics';
import { useAutoFocus } from '../hooks/useAutoFocus';
import { useInputFocus } from '../hooks/useInputFocus';
import { usePalette } from '../hooks/usePalette';
import AppText from './AppText';
import BaseTextInput from './BaseTextInput';
import FieldError from './FieldError';
import Icon from './Icon';
import ScrollTarget from './ScrollTarget';

// The fraction of the window's height past which text scrolls inside the input, so the caret stays above the keyboard.
const MAX_HEIGHT_RATIO = 0.2;

export default function TextField({
  ref,
  label,
  error,
  icon,
  trailing,
  autoFocus = false,
  paletteOverrides,
  style,
  ...inputProps
}) {
  const palette = { ...usePalette(), ...paletteOverrides };
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const inputRef = useRef(null);
  const nativeAutoFocus = useAutoFocus(inputRef, autoFocus);
  const { isFocused, focusHandlers } = useInputFocus();
  useImperativeHandle(ref, () => inputRef.current);

  return (
    <ScrollTarget isFocused={isFocused} style={[styles.field, style]}>
      <AppText variant="label">{label}</AppText>
      <View
        style={[
          styles.frame,
          { backgroundColor: palette.card, borderColor: palette.border },
          isFocused && { borderColor: palette.accent },
          error && { borderColor: palette.danger },
        ]}
      >
        {icon && <Icon name={icon} size={20} color="idleIcon" style={styles.icon} />}
        <BaseTextInput
          ref={inputRef}
          aria-label={label}
          autoFocus={nativeAutoFocus}
          style={[styles.input, inputProps.multiline && [styles.multilineInput, { maxHeight }]]}
          {...focusHandlers}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </ScrollTarget>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  frame: { borderWidth: 1, borderRadius: RADIUS.control, flexDirection: 'row', alignItems: 'center' },
  icon: { marginLeft: 14, marginRight: -6 },
  input: { flex: 1, minHeight: CONTROL_HEIGHT - 2, paddingHorizontal: 16 },
  multilineInput: { minHeight: 96, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
});
