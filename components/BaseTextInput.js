// A TextInput in the app's font and colors, with no border or label.
import { StyleSheet, TextInput } from 'react-native';

import { TYPE_SCALE } from '../constants/TypeScale';
import { usePalette } from '../hooks/usePalette';

export default function BaseTextInput({ style, ...inputProps }) {
  const palette = usePalette();
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={palette.placeholderText}
      style={[styles.input, { color: palette.text }, style]}
      {...inputProps}
    />
  );
}

// `lineHeight` is omitted because it shifts single-line text off center on iOS.
const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    paddingHorizontal: 0,
    fontFamily: TYPE_SCALE.body.fontFamily,
    fontSize: TYPE_SCALE.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
