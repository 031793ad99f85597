// Explains that a photo cannot be taken without camera access, and offers the settings or the photo library.
import * as Linking from 'expo-linking';

import { useAsyncAction } from '../hooks/useAsyncAction';
import { useDismissCallback } from '../hooks/useDismissCallback';
import { strings } from '../locales';
import Button from './Button';
import Dialog from './Dialog';

export default function CameraDeniedDialog({ isVisible, onChooseFromLibrary, onClose }) {
  const { runAfterDismiss, handleDismiss } = useDismissCallback();
  const [showSettings] = useAsyncAction(Linking.openSettings);
  const { title, message, choose } = strings.boxEdit.cameraDenied;

  function runAction(action) {
    onClose();
    runAfterDismiss(action);
  }

  return (
    <Dialog
      isVisible={isVisible}
      icon="camera"
      title={title}
      message={message}
      onClose={onClose}
      onDismiss={handleDismiss}
    >
      <Button label={strings.common.openSettings} onPress={() => runAction(showSettings)} />
      <Button variant="secondary" label={choose} onPress={() => runAction(onChooseFromLibrary)} />
      <Button variant="plain" isCompact label={strings.common.cancel} onPress={onClose} />
    </Dialog>
  );
}
