// The bottom of the Scan tab: `messages` above a row of controls.
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { CAMERA_COLORS } from '../../constants/CameraColors';
import { GUTTER } from '../../constants/Metrics';
import { useTabBarInset } from '../../hooks/useTabBarInset';

const SCRIM_COLORS = [CAMERA_COLORS.clearScrim, CAMERA_COLORS.scrim, CAMERA_COLORS.scrim];
const SCRIM_LOCATIONS = [0, 0.4, 1];
const VERTICAL_PADDING = 14;

export default function ControlPanel({ messages, children }) {
  const paddingBottom = useTabBarInset() + VERTICAL_PADDING;
  return (
    <View style={styles.panel}>
      <View style={styles.messages}>{messages}</View>
      <LinearGradient
        colors={SCRIM_COLORS}
        locations={SCRIM_LOCATIONS}
        style={[styles.controls, { paddingBottom }]}
      >
        {children}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: 'auto' },
  messages: { paddingHorizontal: GUTTER, gap: 8 },
  controls: {
    paddingHorizontal: GUTTER,
    paddingTop: VERTICAL_PADDING,
    flexDirection: 'row',
    justifyContent: 'center',
  },
});
