// A failed request, or a local write that the server would reject.
export class ApiError extends Error {
  /** `code` is a server error code, 'network_error', 'timeout' or 'canceled'; `status` is the HTTP status. */
  constructor(code, message, { status, cause } = {}) {
    super(message, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }
}

/** True when our server did not respond: no connection, a timeout, or a response from a proxy or captive portal. */
export function isConnectionError(error) {
  return error.code === 'network_error' || error.code === 'timeout';
}
