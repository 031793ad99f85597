// Everything below the photo: scan problems, likely and uncertain rows, and the ways to add more.
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import PhotoSourceButtons from '../../components/PhotoSourceButtons';
import ScrollTarget from '../../components/ScrollTarget';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { strings } from '../../locales';
import KeepPhotoOption from './KeepPhotoOption';
import ScanProblemNotice from './ScanProblemNotice';
import SuggestionRow from './SuggestionRow';

export default function SuggestionList({ editor, destination, errorsByRowId }) {
  const { boxId, photos, rows } = editor;
  const {
    formatFoundHeading,
    uncertainHeading,
    onlyUncertainHeading,
    typeItem,
    addPhoto,
    addPhotoFromLibrary,
  } = strings.suggestions;
  const likelyRows = rows.filter((row) => row.isLikely);
  const uncertainRows = rows.filter((row) => !row.isLikely);
  const foundCount = likelyRows.filter((row) => row.source === 'ai').length;
  const foundHeading = foundCount > 0 ? formatFoundHeading(foundCount) : null;
  useAnnouncement(foundHeading);

  // A further photo is added at the end of the list, so its first row is scrolled into view.
  const addedPhotoId = photos.length > 1 ? photos.at(-1).id : null;
  const firstAddedRow = rows.find((row) => row.countsByPhotoId[addedPhotoId] > 0);

  function renderRow(row) {
    return (
      <ScrollTarget key={row.id} revealRequest={row === firstAddedRow && addedPhotoId}>
        <SuggestionRow row={row} editor={editor} error={errorsByRowId[row.id]} />
      </ScrollTarget>
    );
  }

  return (
    <View style={styles.list}>
      {photos.map((photo) => (
        <ScanProblemNotice key={photo.id} photo={photo} editor={editor} />
      ))}
      {foundHeading && (
        <AppText role="heading" aria-level={2} variant="title">
          {foundHeading}
        </AppText>
      )}
      {likelyRows.map(renderRow)}
      {uncertainRows.length > 0 && (
        <AppText
          role="heading"
          aria-level={2}
          variant="groupCaption"
          color="mutedText"
          style={styles.groupStart}
        >
          {likelyRows.length > 0 ? uncertainHeading : onlyUncertainHeading}
        </AppText>
      )}
      {uncertainRows.map(renderRow)}
      <Button
        variant="secondary"
        icon="add"
        label={typeItem}
        onPress={() => editor.addManualRow()}
        style={styles.groupStart}
      />
      <PhotoSourceButtons
        request={{ boxId, destination, purpose: 'scan' }}
        cameraLabel={addPhoto}
        libraryLabel={addPhotoFromLibrary}
        variant="tinted"
        onImported={() => editor.showPhoto(null)}
      />
      {photos
        .filter((photo) => !photo.isSaved)
        .map((photo) => (
          <KeepPhotoOption key={photo.id} photo={photo} editor={editor} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: 10, gap: 8 },
  groupStart: { marginTop: 8 },
});
