// Covers the photo while it is being scanned.
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Spinner from '../../components/Spinner';
import { RADIUS } from '../../constants/Metrics';
import { PHOTO_SCRIM_COLOR } from '../../constants/OutlineColors';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { strings } from '../../locales';

export default function ScanProgress({ onCancel }) {
  useAnnouncement(strings.suggestions.scanning);
  return (
    <View style={styles.scrim}>
      <Spinner size="large" color="onFill" />
      <AppText variant="secondaryStrong" color="onFill">
        {strings.suggestions.scanning}
      </AppText>
      <Button variant="secondary" isCompact label={strings.common.cancel} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.control,
    backgroundColor: PHOTO_SCRIM_COLOR,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
  },
});
