// An inline status card. `children` are its actions or fields.
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../constants/Metrics';
import { TONES } from '../constants/Tones';
import { usePalette } from '../hooks/usePalette';
import AppText from './AppText';
import Icon from './Icon';

export default function Notice({
  tone = 'accent',
  icon = TONES[tone].icon,
  title,
  message,
  style,
  children,
}) {
  const palette = usePalette();
  const { foreground, background } = TONES[tone];

  return (
    <View style={[styles.notice, { backgroundColor: palette[background] }, style]}>
      <View style={styles.summary}>
        <Icon name={icon} size={20} color={foreground} />
        <View style={styles.text}>
          {Boolean(title) && <AppText variant="secondaryStrong">{title}</AppText>}
          {Boolean(message) && <AppText variant="secondary">{message}</AppText>}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: 14, borderRadius: RADIUS.listCard, gap: 10 },
  summary: { flexDirection: 'row', gap: 10 },
  text: { flex: 1, gap: 2 },
});
