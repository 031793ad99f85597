// A quantity that can be stepped or typed. `onChange` receives a number, or the typed text if it is not one.
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../constants/Metrics';
import { MAX_QUANTITY, MIN_QUANTITY } from '../domain/limits';
import { usePalette } from '../hooks/usePalette';
import { strings } from '../locales';
import { playLightHaptic } from '../services/hapticFeedback';
import { parseQuantity, sumQuantities } from '../utils/quantities';
import IconButton from './IconButton';
import QuantityInput from './QuantityInput';

export default function QuantityStepper({ itemName, value, onChange, ...inputProps }) {
  const palette = usePalette();
  const { formatDecreaseLabel, formatQuantityLabel, formatIncreaseLabel } = strings.boxEdit.items;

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
      <QuantityInput
        aria-label={formatQuantityLabel(itemName)}
        value={String(value)}
        onChangeText={(text) => onChange(parseQuantity(text))}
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
});
