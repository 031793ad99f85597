// Verifies the identity token that Sign in with Apple gives the app.
import { errors, jwtVerify } from 'jose';

import { emailSchema } from '../../domain/schemas.js';
import { HttpError } from '../http/HttpError.js';
import { hashSha256 } from './hashSha256.js';

export const APPLE_ISSUER = 'https://appleid.apple.com';
export const APPLE_KEY_SET_URL = new URL('/auth/keys', APPLE_ISSUER);

// Any other error means that the key set could not be fetched, which says nothing about the token.
const TOKEN_ERROR_TYPES = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

/** `keySet` is a jose key set, and `clientId` is the app's bundle identifier. */
export function createAppleVerifier({ clientId, keySet }) {
  async function getClaims(identityToken) {
    try {
      const { payload } = await jwtVerify(identityToken, keySet, {
        algorithms: ['RS256'],
        issuer: APPLE_ISSUER,
        audience: clientId,
        requiredClaims: ['sub', 'exp', 'nonce'],
      });
      return payload;
    } catch (error) {
      if (!TOKEN_ERROR_TYPES.some((type) => error instanceof type)) throw error;
      throw new HttpError('invalid_credentials', `identityToken is invalid: ${error.message}`);
    }
  }

  return {
    /** Resolves to `{ subject, email }`. `email` is undefined unless Apple has verified it. */
    async verifyIdentity({ identityToken, nonce }) {
      const claims = await getClaims(identityToken);
      if (claims.nonce !== hashSha256(nonce)) {
        throw new HttpError('invalid_credentials', 'nonce does not match the identityToken nonce claim');
      }
      // Apple sends `email_verified` as either a boolean or a string.
      const isEmailVerified = String(claims.email_verified) === 'true';
      return {
        subject: claims.sub,
        email: isEmailVerified ? emailSchema.safeParse(claims.email).data : undefined,
      };
    },
  };
}
