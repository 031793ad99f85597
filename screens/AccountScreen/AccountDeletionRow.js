// Deletes the account after a confirmation.
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import ConfirmDialog from '../../components/ConfirmDialog';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Spinner from '../../components/Spinner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useToast } from '../../hooks/useToast';
import { strings } from '../../locales';
import { deleteAccount, selectIsOnline } from '../../store';
import { getErrorMessage } from '../../utils/getErrorMessage';

const messages = strings.account.deletion;

export default function AccountDeletionRow({ email }) {
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const isOnline = useSelector(selectIsOnline);
  const [isPromptVisible, setIsPromptVisible] = useState(false);

  const [requestDeletion, isDeleting] = useAsyncAction(
    async () => {
      await dispatch(deleteAccount());
      showToast({ title: messages.done });
    },
    (error) => showToast({ tone: 'danger', title: messages.failed, message: getErrorMessage(error) }),
  );

  return (
    <>
      <ListRow
        title={messages.label}
        titleColor="dangerText"
        subtitle={!isOnline && strings.common.needsConnection}
        leading={<IconTile tone="danger" icon="person-remove-outline" />}
        trailing={isDeleting && <Spinner />}
        isDisabled={isDeleting}
        onPress={() => setIsPromptVisible(true)}
      />
      <ConfirmDialog
        isVisible={isPromptVisible}
        title={messages.title}
        message={messages.formatMessage(email)}
        confirmLabel={messages.confirm}
        onConfirm={requestDeletion}
        onClose={() => setIsPromptVisible(false)}
      />
    </>
  );
}
