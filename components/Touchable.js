// A Pressable with the button role and the app's pressed and disabled opacities.
import { Pressable, StyleSheet } from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY } from '../constants/Motion';

export default function Touchable({ isDisabled = false, style, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
