// An icon on a rounded square in a tone's tint.
import { StyleSheet, View } from 'react-native';

import { TONES } from '../constants/Tones';
import { usePalette } from '../hooks/usePalette';
import Icon from './Icon';

export default function IconTile({ tone = 'accent', icon = TONES[tone].icon, size = 40, style }) {
  const palette = usePalette();
  const { foreground, background } = TONES[tone];

  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 4, backgroundColor: palette[background] },
        style,
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
