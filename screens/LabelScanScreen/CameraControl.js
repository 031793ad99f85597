// A round, captioned control over the camera. With `isOn` it is a switch.
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Spinner from '../../components/Spinner';
import Touchable from '../../components/Touchable';
import { CAMERA_COLORS } from '../../constants/CameraColors';
import { CONTROL_HEIGHT } from '../../constants/Metrics';

export default function CameraControl({ icon, caption, label, isOn, isBusy = false, onPress }) {
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      aria-label={label}
      onPress={onPress}
      style={styles.control}
    >
      <View style={[styles.disc, isOn && styles.activeDisc]}>
        {isBusy ? (
          <Spinner color="onFill" />
        ) : (
          <Icon name={icon} color={isOn ? CAMERA_COLORS.onHighlight : CAMERA_COLORS.foreground} />
        )}
      </View>
      <AppText variant="badge" maxFontSizeMultiplier={1.3} style={styles.caption}>
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, maxWidth: 84, alignItems: 'center', gap: 6 },
  disc: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    borderRadius: CONTROL_HEIGHT / 2,
    borderWidth: 1,
    borderColor: CAMERA_COLORS.controlBorder,
    backgroundColor: CAMERA_COLORS.controlFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  activeDisc: { borderColor: CAMERA_COLORS.highlight, backgroundColor: CAMERA_COLORS.highlight },
  caption: { color: CAMERA_COLORS.foreground },
});
