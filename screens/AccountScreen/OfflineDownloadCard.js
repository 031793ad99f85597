// "Download for offline": the total size, a confirmation, progress, cancel and resume, and the size used.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ConfirmDialog from '../../components/ConfirmDialog';
import FieldError from '../../components/FieldError';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOfflineDownloadSizes } from '../../hooks/useOfflineDownloadSizes';
import { strings } from '../../locales';
import {
  cancelOfflineDownload,
  pullChanges,
  selectOfflineCachedAt,
  selectOfflineDownload,
  startOfflineDownload,
} from '../../store';
import { formatTimestamp } from '../../utils/calendarDates';
import { formatBytes } from '../../utils/formatBytes';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { getOfflineDownloadPhase } from '../../utils/getOfflineDownloadPhase';
import ProgressBar from './ProgressBar';

const messages = strings.account.download;

const TILES_BY_PHASE = {
  incomplete: { icon: 'cloud-download-outline' },
  running: { icon: 'cloud-download-outline' },
  canceled: { tone: 'neutral', icon: 'pause' },
  failed: { tone: 'warning' },
  complete: { tone: 'success' },
};

function getSubtitle(phase, { downloadedBytes, totalBytes }, sizes, cachedAt) {
  if (phase === 'complete') return messages.formatCompletion(formatTimestamp(cachedAt));
  if (phase !== 'incomplete' && totalBytes > 0) {
    return messages.formatProgress(formatBytes(downloadedBytes), formatBytes(totalBytes));
  }
  return sizes && messages.formatTotal(sizes.fileCount, formatBytes(sizes.totalBytes));
}

export default function OfflineDownloadCard() {
  const dispatch = useDispatch();
  const download = useSelector(selectOfflineDownload);
  const cachedAt = useSelector(selectOfflineCachedAt);
  const [sizes, measureSizes] = useOfflineDownloadSizes();
  const [isPromptVisible, setIsPromptVisible] = useState(false);

  const phase = getOfflineDownloadPhase({
    status: download.status,
    cachedAt,
    remainingBytes: sizes?.remainingBytes,
  });
  const isResumable = phase === 'canceled' || phase === 'failed';
  const startDownload = () => dispatch(startOfflineDownload());

  // The pull makes the size in the prompt include what other devices have added.
  const [prepareDownload, isPreparing] = useAsyncAction(async () => {
    await dispatch(pullChanges());
    const { remainingBytes } = await measureSizes();
    if (remainingBytes > 0) setIsPromptVisible(true);
    else await startDownload();
  });

  return (
    <Card title={messages.title}>
      <ListRow
        title={messages.phases[phase]}
        subtitle={getSubtitle(phase, download, sizes, cachedAt)}
        leading={<IconTile {...TILES_BY_PHASE[phase]} />}
      />
      {phase === 'running' && (
        <>
          <ProgressBar
            label={messages.progress}
            fraction={download.downloadedBytes / Math.max(download.totalBytes, 1)}
          />
          <Button
            variant="secondary"
            isCompact
            label={messages.cancel}
            onPress={() => dispatch(cancelOfflineDownload())}
          />
        </>
      )}
      {phase === 'failed' && <FieldError message={getErrorMessage({ code: download.errorCode })} />}
      {isResumable && <Button isCompact label={messages.resume} onPress={startDownload} />}
      {(phase === 'incomplete' || phase === 'complete') && (
        <Button
          variant={phase === 'complete' ? 'tinted' : 'primary'}
          isCompact
          label={messages.start}
          isBusy={isPreparing}
          onPress={prepareDownload}
        />
      )}
      {sizes && phase !== 'running' && (
        <AppText variant="caption" color="mutedText" style={styles.usage}>
          {messages.formatUsage(formatBytes(sizes.usedBytes))}
        </AppText>
      )}
      {sizes && (
        <ConfirmDialog
          isVisible={isPromptVisible}
          tone="accent"
          icon="cloud-download"
          title={messages.formatPromptTitle(formatBytes(sizes.remainingBytes))}
          message={messages.formatPromptMessage(formatBytes(sizes.totalBytes))}
          confirmLabel={messages.confirm}
          onConfirm={startDownload}
          onClose={() => setIsPromptVisible(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  usage: { textAlign: 'center' },
});
