// The checkbox that decides whether a scanned photo also becomes a photo of the box.
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import CheckMark from '../../components/CheckMark';
import StoredPhoto from '../../components/StoredPhoto';
import Touchable from '../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/Metrics';
import { strings } from '../../locales';

export default function KeepPhotoOption({ photo, editor }) {
  const { keepPhoto, formatKeepPhoto } = strings.suggestions;
  const label = editor.photos.length > 1 ? formatKeepPhoto(editor.photos.indexOf(photo) + 1) : keepPhoto;

  return (
    <Touchable
      role="checkbox"
      aria-checked={photo.shouldKeep}
      aria-label={label}
      onPress={() => editor.changePhoto(photo.id, { shouldKeep: !photo.shouldKeep })}
      style={styles.option}
    >
      <CheckMark isSelected={photo.shouldKeep} />
      <AppText style={styles.label}>{label}</AppText>
      <StoredPhoto photoId={photo.id} style={styles.thumbnail} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 12,
    paddingRight: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  label: { flex: 1 },
  thumbnail: { width: 40, height: 40, borderRadius: RADIUS.thumbnail },
});
