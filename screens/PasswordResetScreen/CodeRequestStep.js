// The first step of a password reset, which asks for the account's address.
import { router } from 'expo-router';
import { useDispatch } from 'react-redux';

import EmailField from '../../components/EmailField';
import SignInLayout from '../../components/SignInLayout';
import SignInField from '../../components/SignInLayout/SignInField';
import SubmitButton from '../../components/SignInLayout/SubmitButton';
import TextButton from '../../components/SignInLayout/TextButton';
import { useRequestForm } from '../../hooks/useRequestForm';
import { strings } from '../../locales';
import { requestPasswordReset } from '../../store/accountThunks';
import { emailFormSchema } from '../../utils/accountSchemas';

export default function CodeRequestStep({ initialEmail, onCodeSent }) {
  const dispatch = useDispatch();

  const form = useRequestForm({
    schema: emailFormSchema,
    initialValues: { email: initialEmail },
    onSubmit: async ({ email }) => {
      await dispatch(requestPasswordReset(email));
      onCodeSent(email);
    },
  });

  return (
    <SignInLayout title={strings.signIn.reset.title} message={strings.signIn.reset.message}>
      <SignInField
        component={EmailField}
        {...form.getFieldProps('email')}
        textContentType="username"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={strings.signIn.sendCode} />
      <TextButton label={strings.signIn.reset.back} onPress={() => router.dismissTo('/sign-in')} />
    </SignInLayout>
  );
}
