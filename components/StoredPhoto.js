// A box photo by id. It shows a box icon without `photoId`, and an offline icon if the file is unavailable.
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useFileUri } from '../hooks/useFileUri';
import { usePalette } from '../hooks/usePalette';
import { strings } from '../locales';
import Icon from './Icon';

export default function StoredPhoto({ photoId, kind = 'thumbnail', style }) {
  const palette = usePalette();
  const { uri, hasFailed } = useFileUri(kind, photoId);

  return (
    <View style={[styles.frame, { backgroundColor: palette.fieldFill }, style]}>
      {!photoId && <Icon name="cube-outline" size={28} color="idleIcon" />}
      {hasFailed && (
        <View accessible role="img" aria-label={strings.common.photoUnavailable}>
          <Icon name="cloud-offline-outline" size={28} color="idleIcon" />
        </View>
      )}
      {uri && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Image
            testID={`photo-${photoId}`}
            source={uri}
            contentFit="cover"
            cachePolicy="memory"
            style={styles.image}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  image: { flex: 1 },
});
