// The list of Pro benefits.
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { PAYWALL_PALETTE } from '../../constants/PaywallPalette';
import { PRO_BENEFITS } from '../../constants/ProBenefits';

export default function BenefitList({ isPro }) {
  return (
    <View style={styles.list}>
      {Object.values(PRO_BENEFITS).map(({ icon, title, description }) => (
        <View key={title} style={styles.row}>
          <Icon
            name={isPro ? 'checkmark-circle' : icon}
            size={26}
            color={isPro ? PAYWALL_PALETTE.accent : PAYWALL_PALETTE.mutedText}
          />
          <View style={styles.text}>
            <AppText variant="bodyStrong" style={styles.title}>
              {title}
            </AppText>
            <AppText variant="secondary" style={styles.description}>
              {description}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 20 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  text: { flex: 1 },
  title: { color: PAYWALL_PALETTE.text },
  description: { color: PAYWALL_PALETTE.mutedText },
});
