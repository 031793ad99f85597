// An error that is sent to the client as `{ error: { code, message } }`.

export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  own_email: 400,
  invalid_code: 400,
  invalid_due_date: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  pro_required: 402,
  forbidden: 403,
  email_not_verified: 403,
  not_found: 404,
  email_taken: 409,
  name_taken: 409,
  attachment_limit: 409,
  not_trashed: 409,
  deleted: 410,
  payload_too_large: 413,
  file_too_large: 413,
  image_too_large: 413,
  unsupported_image: 415,
  invalid_image: 422,
  purchase_rejected: 422,
  rate_limited: 429,
  scan_queue_full: 429,
  internal_error: 500,
  billing_unavailable: 501,
  apple_unavailable: 501,
  detector_unavailable: 503,
  detector_loading: 503,
  mail_unavailable: 503,
  scan_timeout: 504,
};

export class HttpError extends Error {
  constructor(code, message, { retryAfterSeconds } = {}) {
    super(message);
    this.name = 'HttpError';
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
