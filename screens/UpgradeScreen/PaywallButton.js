// The green main button of the Upgrade screen.
import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { PAYWALL_PALETTE } from '../../constants/PaywallPalette';

export default function PaywallButton({ label, isBusy = false, onPress }) {
  return (
    <Touchable aria-label={label} aria-busy={isBusy} onPress={isBusy ? undefined : onPress}>
      <LinearGradient colors={PAYWALL_PALETTE.buttonGradient} style={styles.button}>
        {isBusy && <ActivityIndicator aria-hidden color={PAYWALL_PALETTE.buttonText} />}
        <AppText variant="header" style={styles.label}>
          {label}
        </AppText>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    padding: 16,
    borderRadius: 20,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: { flexShrink: 1, color: PAYWALL_PALETTE.buttonText, textAlign: 'center' },
});
