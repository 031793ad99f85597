// Reads multipart uploads into memory, within a per-file limit and a budget for concurrent uploads.
import { promisify } from 'node:util';

import multer from 'multer';

import { MAX_ATTACHMENT_BYTES } from '../../domain/limits.js';
import { MAX_BUFFERED_BYTES, MAX_BUFFERED_BYTES_PER_USER } from '../limits.js';
import { HttpError } from './HttpError.js';

// Allows for the multipart boundaries and text fields.
const MAX_BODY_BYTES = MAX_ATTACHMENT_BYTES + 64 * 1024;

const parseMultipart = promisify(
  multer({
    storage: multer.memoryStorage(),
    defParamCharset: 'utf8',
    limits: {
      fileSize: MAX_ATTACHMENT_BYTES,
      files: 1,
      fields: 10,
      fieldSize: 4096,
      fieldNestingDepth: 0,
      parts: 12,
    },
  }).single('file'),
);

function createFileSizeError() {
  return new HttpError('file_too_large', `file exceeds the limit of ${MAX_ATTACHMENT_BYTES} bytes (20 MB)`);
}

async function readFilePart(request, response) {
  try {
    await parseMultipart(request, response);
  } catch (error) {
    if (error.code === 'LIMIT_FILE_SIZE') throw createFileSizeError();
    throw new HttpError('invalid_request', `Invalid multipart body: ${error.message}`);
  }
  if (!request.file) throw new HttpError('invalid_request', 'file: expected a multipart file part');
}

/**
 * Returns `receiveUpload(handler)`, which wraps a route handler that reads `request.file`. An upload counts
 * against the budget until its handler settles, even if the client has disconnected.
 */
export function createUploadReceiver() {
  const reservations = new Set();

  function reserveBytes(userId, byteCount) {
    let totalBytes = byteCount;
    let userBytes = byteCount;
    for (const reservation of reservations) {
      totalBytes += reservation.byteCount;
      if (reservation.userId === userId) userBytes += reservation.byteCount;
    }
    if (totalBytes > MAX_BUFFERED_BYTES || userBytes > MAX_BUFFERED_BYTES_PER_USER) {
      throw new HttpError('rate_limited', 'Concurrent uploads exceed the memory budget', {
        retryAfterSeconds: 5,
      });
    }
    const reservation = { userId, byteCount };
    reservations.add(reservation);
    return reservation;
  }

  return (handler) => async (request, response) => {
    const byteCount = Number(request.get('Content-Length') ?? MAX_BODY_BYTES);
    if (byteCount > MAX_BODY_BYTES) throw createFileSizeError();

    const reservation = reserveBytes(request.user.id, byteCount);
    try {
      await readFilePart(request, response);
      await handler(request, response);
    } finally {
      reservations.delete(reservation);
    }
  };
}
