// Presents the system's Sign in with Apple sheet.
import * as AppleAuthentication from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import { MAX_NAME_LENGTH } from '../domain/limits';

/** Resolves to `{ identityToken, nonce, displayName }`, or to null if the user cancels. */
export async function requestAppleIdentity() {
  const { FULL_NAME, EMAIL } = AppleAuthentication.AppleAuthenticationScope;
  // The token holds only the hash, so the server accepts it only from the client that knows `nonce`.
  const nonce = randomUUID();
  const nonceHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);

  try {
    const { identityToken, fullName } = await AppleAuthentication.signInAsync({
      requestedScopes: [FULL_NAME, EMAIL],
      nonce: nonceHash,
    });
    const displayName = fullName && AppleAuthentication.formatFullName(fullName).slice(0, MAX_NAME_LENGTH);
    return { identityToken, nonce, displayName };
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}
