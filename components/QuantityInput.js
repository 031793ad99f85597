// The typed part of a QuantityStepper. A press selects its digits, so that typing replaces them.
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../constants/Metrics';
import { FONT_FAMILY } from '../constants/TypeScale';
import { useInputFocus } from '../hooks/useInputFocus';
import BaseTextInput from './BaseTextInput';
import PressOverlay from './PressOverlay';

const MAX_FONT_SCALE = 1.3;
const MAX_SCALED_DIGIT_COUNT = 3;

export default function QuantityInput({ value, onFocus, onBlur, ...inputProps }) {
  const inputRef = useRef(null);
  const { isFocused, focusHandlers } = useInputFocus(onFocus, onBlur);

  // The overlay receives the touches on the unfocused input. Android does not scroll from a touch on a centered
  // input, and iOS applies `selectTextOnFocus` only in `focus()`.
  return (
    <View style={styles.container}>
      <BaseTextInput
        ref={inputRef}
        value={value}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        maxFontSizeMultiplier={value.length > MAX_SCALED_DIGIT_COUNT ? 1 : MAX_FONT_SCALE}
        style={styles.input}
        {...focusHandlers}
        {...inputProps}
      />
      {!isFocused && <PressOverlay testID="quantity-overlay" onPress={() => inputRef.current.focus()} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -6 },
  // The size is fixed, because a resize while typing makes Android select the text again.
  input: {
    width: MIN_TOUCH_SIZE + 2,
    height: MIN_TOUCH_SIZE,
    paddingVertical: 0,
    fontFamily: FONT_FAMILY.semibold,
    textAlign: 'center',
  },
});
