// The part of a photo that shows a row's first region, with the row's number.
import { StyleSheet, View } from 'react-native';

import StoredPhoto from '../../components/StoredPhoto';
import Touchable from '../../components/Touchable';
import { RADIUS } from '../../constants/Metrics';
import { getCropLayout } from '../../utils/review/regions';
import NumberDisc from './NumberDisc';

const CROP_SIZE = 46;

export default function RowCrop({ row, photos, label, onPress }) {
  const [region] = row.regions;
  const photo = photos.find(({ id }) => id === region.photoId);

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <View style={styles.frame}>
        <StoredPhoto
          photoId={photo.id}
          kind="photo"
          style={[styles.photo, getCropLayout(photo, region, CROP_SIZE)]}
        />
      </View>
      <NumberDisc row={row} style={styles.number} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: 10 },
  frame: { width: CROP_SIZE, height: CROP_SIZE, borderRadius: RADIUS.thumbnail, overflow: 'hidden' },
  photo: { position: 'absolute' },
  number: { top: -5, left: -5 },
});
