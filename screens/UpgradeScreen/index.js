// The Upgrade screen: what Pro unlocks, with purchase and restore.
import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import { PAYWALL_PALETTE } from '../../constants/PaywallPalette';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { strings } from '../../locales';
import { navigateBack } from '../../services/navigation';
import { selectUser } from '../../store';
import BenefitList from './BenefitList';
import PaywallButton from './PaywallButton';
import PurchaseActions from './PurchaseActions';

export default function UpgradeScreen() {
  const messages = strings.pro.purchase;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isPro = useSelector((state) => selectUser(state)?.isPro);
  useAnnouncement(isPro ? messages.active : undefined);

  return (
    <LinearGradient
      colors={PAYWALL_PALETTE.pageGradient}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      {isFocused && <StatusBar style="light" />}
      <IconButton
        icon="close"
        size={28}
        color={PAYWALL_PALETTE.mutedText}
        label={strings.common.close}
        onPress={navigateBack}
        style={styles.closeButton}
      />
      <ScrollView
        tabIndex={0}
        indicatorStyle="white"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <View style={styles.hero}>
          <View style={styles.tile}>
            <Icon name="diamond" size={48} color={PAYWALL_PALETTE.accent} />
          </View>
          <AppText role="heading" variant="hero" style={styles.title}>
            {strings.pro.title}
          </AppText>
          <AppText style={styles.tagline}>{isPro ? messages.active : messages.tagline}</AppText>
        </View>
        <BenefitList isPro={isPro} />
        {!isPro && (
          <AppText variant="caption" style={styles.footnote}>
            {messages.freeFeatures}
          </AppText>
        )}
      </ScrollView>
      <View style={styles.footer}>
        {isPro ? <PaywallButton label={strings.common.done} onPress={navigateBack} /> : <PurchaseActions />}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  closeButton: { marginTop: 6, marginRight: 6, alignSelf: 'flex-end' },
  content: { flexGrow: 1, paddingHorizontal: 24, paddingVertical: 16, justifyContent: 'center', gap: 28 },
  hero: { alignItems: 'center', gap: 6 },
  tile: {
    width: 80,
    height: 80,
    marginBottom: 14,
    borderWidth: 1,
    borderColor: PAYWALL_PALETTE.glow,
    borderRadius: 20,
    backgroundColor: PAYWALL_PALETTE.tile,
    boxShadow: `0 0 24px ${PAYWALL_PALETTE.glow}`,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { color: PAYWALL_PALETTE.accent, textAlign: 'center' },
  tagline: { color: PAYWALL_PALETTE.text, textAlign: 'center' },
  footnote: { color: PAYWALL_PALETTE.mutedText, textAlign: 'center' },
  footer: { paddingHorizontal: 24, paddingVertical: 12 },
});
