// A small static label on a tint. With `dotColor` it shows a tag.
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../constants/Metrics';
import { TONES } from '../constants/Tones';
import { usePalette } from '../hooks/usePalette';
import AppText from './AppText';
import ColorDot from './ColorDot';
import Icon from './Icon';

export default function Badge({ label, tone = 'neutral', icon, dotColor, style }) {
  const palette = usePalette();
  const { foreground, background } = TONES[tone];

  return (
    <View style={[styles.badge, { backgroundColor: palette[background] }, style]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      {dotColor && <ColorDot color={dotColor} />}
      <AppText variant="badge" color={dotColor ? 'text' : foreground} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  label: { flexShrink: 1 },
});
