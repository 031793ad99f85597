// Classifies the outcome of a file download, whose response has no JSON body to identify our server.
import { ApiError } from './ApiError.js';

const ERROR_CODES_BY_STATUS = { 403: 'forbidden', 404: 'not_found', 410: 'deleted', 500: 'internal_error' };

/** `status` is undefined when there was no response. */
export function createDownloadError(url, status, cause) {
  return new ApiError(ERROR_CODES_BY_STATUS[status] ?? 'network_error', `Download of ${url} failed`, {
    status,
    cause,
  });
}

async function isJpeg(blob) {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  return bytes[0] === 0xff && bytes[1] === 0xd8;
}

/**
 * Throws unless `blob` has `expectedBytes` bytes, so that a captive portal's page is never stored as a file.
 * A thumbnail has no known size, and must be a JPEG instead.
 */
export async function verifyDownload(blob, expectedBytes) {
  const isValid = expectedBytes === undefined ? await isJpeg(blob) : blob.size === expectedBytes;
  if (!isValid) {
    throw new ApiError('network_error', `Response of ${blob.size} bytes is not the requested file`);
  }
}
