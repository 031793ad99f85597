// Receives the presses on its parent's whole area. Screen readers and the keyboard focus skip it.
import { Pressable, StyleSheet } from 'react-native';

export default function PressOverlay(pressableProps) {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      style={StyleSheet.absoluteFill}
      {...pressableProps}
    />
  );
}
