// A secondary action on the sign-in card, drawn as a link.
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../constants/Metrics';
import { useSignInPalette } from '../../hooks/useSignInPalette';
import AppText from '../AppText';
import Touchable from '../Touchable';

export default function TextButton({ label, style, ...touchableProps }) {
  const palette = useSignInPalette();
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      <AppText variant="secondaryStrong" style={[styles.label, { color: palette.link }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the card's gap, which the touch target already provides.
  button: { minHeight: MIN_TOUCH_SIZE, marginVertical: -8, justifyContent: 'center' },
  label: { textAlign: 'center' },
});
