// Verifies the user's address with the emailed code, and offers a new code or a corrected address.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useRequestForm } from '../hooks/useRequestForm';
import { useToast } from '../hooks/useToast';
import { strings } from '../locales';
import { selectUser } from '../store';
import { sendVerificationCode, verifyEmail } from '../store/accountThunks';
import { codeFormSchema } from '../utils/accountSchemas';
import { getErrorMessage } from '../utils/getErrorMessage';
import AppText from './AppText';
import Button from './Button';
import CodeField from './CodeField';
import EmailCorrectionForm from './EmailCorrectionForm';
import FieldError from './FieldError';
import Notice from './Notice';

export default function EmailVerificationForm({ onVerified }) {
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const email = useSelector(selectUser)?.email;
  const [isCorrectingEmail, setIsCorrectingEmail] = useState(false);
  // Shown inline, because a toast would be behind a dialog that holds this form.
  const [deliveryNotice, setDeliveryNotice] = useState(null);
  useAnnouncement(deliveryNotice?.message);

  const form = useRequestForm({
    schema: codeFormSchema,
    initialValues: { code: '' },
    onSubmit: async ({ code }) => {
      setDeliveryNotice(null);
      await dispatch(verifyEmail(code));
      showToast({ title: strings.account.verification.done });
      onVerified?.();
    },
  });

  async function sendCode(recipientEmail) {
    setDeliveryNotice(null);
    await dispatch(sendVerificationCode(recipientEmail));
    form.setValue('code', '');
    setIsCorrectingEmail(false);
    setDeliveryNotice({ tone: 'success', message: strings.signIn.codeSent });
  }

  const [resendCode, isResending] = useAsyncAction(
    () => sendCode(email),
    (error) => setDeliveryNotice({ tone: 'danger', message: getErrorMessage(error) }),
  );

  if (isCorrectingEmail) {
    return (
      <EmailCorrectionForm
        initialEmail={email}
        onSubmit={sendCode}
        onCancel={() => setIsCorrectingEmail(false)}
      />
    );
  }

  return (
    <View style={styles.form}>
      <AppText variant="secondary" color="mutedText">
        {strings.account.verification.formatPrompt(email)}. {strings.account.verification.reason}
      </AppText>
      {deliveryNotice && <Notice {...deliveryNotice} />}
      <CodeField {...form.getFieldProps('code')} onSubmitEditing={form.submit} />
      <FieldError message={form.formError} />
      <Button label={strings.account.verification.confirm} isBusy={form.isSubmitting} onPress={form.submit} />
      <View>
        <Button
          variant="plain"
          isCompact
          label={strings.signIn.resendCode}
          isBusy={isResending}
          onPress={resendCode}
        />
        <Button
          variant="plain"
          isCompact
          label={strings.account.verification.changeEmail}
          onPress={() => setIsCorrectingEmail(true)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 12 },
});
