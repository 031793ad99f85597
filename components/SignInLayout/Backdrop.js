// The gradient and circles behind the signed-out screens.
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { BACKDROP_OVERLAY, BACKDROP_STOPS } from '../../constants/SignInPalette';
import { useSignInPalette } from '../../hooks/useSignInPalette';

export default function Backdrop() {
  return (
    <LinearGradient
      colors={useSignInPalette().backdrop}
      locations={BACKDROP_STOPS}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.backdrop}
    >
      <View style={[styles.circle, styles.largeCircle]} />
      <View style={[styles.circle, styles.mediumCircle]} />
      <View style={[styles.circle, styles.smallCircle]} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: 100,
    backgroundColor: BACKDROP_OVERLAY.circle,
  },
  largeCircle: { width: 200, top: -60, right: -60 },
  mediumCircle: { width: 150, bottom: 40, left: -50 },
  smallCircle: { width: 100, top: '18%', left: -40 },
});
