// The number of pending changes, with a button that syncs them.
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../components/Button';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useToast } from '../../hooks/useToast';
import { strings } from '../../locales';
import { runSyncCycle, selectIsOnline, selectPendingChangeCount } from '../../store';

const messages = strings.account.sync;

export default function SyncCard() {
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const isOnline = useSelector(selectIsOnline);
  const pendingCount = useSelector(selectPendingChangeCount);

  const [startSync, isSyncing] = useAsyncAction(async () => {
    const { isSuccessful } = await dispatch(runSyncCycle());
    showToast(isSuccessful ? { title: messages.done } : { ...messages.failed, tone: 'warning' });
  });

  return (
    <Card title={messages.title}>
      <ListRow
        title={messages.formatPendingCount(pendingCount)}
        subtitle={isOnline ? messages.onlineHint : messages.offlineHint}
        leading={
          pendingCount > 0 ? (
            <IconTile tone="warning" icon="cloud-upload-outline" />
          ) : (
            <IconTile tone="success" icon="cloud-done-outline" />
          )
        }
      />
      <Button variant="tinted" isCompact label={messages.start} isBusy={isSyncing} onPress={startSync} />
    </Card>
  );
}
