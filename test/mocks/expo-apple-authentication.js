// expo-apple-authentication. A test sets the system sheet's outcome with `setAppleAccount` or `setAppleError`.
import { Platform, Pressable } from 'react-native';

export const AppleAuthenticationScope = { FULL_NAME: 0, EMAIL: 1 };
export const AppleAuthenticationButtonType = { SIGN_IN: 0, CONTINUE: 1, SIGN_UP: 2 };
export const AppleAuthenticationButtonStyle = { WHITE: 0, WHITE_OUTLINE: 1, BLACK: 2 };

let outcome;

/** `signToken(nonce)` resolves to the identity token. Apple provides the name only on the first sign-in. */
export function setAppleAccount({ signToken, givenName = null, familyName = null }) {
  outcome = { signToken, fullName: { givenName, familyName } };
}

export function setAppleError(errorCode) {
  outcome = { errorCode };
}

export function resetMock() {
  setAppleError('ERR_REQUEST_CANCELED');
}

export async function isAvailableAsync() {
  return Platform.OS === 'ios';
}

/** Like the native module, passes `nonce` to the token unchanged. */
export async function signInAsync({ nonce }) {
  const { errorCode, signToken, fullName } = outcome;
  if (errorCode) {
    throw Object.assign(new Error(`Authorization failed with ${errorCode}`), { code: errorCode });
  }
  return { identityToken: await signToken(nonce), fullName };
}

export function formatFullName({ givenName, familyName }) {
  return [givenName, familyName].filter(Boolean).join(' ');
}

export function AppleAuthenticationButton({ onPress }) {
  return <Pressable role="button" aria-label="Continue with Apple" onPress={onPress} />;
}
