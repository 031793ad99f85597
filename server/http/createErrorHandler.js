// Converts any error that a route throws to the API's JSON error format.
import { HttpError } from './HttpError.js';

function convertError(error) {
  if (error instanceof HttpError) return error;
  if (error.type === 'entity.too.large') {
    return new HttpError('payload_too_large', `Request body exceeds ${error.limit} bytes`);
  }
  // Express sets a 4xx `status` for a malformed request. It also does so for a stored file that is missing
  // from the disk, which is a server fault.
  const isClientError = error.status >= 400 && error.status < 500 && error.code !== 'ENOENT';
  if (isClientError) return new HttpError('invalid_request', error.message);
  return new HttpError('internal_error', 'Internal server error');
}

export function createErrorHandler(reportError) {
  return (error, request, response, next) => {
    if (response.headersSent) return next(error);

    const { code, status, message, retryAfterSeconds } = convertError(error);
    if (code === 'internal_error') reportError(`${request.method} ${request.path} failed`, error);
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response.status(status).type('json').json({ error: { code, message } });
  };
}
