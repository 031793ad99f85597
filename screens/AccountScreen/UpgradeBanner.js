// The banner that leads a free user to Upgrade.
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { RADIUS } from '../../constants/Metrics';
import { PROMOTION_GRADIENT } from '../../constants/Palette';
import { strings } from '../../locales';

export default function UpgradeBanner() {
  return (
    <Touchable onPress={() => router.navigate('/upgrade')}>
      <LinearGradient colors={PROMOTION_GRADIENT} start={[0, 0]} end={[1, 0]} style={styles.banner}>
        <Icon name="diamond" size={24} color="onFill" />
        <View style={styles.text}>
          <AppText variant="bodyStrong" color="onFill">
            {strings.pro.upgrade}
          </AppText>
          <AppText variant="caption" color="onFill">
            {strings.account.plan.benefits}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={20} color="onFill" />
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 16, borderRadius: RADIUS.section, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 2 },
});
