// A box's attachments. A press downloads the file and opens the share sheet.
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { MIN_TOUCH_SIZE } from '../constants/Metrics';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useToast } from '../hooks/useToast';
import { strings } from '../locales';
import { isConnectionError } from '../services/ApiError';
import { shareFile } from '../services/sharing';
import { loadFile } from '../store';
import { formatBytes } from '../utils/formatBytes';
import { getErrorMessage } from '../utils/getErrorMessage';
import { joinDetails } from '../utils/joinDetails';
import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';
import IconTile from './IconTile';
import Spinner from './Spinner';
import Touchable from './Touchable';

/** With `onRemove`, each row has a button that calls it with the attachment's id. */
export default function AttachmentList({ attachments, onRemove }) {
  if (attachments.length === 0) return null;
  return (
    <View style={styles.list}>
      {attachments.map((attachment) => (
        <AttachmentRow key={attachment.id} {...attachment} onRemove={onRemove} />
      ))}
    </View>
  );
}

function AttachmentRow({ id, fileName, mimeType, sizeBytes, uploadState, onRemove }) {
  const dispatch = useDispatch();
  const { showToast, showError } = useToast();
  const { openHint, notOnDevice, uploadStates, formatRemove } = strings.pro.attachments;
  const details = joinDetails(formatBytes(sizeBytes), uploadStates[uploadState]);

  function showOpenError(error) {
    if (isConnectionError(error)) {
      showToast({ title: getErrorMessage(error), message: notOnDevice, tone: 'warning' });
    } else showError(error);
  }

  const [openAttachment, isOpening] = useAsyncAction(async () => {
    const uri = await dispatch(loadFile({ kind: 'attachment', id }));
    await shareFile({ uri, fileName, mimeType });
  }, showOpenError);

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityHint={openHint}
        aria-busy={isOpening}
        onPress={openAttachment}
        style={styles.file}
      >
        <IconTile tone="neutral" icon={mimeType.startsWith('image/') ? 'image' : 'document-text'} />
        <View style={styles.text}>
          <AppText numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </AppText>
          <AppText variant="caption" color={uploadState === 'failed' ? 'dangerText' : 'mutedText'}>
            {details}
          </AppText>
        </View>
        {isOpening && <Spinner />}
        {!isOpening && !onRemove && <Icon name="download-outline" color="accent" />}
      </Touchable>
      {onRemove && (
        <IconButton
          icon="close-circle"
          size={22}
          color="idleIcon"
          label={formatRemove(fileName)}
          onPress={() => onRemove(id)}
          style={styles.removeButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center' },
  file: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  removeButton: { marginRight: -10 },
});
