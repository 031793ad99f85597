// Opens a box whose label is in view but does not open by itself: it is outside the frame, or was just open.
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { CAMERA_COLORS } from '../../constants/CameraColors';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/Metrics';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { strings } from '../../locales';

export default function CandidateButton({ box, onPress }) {
  const label = strings.labelScan.formatOpenBox(box);
  useAnnouncement(label);

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <AppText variant="label" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-forward" size={18} color={CAMERA_COLORS.onHighlight} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 18,
    paddingRight: 12,
    borderRadius: RADIUS.pill,
    backgroundColor: CAMERA_COLORS.highlight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  label: { flexShrink: 1, color: CAMERA_COLORS.onHighlight },
});
