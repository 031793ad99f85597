// Checks an uploaded image's format and size from its header, without decoding its pixels.
import sharp from 'sharp';

import { HttpError } from '../http/HttpError.js';
import { MAX_BUFFERED_IMAGE_PIXELS, MAX_IMAGE_PIXELS, MAX_IMAGE_SIDE_PIXELS } from '../limits.js';

const SUPPORTED_FORMATS = ['JPEG', 'PNG', 'WebP'];

// Matched against the first bytes as Latin-1. Unsupported formats are listed so that the error can name them.
const SIGNATURES = {
  JPEG: /^\xff\xd8\xff/,
  PNG: /^\x89PNG/,
  WebP: /^RIFF.{4}WEBP/s,
  AVIF: /^.{4}ftypavi[fs]/s,
  HEIC: /^.{4}ftyp(hei|hev|mif|msf)/s,
  GIF: /^GIF8/,
  TIFF: /^(II\*|MM.\*)/s,
  BMP: /^BM/,
  PDF: /^%PDF/,
};

function detectFormat(buffer) {
  const header = buffer.toString('latin1', 0, 16);
  return Object.keys(SIGNATURES).find((format) => SIGNATURES[format].test(header));
}

function assertImageSize({ width, height, format, isProgressive }) {
  const maxPixels = isProgressive || format === 'webp' ? MAX_BUFFERED_IMAGE_PIXELS : MAX_IMAGE_PIXELS;
  if (width * height > maxPixels || Math.max(width, height) > MAX_IMAGE_SIDE_PIXELS) {
    throw new HttpError(
      'image_too_large',
      `Image size ${width} x ${height} exceeds ${maxPixels} pixels or ${MAX_IMAGE_SIDE_PIXELS} per side`,
    );
  }
}

export function createDecodeError(cause) {
  return new HttpError('invalid_image', `file is truncated or corrupt: ${cause.message}`);
}

export async function validateImage(buffer) {
  const format = detectFormat(buffer);
  if (!SUPPORTED_FORMATS.includes(format)) {
    const description = format ?? 'not a recognized image';
    throw new HttpError('unsupported_image', `file is ${description}; expected JPEG, PNG or WebP`);
  }

  const metadata = await sharp(buffer, { limitInputPixels: false, failOn: 'truncated' })
    .metadata()
    .catch((error) => {
      throw createDecodeError(error);
    });
  assertImageSize(metadata);
}
