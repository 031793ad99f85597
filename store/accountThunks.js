// Account requests that need a connection: Apple sign-in, password reset and email verification.
import { requestApi } from './requests.js';
import { startSession, updateUser } from './sessionThunks.js';

function requestSession(url, fields) {
  return async (dispatch, getState, { clock }) => {
    const data = { ...fields, timeZone: clock.getTimeZone() };
    const response = await dispatch(requestApi({ method: 'POST', url, data }));
    await dispatch(startSession(response));
  };
}

function requestUserUpdate(url, data) {
  return async (dispatch) => {
    const { user } = await dispatch(requestApi({ method: 'POST', url, data }));
    await dispatch(updateUser(user));
  };
}

export function signInWithApple({ identityToken, nonce, displayName }) {
  return requestSession('/auth/apple', { identityToken, nonce, displayName });
}

export function requestPasswordReset(email) {
  return requestApi({ method: 'POST', url: '/auth/password/request', data: { email } });
}

/** Sets the password and signs in. The server ends the account's other sessions. */
export function resetPassword({ email, code, password }) {
  return requestSession('/auth/password/reset', { email, code, password });
}

export function verifyEmail(code) {
  return requestUserUpdate('/auth/verify', { code });
}

/** An `email` other than the account's unverified address replaces that address. */
export function sendVerificationCode(email) {
  return requestUserUpdate('/auth/verify/resend', { email });
}
