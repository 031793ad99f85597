// Authenticated requests, which also track server reachability and end the session on our 401.
import { ApiError, isConnectionError } from '../services/ApiError.js';
import { runWithSignals } from './concurrency.js';
import { connectionUpdated, selectIsOnline } from './slices/connectionSlice.js';

function setOnline(session, isOnline) {
  if (selectIsOnline(session.getState()) === isOnline) return;
  session.dispatch(connectionUpdated({ isOnline }));
  // The cycle's retries detect when the server answers again.
  if (!isOnline) session.scheduler.requestRetry();
}

/** Our server confirms every write with `{ applied: true }`; any other successful response is not from it. */
export function assertApplied(body) {
  if (body.applied !== true) throw new ApiError('network_error', 'Response body lacks applied: true');
}

export async function sendRequest(session, request) {
  try {
    const body = await runWithSignals([session.signal, request.signal], (signal) =>
      session.services.apiClient.request({ ...request, token: session.token, signal }),
    );
    setOnline(session, true);
    return body;
  } catch (error) {
    if (error.code !== 'canceled') setOnline(session, !isConnectionError(error));
    if (error.code === 'unauthenticated') await session.onUnauthenticated();
    throw error;
  }
}

/** Sends `{ method, url, data, timeout, signal }`, with the token if a user is signed in. Resolves to the body. */
export function requestApi(request) {
  return (dispatch, getState, { apiClient, runtime }) =>
    runtime.session ? sendRequest(runtime.session, request) : apiClient.request(request);
}
