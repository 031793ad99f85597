// The photos of the box form, with the controls that add and remove them.
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import PhotoSourceButtons from '../../components/PhotoSourceButtons';
import StoredPhoto from '../../components/StoredPhoto';
import Touchable from '../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/Metrics';
import { PHOTO_SCRIM_COLOR } from '../../constants/OutlineColors';
import { strings } from '../../locales';

export default function PhotosField({ boxId, isNew, photos, onRemove }) {
  const { title, take, choose, formatRemoveLabel } = strings.boxEdit.photos;

  return (
    <View style={styles.field}>
      <AppText variant="label">{title}</AppText>
      {photos.length > 0 && (
        <View style={styles.grid}>
          {photos.map((photo, index) => (
            <View key={photo.id}>
              <StoredPhoto photoId={photo.id} style={styles.thumbnail} />
              <Touchable
                aria-label={formatRemoveLabel(index + 1)}
                onPress={() => onRemove(photo.id)}
                style={styles.removeButton}
              >
                <View style={styles.removeDisc}>
                  <Icon name="close" size={16} color="onFill" />
                </View>
              </Touchable>
            </View>
          ))}
        </View>
      )}
      <PhotoSourceButtons
        request={{ boxId, isNew, destination: 'form', purpose: 'attach' }}
        cameraLabel={take}
        libraryLabel={choose}
        variant="secondary"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  thumbnail: { width: 83, height: 83, borderRadius: RADIUS.control },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 4,
    alignItems: 'flex-end',
  },
  removeDisc: {
    width: 24,
    height: 24,
    borderRadius: 12,
    backgroundColor: PHOTO_SCRIM_COLOR,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
