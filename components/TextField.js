// A labelled text input with its error below, an optional leading `icon` and an optional `trailing` control.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, RADIUS } from '../constants/Metrics';
import { usePalette } from '../hooks/usePalette';
import AppText from './AppText';
import BaseTextInput from './BaseTextInput';
import FieldError from './FieldError';
import Icon from './Icon';

export default function TextField({
  label,
  error,
  icon,
  trailing,
  paletteOverrides,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const palette = { ...usePalette(), ...paletteOverrides };
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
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
          aria-label={label}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  frame: { borderWidth: 1, borderRadius: RADIUS.control, flexDirection: 'row', alignItems: 'center' },
  icon: { marginLeft: 14, marginRight: -6 },
  input: { flex: 1, minHeight: CONTROL_HEIGHT - 2, paddingHorizontal: 16 },
  multilineInput: { minHeight: 96, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
});
