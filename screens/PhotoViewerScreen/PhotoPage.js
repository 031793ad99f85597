// One photo at full size. Its thumbnail is shown until the photo is downloaded.
import { Image } from 'expo-image';
import { ScrollView, StyleSheet } from 'react-native';

import EmptyState from '../../components/EmptyState';
import Spinner from '../../components/Spinner';
import { useFileUri } from '../../hooks/useFileUri';
import { usePalette } from '../../hooks/usePalette';
import { strings } from '../../locales';

// ScrollView zooms on iOS only.
const MAX_ZOOM_SCALE = 4;

export default function PhotoPage({ photoId, label, size }) {
  // On the black page of dark mode, a dark object in a transparent photo would be invisible.
  const backgroundColor = usePalette().fieldFill;
  const photo = useFileUri('photo', photoId);
  const thumbnail = useFileUri('thumbnail', photoId);
  const uri = photo.uri ?? thumbnail.uri;

  return (
    <ScrollView
      maximumZoomScale={MAX_ZOOM_SCALE}
      alwaysBounceVertical={false}
      style={size}
      contentContainerStyle={size}
    >
      {uri && (
        <Image
          testID={`full-photo-${photoId}`}
          accessible
          accessibilityLabel={label}
          source={uri}
          contentFit="contain"
          cachePolicy="memory"
          style={[styles.fill, { backgroundColor }]}
        />
      )}
      {!uri && !photo.hasFailed && <Spinner size="large" style={styles.fill} />}
      {!uri && photo.hasFailed && (
        <EmptyState
          icon="cloud-offline-outline"
          title={strings.common.photoUnavailable}
          message={strings.boxDetail.viewer.connectHint}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
