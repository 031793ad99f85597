// The part of a photo that shows a row's first region, with the row's number.
import { StyleSheet, View } from 'react-native';

import StoredPhoto from '../../components/StoredPhoto';
import Touchable from '../../components/Touchable';
import { RADIUS } from '../../constants/Metrics';
import { CROP_SCRIM_COLOR } from '../../constants/OutlineColors';
import { getCropLayout, getRegionFrame } from '../../utils/review/regions';
import NumberDisc from './NumberDisc';

const CROP_SIZE = 46;

export default function RowCrop({ row, photos, label, onPress }) {
  const [region] = row.regions;
  const photo = photos.find(({ id }) => id === region.photoId);
  const layout = getCropLayout(photo, region, CROP_SIZE);

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <View style={styles.frame}>
        <View style={[styles.positioned, layout]}>
          <StoredPhoto photoId={photo.id} kind="photo" style={StyleSheet.absoluteFill} />
          <View style={[styles.positioned, styles.regionMask, getRegionFrame(region, layout)]} />
        </View>
      </View>
      <NumberDisc row={row} style={styles.number} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: 10 },
  frame: { width: CROP_SIZE, height: CROP_SIZE, borderRadius: RADIUS.thumbnail, overflow: 'hidden' },
  positioned: { position: 'absolute' },
  // The shadow dims the neighboring objects that the square crop includes.
  regionMask: { borderRadius: 4, boxShadow: `0 0 0 ${CROP_SIZE}px ${CROP_SCRIM_COLOR}` },
  number: { top: -5, left: -5 },
});
