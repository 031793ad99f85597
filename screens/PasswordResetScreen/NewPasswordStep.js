// The second step of a password reset, which takes the emailed code and the new password, and signs in.
import { useDispatch } from 'react-redux';

import CodeField from '../../components/CodeField';
import PasswordField from '../../components/PasswordField';
import SignInLayout from '../../components/SignInLayout';
import SignInField from '../../components/SignInLayout/SignInField';
import SubmitButton from '../../components/SignInLayout/SubmitButton';
import TextButton from '../../components/SignInLayout/TextButton';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useToast } from '../../hooks/useToast';
import { strings } from '../../locales';
import { requestPasswordReset, resetPassword } from '../../store/accountThunks';
import { newPasswordFormSchema } from '../../utils/accountSchemas';

export default function NewPasswordStep({ email, onChangeEmail }) {
  const dispatch = useDispatch();
  const { showToast } = useToast();

  const form = useRequestForm({
    schema: newPasswordFormSchema,
    initialValues: { code: '', password: '' },
    onSubmit: async ({ code, password }) => {
      await dispatch(resetPassword({ email, code, password }));
      showToast({ title: strings.signIn.reset.done });
    },
  });

  const [resendCode, isResending] = useAsyncAction(async () => {
    await dispatch(requestPasswordReset(email));
    form.setValue('code', '');
    showToast({ title: strings.signIn.codeSent, message: email });
  });

  return (
    <SignInLayout
      title={strings.signIn.reset.codeTitle}
      message={strings.signIn.reset.formatCodeMessage(email)}
    >
      <SignInField component={CodeField} {...form.getFieldProps('code')} />
      <SignInField
        component={PasswordField}
        {...form.getFieldProps('password')}
        label={strings.signIn.reset.newPassword}
        isNew
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={strings.signIn.reset.submit} />
      <TextButton label={strings.signIn.resendCode} isDisabled={isResending} onPress={resendCode} />
      <TextButton label={strings.signIn.reset.changeEmail} onPress={onChangeEmail} />
    </SignInLayout>
  );
}
