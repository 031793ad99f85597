// Keeps a captive portal's page, or a truncated response, from being stored as a photo or an attachment.
import { ApiError } from './ApiError.js';

async function isJpeg(blob) {
  const bytes = new Uint8Array(await blob.arrayBuffer());
  return bytes[0] === 0xff && bytes[1] === 0xd8;
}

/** Throws unless `blob` has `expectedBytes` bytes. A thumbnail has no known size, and must be a JPEG instead. */
export async function verifyDownload(blob, expectedBytes) {
  const isValid = expectedBytes === undefined ? await isJpeg(blob) : blob.size === expectedBytes;
  if (!isValid)
    throw new ApiError('network_error', `Response of ${blob.size} bytes is not the requested file`);
}
