// Describes why a photo of a review has no suggestions.
import { strings } from '../../locales/index.js';
import { getErrorMessage } from '../getErrorMessage.js';

const { problems } = strings.suggestions;

const FAILED_PROBLEM = { ...problems.failed, icon: 'alert-circle', tone: 'warning' };

const PROBLEMS_BY_ERROR_CODE = {
  network_error: { ...problems.offline, icon: 'cloud-offline', tone: 'warning' },
  detector_loading: { ...problems.loading, icon: 'hourglass', tone: 'accent' },
  detector_unavailable: { ...problems.unavailable, icon: 'construct', tone: 'warning' },
  scan_queue_full: { ...problems.busy, icon: 'time', tone: 'accent' },
  canceled: { ...problems.canceled, icon: 'stop-circle', tone: 'neutral' },
};

const IMAGE_ERROR_CODES = ['image_too_large', 'unsupported_image', 'invalid_image', 'payload_too_large'];

/** Returns `{ title, message, icon, tone, canRetry }`, or null while `photo` is pending or has suggestions. */
export function describeScanProblem({ id, status, errorCode }, rows) {
  if (status === 'pending') return null;
  if (status === 'scanned') {
    const hasRows = rows.some((row) => id in row.countsByPhotoId);
    return hasRows ? null : { ...problems.nothingFound, icon: 'scan', tone: 'neutral', canRetry: false };
  }
  if (IMAGE_ERROR_CODES.includes(errorCode)) {
    return { ...FAILED_PROBLEM, message: getErrorMessage({ code: errorCode }), canRetry: false };
  }
  return { ...(PROBLEMS_BY_ERROR_CODE[errorCode] ?? FAILED_PROBLEM), canRetry: true };
}
