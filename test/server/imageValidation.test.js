// Files that both /photos and /scan reject, judged by their bytes.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { crc32 } from 'node:zlib';

import { assertError } from './support/assertions.js';
import { createImage, setUpBox, SMALL_JPEG } from './support/fixtures.js';

// Rewrites the dimensions and checksum of a small PNG's IHDR chunk.
async function createPngWithDeclaredSize(sidePixels, options) {
  const png = await createImage(8, 8).png(options).toBuffer();
  png.writeUInt32BE(sidePixels, 16);
  png.writeUInt32BE(sidePixels, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

// [description, file, status, code, message]
const REJECTED_FILES = [
  ['a text file named b.jpg', Buffer.from('Just text'), 415, 'unsupported_image', /not a recognized image/],
  ['an empty file', Buffer.alloc(0), 415, 'unsupported_image', /not a recognized image/],
  [
    'an SVG',
    Buffer.from('<svg width="8" height="8"/>'),
    415,
    'unsupported_image',
    /expected JPEG, PNG or WebP/,
  ],
  ['a HEIC', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 415, 'unsupported_image', /HEIC/],
  ['a GIF', await createImage(8, 8).gif().toBuffer(), 415, 'unsupported_image', /GIF/],
  ['a truncated JPEG', SMALL_JPEG.subarray(0, 100), 422, 'invalid_image', /truncated or corrupt/],
  [
    'a PNG that declares 50000 x 50000',
    await createPngWithDeclaredSize(50_000),
    413,
    'image_too_large',
    /50000 x 50000/,
  ],
  [
    'an interlaced PNG of 8000 x 8000',
    await createPngWithDeclaredSize(8000, { progressive: true }),
    413,
    'image_too_large',
    /8000 x 8000/,
  ],
  ['a PNG of 40000 x 1', await createImage(40_000, 1).png().toBuffer(), 413, 'image_too_large', /40000 x 1/],
  ['a 25 MB file', Buffer.concat([SMALL_JPEG], 25 * 1024 * 1024), 413, 'file_too_large', /20 MB/],
];

for (const route of ['/photos', '/scan']) {
  for (const [description, buffer, status, code, messagePattern] of REJECTED_FILES) {
    test(`POST ${route} rejects ${description} and names the cause`, async (t) => {
      const { owner, box } = await setUpBox(t);
      const response = await owner.uploadFile(route, {
        id: randomUUID(),
        boxId: box.id,
        buffer,
        fileName: 'b.jpg',
        mimeType: 'image/jpeg',
      });

      assertError(response, status, code);
      assert.match(response.body.error.message, messagePattern);
    });
  }
}
