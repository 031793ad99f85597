// HTTP client for our API. Every failure is an ApiError.
import { create as createHttpClient } from 'axios';

import { ApiError } from './ApiError.js';

const DEFAULT_TIMEOUT_MS = 15_000;

export function getAuthorizationHeaders(token) {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

function convertAxiosError(cause) {
  const { status, data } = cause.response ?? {};
  if (typeof data?.error?.code === 'string') {
    return new ApiError(data.error.code, data.error.message, { status });
  }
  // A reverse proxy's body size limit is as permanent as the server's own.
  return new ApiError(status === 413 ? 'payload_too_large' : 'network_error', cause.message, { status });
}

export function createApiClient(apiUrl) {
  const httpClient = createHttpClient({ baseURL: apiUrl, allowAbsoluteUrls: false });

  /** Resolves to the response body. `config` holds axios's `method`, `url`, `data` and `responseType`. */
  async function request({ token, headers, timeout = DEFAULT_TIMEOUT_MS, signal, ...config }) {
    // React Native's own timeout limits only idle time on iOS, and is reported as a network error on Android.
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, timeout);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) abortRequest();

    let response;
    try {
      response = await httpClient.request({
        ...config,
        headers: { ...headers, ...getAuthorizationHeaders(token) },
        signal: controller.signal,
      });
    } catch (error) {
      if (signal?.aborted) throw new ApiError('canceled', `Request to ${config.url} was canceled`);
      if (controller.signal.aborted) {
        throw new ApiError('timeout', `Request to ${config.url} exceeded ${timeout} ms`);
      }
      throw convertAxiosError(error);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }

    const { status, data } = response;
    if (typeof data !== 'object' || data === null) {
      throw new ApiError('network_error', `Response from ${config.url} is not JSON`, { status });
    }
    return data;
  }

  return { request, getAbsoluteUrl: (url) => httpClient.getUri({ url }) };
}
