// Sign-in and sign-up with an email address and a password, or with Apple.
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import EmailField from '../../components/EmailField';
import Notice from '../../components/Notice';
import PasswordField from '../../components/PasswordField';
import SignInLayout from '../../components/SignInLayout';
import SignInField from '../../components/SignInLayout/SignInField';
import SubmitButton from '../../components/SignInLayout/SubmitButton';
import TextButton from '../../components/SignInLayout/TextButton';
import { credentialsSchema } from '../../domain/schemas';
import { useRequestForm } from '../../hooks/useRequestForm';
import { strings } from '../../locales';
import { selectIsSessionExpired, selectLastEmail, signIn, signUp } from '../../store';
import { signInFormSchema } from '../../utils/accountSchemas';
import AppleSignInSection from './AppleSignInSection';

export default function SignInScreen() {
  const dispatch = useDispatch();
  const lastEmail = useSelector(selectLastEmail);
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const passwordRef = useRef(null);
  const [isSignUp, setIsSignUp] = useState(false);

  const form = useRequestForm({
    schema: isSignUp ? credentialsSchema : signInFormSchema,
    initialValues: { email: lastEmail ?? '', password: '' },
    onSubmit: (credentials) => dispatch(isSignUp ? signUp(credentials) : signIn(credentials)),
  });

  function toggleMode() {
    form.clearErrors();
    setIsSignUp(!isSignUp);
  }

  function openPasswordReset() {
    router.navigate({ pathname: '/reset-password', params: { email: form.values.email } });
  }

  return (
    <SignInLayout {...(isSignUp ? strings.signIn.signUpHeadings : strings.signIn.signInHeadings)}>
      {isSessionExpired && !isSignUp && <Notice {...strings.signIn.sessionExpired} />}
      <SignInField
        component={EmailField}
        {...form.getFieldProps('email')}
        textContentType="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <SignInField
        component={PasswordField}
        {...form.getFieldProps('password')}
        ref={passwordRef}
        isNew={isSignUp}
        onSubmitEditing={form.submit}
      />
      {!isSignUp && (
        <TextButton
          label={strings.signIn.forgotPassword}
          onPress={openPasswordReset}
          style={styles.resetButton}
        />
      )}
      <SubmitButton form={form} label={isSignUp ? strings.signIn.signUp : strings.signIn.signIn} />
      <AppleSignInSection />
      <TextButton
        label={isSignUp ? strings.signIn.switchToSignIn : strings.signIn.switchToSignUp}
        isDisabled={form.isSubmitting}
        onPress={toggleMode}
      />
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  resetButton: { alignSelf: 'flex-end', marginTop: -16 },
});
