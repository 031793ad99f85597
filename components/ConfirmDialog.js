// A confirmation prompt. It closes itself before `onConfirm` runs, so it must stay mounted.
import { StyleSheet, View } from 'react-native';

import { useDismissCallback } from '../hooks/useDismissCallback';
import { strings } from '../locales';
import Button from './Button';
import Dialog from './Dialog';

export default function ConfirmDialog({
  icon = 'alert-circle',
  tone = 'danger',
  confirmLabel,
  cancelLabel = strings.common.cancel,
  onConfirm,
  onClose,
  ...dialogProps
}) {
  const { runAfterDismiss, handleDismiss } = useDismissCallback();

  function handleConfirm() {
    onClose();
    runAfterDismiss(onConfirm);
  }

  return (
    <Dialog icon={icon} tone={tone} onClose={onClose} onDismiss={handleDismiss} {...dialogProps}>
      <View style={styles.buttons}>
        <Button
          variant={tone === 'danger' ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={handleConfirm}
        />
        <Button variant="secondary" label={cancelLabel} onPress={onClose} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: 8, gap: 8 },
});
