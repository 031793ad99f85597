// Shows the unverified address, and opens the verification dialog.
import { useState } from 'react';

import { strings } from '../../locales';
import EmailVerificationDialog from '../EmailVerificationDialog';
import NoticeButton from './NoticeButton';

export default function EmailVerificationNotice({ email }) {
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <>
      <NoticeButton
        tone="accent"
        icon="mail-unread"
        title={strings.account.verification.title}
        subtitle={strings.account.verification.formatPrompt(email)}
        onPress={() => setIsDialogVisible(true)}
      />
      <EmailVerificationDialog isVisible={isDialogVisible} onClose={() => setIsDialogVisible(false)} />
    </>
  );
}
