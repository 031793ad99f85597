// Placeholder rows, shown during the first scan.
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/Metrics';
import { usePalette } from '../../hooks/usePalette';

const ROW_OPACITIES = [1, 0.65, 0.3];

export default function SkeletonRows() {
  const palette = usePalette();
  const fill = { backgroundColor: palette.fieldFill };

  return (
    <View style={styles.list}>
      {ROW_OPACITIES.map((opacity) => (
        <View key={opacity} style={[styles.row, { backgroundColor: palette.card, opacity }]}>
          <View style={[styles.checkbox, fill]} />
          <View style={[styles.crop, fill]} />
          <View style={[styles.name, fill]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: 10, gap: 8 },
  row: { padding: 14, borderRadius: RADIUS.control, flexDirection: 'row', alignItems: 'center', gap: 10 },
  checkbox: { width: 24, height: 24, borderRadius: 12 },
  crop: { width: 46, height: 46, borderRadius: RADIUS.thumbnail },
  name: { width: '40%', height: 14, borderRadius: 7 },
});
