// The purchase and restore buttons, or an explanation in a build that has no store billing.
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../constants/Metrics';
import { PAYWALL_PALETTE } from '../../constants/PaywallPalette';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useProPurchase } from '../../hooks/useProPurchase';
import { strings } from '../../locales';
import PaywallButton from './PaywallButton';

export default function PurchaseActions() {
  const messages = strings.pro.purchase;
  const { billingStatus, isBusy, errorMessage, startPurchase, startRestore } = useProPurchase();
  useAnnouncement(errorMessage);

  if (!billingStatus) return <PaywallButton label={strings.common.loading} isBusy />;
  if (!billingStatus.isAvailable) return <AppText style={styles.unavailable}>{messages.unavailable}</AppText>;

  return (
    <>
      {Boolean(errorMessage) && (
        <AppText role="alert" variant="secondary" style={styles.error}>
          {errorMessage}
        </AppText>
      )}
      <PaywallButton
        label={messages.formatBuy(billingStatus.price)}
        isBusy={isBusy}
        onPress={startPurchase}
      />
      <Touchable isDisabled={isBusy} onPress={startRestore} style={styles.restoreButton}>
        <AppText variant="secondaryStrong" style={styles.restoreLabel}>
          {messages.restore}
        </AppText>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  unavailable: { paddingBottom: 16, color: PAYWALL_PALETTE.text, textAlign: 'center' },
  error: { paddingBottom: 12, color: PAYWALL_PALETTE.errorText, textAlign: 'center' },
  restoreButton: { minHeight: MIN_TOUCH_SIZE, marginTop: 4, justifyContent: 'center' },
  restoreLabel: { color: PAYWALL_PALETTE.mutedText, textAlign: 'center' },
});
