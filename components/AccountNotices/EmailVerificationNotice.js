// Shows the unverified address, and opens the verification form in a dialog.
import { useState } from 'react';

import { strings } from '../../locales';
import Button from '../Button';
import Dialog from '../Dialog';
import EmailVerificationForm from '../EmailVerificationForm';
import NoticeButton from './NoticeButton';

export default function EmailVerificationNotice({ email }) {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const closeDialog = () => setIsDialogVisible(false);

  return (
    <>
      <NoticeButton
        tone="accent"
        icon="mail-unread"
        title={strings.account.verification.title}
        subtitle={strings.account.verification.formatPrompt(email)}
        onPress={() => setIsDialogVisible(true)}
      />
      <Dialog isVisible={isDialogVisible} title={strings.account.verification.title} onClose={closeDialog}>
        <EmailVerificationForm />
        <Button
          variant="secondary"
          isCompact
          label={strings.account.verification.postpone}
          onPress={closeDialog}
        />
      </Dialog>
    </>
  );
}
