// A horizontal progress bar. `fraction` is from 0 to 1.
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../hooks/usePalette';

export default function ProgressBar({ label, fraction }) {
  const palette = usePalette();
  const percentage = Math.floor(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: palette.fieldFill }]}
    >
      <View style={{ width: `${percentage}%`, backgroundColor: palette.accent }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, overflow: 'hidden', flexDirection: 'row' },
});
