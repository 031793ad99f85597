// Account requests: sign-up, sign-in, password reset, email verification, sign-out and deletion.
import { assertApplied, requestApi } from './requests.js';
import { endSessionAndWipe, expireSession, startSession, updateUser } from './sessionThunks.js';

const SIGN_OUT_TIMEOUT_MS = 5000;

function requestSession(url, fields) {
  return async (dispatch, getState, { apiClient, clock }) => {
    const data = { ...fields, timeZone: clock.getTimeZone() };
    const response = await apiClient.request({ method: 'POST', url, data });
    await dispatch(startSession(response));
  };
}

function requestUserUpdate(url, data) {
  return async (dispatch) => {
    const { user } = await dispatch(requestApi({ method: 'POST', url, data }));
    await dispatch(updateUser(user));
  };
}

export function signUp({ email, password }) {
  return requestSession('/auth/signup', { email, password });
}

export function signIn({ email, password }) {
  return requestSession('/auth/signin', { email, password });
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

/** Cancels running requests and deletes the user's data from the device, pending changes included. */
export function signOut() {
  return async (dispatch, getState, { apiClient, runtime }) => {
    if (!runtime.session) return;
    const { token, userId } = runtime.session;
    await dispatch(endSessionAndWipe(userId));
    // Signing out works offline: the device no longer has the token, whether or not the server revokes it.
    await apiClient
      .request({ method: 'POST', url: '/auth/signout', token, timeout: SIGN_OUT_TIMEOUT_MS })
      .catch(() => {});
  };
}

/** Deletes the account on the server, and then the user's data on the device. */
export function deleteAccount() {
  return async (dispatch, getState, { apiClient, runtime }) => {
    const { token, userId, signal } = runtime.session;
    try {
      // Not bound to the session: the 401 that the deletion causes for a running sync must not cancel the wipe.
      const body = await apiClient.request({ method: 'DELETE', url: '/account', token });
      assertApplied(body);
    } catch (error) {
      if (error.code === 'unauthenticated' && !signal.aborted) await dispatch(expireSession());
      throw error;
    }
    await dispatch(endSessionAndWipe(userId));
  };
}
