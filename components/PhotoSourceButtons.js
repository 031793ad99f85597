// A button that opens the camera, beside one that opens the photo library. The photos are stored for `request`.
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { CONTROL_HEIGHT, RADIUS } from '../constants/Metrics';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { usePalette } from '../hooks/usePalette';
import { usePhotoImport } from '../hooks/usePhotoImport';
import { useToast } from '../hooks/useToast';
import { CameraDeniedError, captureImages, pickLibraryImages } from '../services/photoPicker';
import { runPhotoRequest } from '../store/photoRequestThunks';
import Button from './Button';
import CameraDeniedDialog from './CameraDeniedDialog';
import IconButton from './IconButton';

export default function PhotoSourceButtons({ request, cameraLabel, libraryLabel, variant, onImported }) {
  const dispatch = useDispatch();
  const palette = usePalette();
  const { showError } = useToast();
  const importImages = usePhotoImport(onImported);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  const [addPhotos, isBusy] = useAsyncAction(
    async (pickImages) => {
      Keyboard.dismiss();
      await importImages(request, await dispatch(runPhotoRequest(request, pickImages)));
    },
    (error) => (error instanceof CameraDeniedError ? setIsCameraDenied(true) : showError(error)),
  );

  function openLibrary() {
    addPhotos(() => pickLibraryImages({ allowsMultipleSelection: request.purpose === 'attach' }));
  }

  return (
    <View style={styles.row}>
      <Button
        variant={variant}
        icon="camera"
        label={cameraLabel}
        isBusy={isBusy}
        onPress={() => addPhotos(captureImages)}
        style={styles.cameraButton}
      />
      <IconButton
        icon="images-outline"
        color="accentText"
        label={libraryLabel}
        onPress={openLibrary}
        style={[styles.libraryButton, { backgroundColor: palette.accentTint }]}
      />
      <CameraDeniedDialog
        isVisible={isCameraDenied}
        onChooseFromLibrary={openLibrary}
        onClose={() => setIsCameraDenied(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cameraButton: { flex: 1, marginRight: 8, paddingHorizontal: 8 },
  libraryButton: { width: CONTROL_HEIGHT, height: 'auto', borderRadius: RADIUS.control },
});
