// Signs out after an attempt to sync and a confirmation that names what would be lost.
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import ConfirmDialog from '../../components/ConfirmDialog';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Spinner from '../../components/Spinner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { strings } from '../../locales';
import { selectDrafts, selectPendingChangeCount, selectRejectedChanges, signOut } from '../../store';
import { runBoundedSync } from '../../store/runBoundedSync';
import { describeUnsyncedChanges } from '../../utils/describeUnsyncedChanges';

const messages = strings.account.signOut;

export default function SignOutRow() {
  const dispatch = useDispatch();
  const pendingCount = useSelector(selectPendingChangeCount);
  const rejectedCount = useSelector((state) => selectRejectedChanges(state).length);
  const draftCount = useSelector((state) => Object.keys(selectDrafts(state)).length);
  const [isPromptVisible, setIsPromptVisible] = useState(false);
  const lossWarning = describeUnsyncedChanges({ pendingCount, rejectedCount, draftCount });

  const [prepareSignOut, isSyncing] = useAsyncAction(async () => {
    if (pendingCount > 0) await dispatch(runBoundedSync());
    setIsPromptVisible(true);
  });
  const [endSession] = useAsyncAction(() => dispatch(signOut()));

  return (
    <>
      <ListRow
        aria-busy={isSyncing}
        title={messages.label}
        subtitle={isSyncing && messages.syncing}
        leading={<IconTile tone="neutral" icon="log-out-outline" />}
        trailing={isSyncing && <Spinner />}
        onPress={prepareSignOut}
      />
      <ConfirmDialog
        isVisible={isPromptVisible}
        tone={lossWarning ? 'danger' : 'accent'}
        icon="log-out"
        title={messages.title}
        message={lossWarning ?? messages.message}
        confirmLabel={lossWarning ? messages.confirmWithLoss : messages.label}
        onConfirm={endSession}
        onClose={() => setIsPromptVisible(false)}
      />
    </>
  );
}
