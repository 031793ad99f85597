// "Scan contents with AI": starts a suggestion review from a new photo or from the saved photo `photoId`, or
// resumes the box's unfinished review. Renders nothing if the box cannot be edited.
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useAsyncAction } from '../hooks/useAsyncAction';
import { strings } from '../locales';
import { openReview } from '../services/navigation';
import { runSyncCycle, selectIsOnline } from '../store';
import { selectFormBox } from '../store/boxFormThunks';
import { addReviewPhoto, selectReview } from '../store/reviewThunks';
import { getEditRestriction } from '../utils/getEditRestriction';
import AppText from './AppText';
import Button from './Button';
import PhotoSourceButtons from './PhotoSourceButtons';

export default function ScanContentsButton({
  boxId,
  photoId,
  isNew = false,
  destination = 'box',
  variant,
  style,
}) {
  const dispatch = useDispatch();
  const selectBox = (state) => selectFormBox(state, { boxId, isNew });
  const isEditable = useSelector((state) => !getEditRestriction(selectBox(state)));
  const photo = useSelector((state) => selectBox(state)?.photos.find(({ id }) => id === photoId));
  const hasReview = useSelector((state) => selectReview(state, boxId) !== undefined);
  const isOnline = useSelector(selectIsOnline);
  const { scan, scanFromLibrary, scanAdvice, resume, offlineAdvice } = strings.suggestions;

  const showReview = () => openReview({ boxId, destination });
  const [checkConnection, isCheckingConnection] = useAsyncAction(() =>
    dispatch(runSyncCycle({ shouldAwaitUploads: false })),
  );
  const [scanSavedPhoto] = useAsyncAction(async () => {
    await dispatch(addReviewPhoto(boxId, { ...photo, isSaved: true }));
    showReview();
  });

  if (!isEditable) return null;
  if (hasReview && !photoId) {
    return <Button variant={variant} icon="sparkles" label={resume} onPress={showReview} style={style} />;
  }
  if (!isOnline) {
    return (
      <CaptionedControl caption={offlineAdvice} style={style}>
        <Button
          variant="secondary"
          icon="cloud-offline-outline"
          label={strings.common.needsConnection}
          isBusy={isCheckingConnection}
          onPress={checkConnection}
        />
      </CaptionedControl>
    );
  }
  if (photoId) {
    return <Button variant={variant} icon="sparkles" label={scan} onPress={scanSavedPhoto} style={style} />;
  }

  return (
    <CaptionedControl caption={scanAdvice} style={style}>
      <PhotoSourceButtons
        request={{ boxId, isNew, destination, purpose: 'scan' }}
        cameraLabel={scan}
        libraryLabel={scanFromLibrary}
        variant={variant}
        onImported={showReview}
      />
    </CaptionedControl>
  );
}

function CaptionedControl({ caption, style, children }) {
  return (
    <View style={[styles.container, style]}>
      {children}
      <AppText variant="caption" color="mutedText" style={styles.caption}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', gap: 8 },
  caption: { textAlign: 'center' },
});
