// Converts an uploaded image to the stored photo and thumbnail: upright JPEGs with no metadata.
import pLimit from 'p-limit';
import sharp from 'sharp';

import { MAX_PHOTO_SIDE_PIXELS } from '../../domain/limits.js';
import { createDecodeError, validateImage } from './validateImage.js';

const THUMBNAIL_SIDE_PIXELS = 400;
const JPEG_QUALITY = 82;

// Every upload is decoded once, so libvips' operation cache would only retain memory.
sharp.cache(false);

// Images are decoded one at a time, which bounds memory use and leaves worker threads for other requests.
const enqueueDecoding = pLimit(1);

function resizeToJpeg(buffer, sidePixels) {
  // Some cameras write JPEGs that decode correctly with warnings, which sharp rejects by default.
  return sharp(buffer, { autoOrient: true, failOn: 'truncated' })
    .resize(sidePixels, sidePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer({ resolveWithObject: true })
    .catch((error) => {
      throw createDecodeError(error);
    });
}

/** Resolves to the `photo` record and the `buffersByPath` to store for it. */
export async function encodePhoto(id, buffer) {
  await validateImage(buffer);
  const { data, info } = await enqueueDecoding(() => resizeToJpeg(buffer, MAX_PHOTO_SIDE_PIXELS));
  const thumbnail = await resizeToJpeg(data, THUMBNAIL_SIDE_PIXELS);
  return {
    photo: { id, width: info.width, height: info.height, sizeBytes: data.length },
    buffersByPath: { [`photos/${id}`]: data, [`thumbnails/${id}`]: thumbnail.data },
  };
}
