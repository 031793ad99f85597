// The frame of the signed-out screens: the logo and headings on a gradient, above a card that holds `children`.
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import logo from '../../assets/logo.png';
import { GUTTER, RADIUS } from '../../constants/Metrics';
import { BACKDROP_OVERLAY } from '../../constants/SignInPalette';
import { useSignInPalette } from '../../hooks/useSignInPalette';
import AppText from '../AppText';
import AutoScrollView from '../AutoScrollView';
import ScreenContainer from '../ScreenContainer';
import Backdrop from './Backdrop';

export default function SignInLayout({ title, message, children }) {
  const palette = useSignInPalette();
  const insets = useSafeAreaInsets();
  const minHeight = useWindowDimensions().height - insets.top;

  return (
    <ScreenContainer>
      <StatusBar style="light" />
      <Backdrop />
      <AutoScrollView contentStyle={[styles.content, { minHeight, paddingBottom: GUTTER + insets.bottom }]}>
        <View aria-hidden style={styles.logoTile}>
          <Image source={logo} style={styles.logo} />
        </View>
        <View style={styles.headings}>
          <AppText role="heading" variant="hero" color="onFill" style={styles.centered}>
            {title}
          </AppText>
          <AppText color="onFill" style={styles.centered}>
            {message}
          </AppText>
        </View>
        <View style={[styles.card, palette.card]}>{children}</View>
      </AutoScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: 440, alignSelf: 'center', justifyContent: 'center', gap: 16 },
  logoTile: {
    width: 80,
    height: 80,
    alignSelf: 'center',
    borderWidth: 2,
    borderColor: BACKDROP_OVERLAY.tileBorder,
    borderRadius: RADIUS.prompt,
    backgroundColor: BACKDROP_OVERLAY.tile,
  },
  // The image has a wide transparent margin, so it extends past the tile.
  logo: { position: 'absolute', inset: -18 },
  headings: { marginBottom: 8, gap: 6 },
  centered: { textAlign: 'center' },
  card: {
    padding: 24,
    paddingBottom: 16,
    borderWidth: 1,
    borderRadius: RADIUS.prompt,
    boxShadow: '0 10px 20px rgba(0, 0, 0, 0.15)',
    gap: 16,
  },
});
