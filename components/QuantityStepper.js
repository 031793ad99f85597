// A quantity that can be stepped or typed. `onChange` receives a number, or the typed text if it is not one.
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS } from '../constants/Metrics';
import { FONT_FAMILY } from '../constants/TypeScale';
import { MAX_QUANTITY, MIN_QUANTITY } from '../domain/limits';
import { usePalette } from '../hooks/usePalette';
import { strings } from '../locales';
import { playLightHaptic } from '../services/haptics';
import { parseQuantity, sumQuantities } from '../utils/quantities';
import BaseTextInput from './BaseTextInput';
import IconButton from './IconButton';

// Wide enough for a digit at MAX_FONT_SCALE.
const DIGIT_WIDTH = 14;
const MAX_FONT_SCALE = 1.3;
const MAX_VISIBLE_DIGIT_COUNT = 5;

export default function QuantityStepper({ itemName, value, onChange, ...inputProps }) {
  const palette = usePalette();
  const { formatDecreaseLabel, formatQuantityLabel, formatIncreaseLabel } = strings.boxEdit.items;
  const text = String(value);

  function stepQuantity(step) {
    playLightHaptic();
    onChange(sumQuantities([value, step]));
  }

  return (
    <View style={styles.stepper}>
      <View style={[styles.background, { backgroundColor: palette.fieldFill }]} />
      <IconButton
        icon="remove"
        size={18}
        label={formatDecreaseLabel(itemName)}
        isDisabled={value === MIN_QUANTITY}
        onPress={() => stepQuantity(-1)}
      />
      <BaseTextInput
        aria-label={formatQuantityLabel(itemName)}
        value={text}
        onChangeText={(nextText) => onChange(parseQuantity(nextText))}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, { width: Math.min(text.length, MAX_VISIBLE_DIGIT_COUNT) * DIGIT_WIDTH }]}
        {...inputProps}
      />
      <IconButton
        icon="add"
        size={18}
        label={formatIncreaseLabel(itemName)}
        isDisabled={value === MAX_QUANTITY}
        onPress={() => stepQuantity(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row' },
  background: { position: 'absolute', inset: 5, borderRadius: RADIUS.pill },
  input: {
    position: 'relative',
    minWidth: MIN_TOUCH_SIZE,
    marginHorizontal: -6,
    paddingVertical: 0,
    fontFamily: FONT_FAMILY.semibold,
    textAlign: 'center',
  },
});
