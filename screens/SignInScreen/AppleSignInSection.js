// Apple's sign-in button below a divider. Renders nothing on a device without Sign in with Apple.
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  isAvailableAsync,
} from 'expo-apple-authentication';
import { useEffect, useState } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { useDispatch } from 'react-redux';

import AppText from '../../components/AppText';
import FieldError from '../../components/FieldError';
import Spinner from '../../components/Spinner';
import { RADIUS } from '../../constants/Metrics';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePalette } from '../../hooks/usePalette';
import { strings } from '../../locales';
import { requestAppleIdentity } from '../../services/appleSignIn';
import { signInWithApple } from '../../store/accountThunks';

function getAppleErrorMessage({ code }) {
  if (code === 'email_taken') return strings.signIn.apple.emailTaken;
  if (code === 'invalid_credentials') return strings.signIn.apple.failed;
  return strings.errors.byCode[code] ?? strings.signIn.apple.failed;
}

export default function AppleSignInSection() {
  const dispatch = useDispatch();
  const lineStyle = [styles.line, { backgroundColor: usePalette().border }];
  const isDark = useColorScheme() === 'dark';
  const [isAvailable, setIsAvailable] = useState(false);
  const [error, setError] = useState(null);

  const [startSignIn, isSigningIn] = useAsyncAction(async () => {
    setError(null);
    const identity = await requestAppleIdentity();
    if (identity) await dispatch(signInWithApple(identity));
  }, setError);

  useEffect(() => {
    isAvailableAsync().then(setIsAvailable);
  }, []);

  if (!isAvailable) return null;
  return (
    <View style={styles.section}>
      <View style={styles.divider}>
        <View style={lineStyle} />
        <AppText variant="caption" color="mutedText">
          {strings.signIn.apple.divider}
        </AppText>
        <View style={lineStyle} />
      </View>
      {isSigningIn ? (
        <Spinner style={styles.button} />
      ) : (
        <AppleAuthenticationButton
          buttonType={AppleAuthenticationButtonType.CONTINUE}
          buttonStyle={isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
          cornerRadius={RADIUS.listCard}
          onPress={startSignIn}
          style={styles.button}
        />
      )}
      <FieldError message={error && getAppleErrorMessage(error)} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 14 },
  divider: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  line: { flex: 1, height: 1 },
  button: { width: '100%', height: 50 },
});
