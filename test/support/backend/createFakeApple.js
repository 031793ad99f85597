// Signs Apple identity tokens with a local key, and builds the real verifier on that key.
import { generateKeyPair, SignJWT } from 'jose';

import { APPLE_ISSUER, createAppleVerifier } from '../../../server/accounts/createAppleVerifier.js';

const CLIENT_ID = 'com.example.underlid';

export function createFakeApple() {
  // RSA key generation is slow, and most tests never use the key.
  let keyPairPromise;
  const getKeyPair = () => (keyPairPromise ??= generateKeyPair('RS256'));

  return {
    verifier: createAppleVerifier({
      clientId: CLIENT_ID,
      keySet: async () => (await getKeyPair()).publicKey,
    }),

    /** `claims` holds `sub`, `email` and the hashed `nonce`, and may override any default claim. */
    async signToken(claims) {
      const exp = Math.floor(Date.now() / 1000) + 600;
      return new SignJWT({ iss: APPLE_ISSUER, aud: CLIENT_ID, exp, email_verified: true, ...claims })
        .setProtectedHeader({ alg: 'RS256' })
        .sign((await getKeyPair()).privateKey);
    },
  };
}
