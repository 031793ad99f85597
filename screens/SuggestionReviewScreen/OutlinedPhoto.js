// A photo with its outlines. It reports presses as points, in fractions of the photo.
import { useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import Spinner from '../../components/Spinner';
import StoredPhoto from '../../components/StoredPhoto';
import { RADIUS } from '../../constants/Metrics';
import { PHOTO_SCRIM_COLOR } from '../../constants/OutlineColors';
import { strings } from '../../locales';
import { listOutlines } from '../../utils/review/outlines';
import { clampPoint, getRegionFrame } from '../../utils/review/regions';
import Outline from './Outline';

const MARKER_SIZE = 36;

export default function OutlinedPhoto({
  photoId,
  size,
  rows,
  highlight,
  pendingPoints,
  onPress,
  onLongPress,
}) {
  const pressedPointRef = useRef(null);
  const outlines = listOutlines(rows, photoId);
  const isHighlighted = (row) => row.id === highlight?.rowId;
  const hasHighlightedOutline = outlines.some(({ row }) => isHighlighted(row));

  // A press by keyboard or screen reader has no location.
  function recordPoint({ nativeEvent: { locationX, locationY } }) {
    pressedPointRef.current =
      locationX === undefined ? null : clampPoint({ x: locationX / size.width, y: locationY / size.height });
  }

  function reportPoint(listener) {
    if (pressedPointRef.current) listener(pressedPointRef.current);
    pressedPointRef.current = null;
  }

  return (
    <Pressable
      role="img"
      aria-label={strings.suggestions.photoLabel}
      onPressIn={recordPoint}
      onPress={() => reportPoint(onPress)}
      onLongPress={() => reportPoint(onLongPress)}
      style={size}
    >
      <View style={styles.content}>
        <StoredPhoto photoId={photoId} kind="photo" style={styles.photo} />
        {outlines.map(({ row, region }, index) => (
          <Outline
            key={index}
            row={row}
            frame={getRegionFrame(region, size)}
            isHighlighted={isHighlighted(row)}
            isDimmed={hasHighlightedOutline && !isHighlighted(row)}
          />
        ))}
        {pendingPoints
          .filter((point) => point.photoId === photoId)
          .map(({ x, y }) => (
            <View key={`${x},${y}`} style={[styles.marker, { left: x * size.width, top: y * size.height }]}>
              <Spinner color="onFill" />
            </View>
          ))}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // A press location is relative to the touched view, which must therefore be the Pressable itself.
  content: { flex: 1, pointerEvents: 'none' },
  photo: { flex: 1, borderRadius: RADIUS.control },
  marker: {
    position: 'absolute',
    zIndex: 4,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    backgroundColor: PHOTO_SCRIM_COLOR,
    justifyContent: 'center',
  },
});
