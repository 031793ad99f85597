// Attachment names.
import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { sanitizeFileName } from '../../domain/fileName.js';

const CASES = [
  ['keeps other scripts, spaces and punctuation', '保証書 (März) #2.pdf', '保証書 (März) #2.pdf'],
  ['composes the decomposed accents that iOS reports', 'Ma\u0308rz.pdf', 'März.pdf'],
  ['drops directories', '../../x.pdf', 'x.pdf'],
  ['drops Windows directories', 'C:\\Scans\\x.pdf', 'x.pdf'],
  ['replaces a name of only dots', '..', 'attachment'],
  ['shortens a long name and keeps its extension', `${'保'.repeat(100)}.pdf`, `${'保'.repeat(83)}.pdf`],
];

for (const [title, fileName, expected] of CASES) {
  test(`sanitizeFileName ${title}`, () => assert.equal(sanitizeFileName(fileName), expected));
}

test('every sanitized name is one path segment of at most 255 bytes', () => {
  const fileNames = fc.oneof(fc.string(), fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' }));
  fc.assert(
    fc.property(fileNames, (fileName) => {
      const sanitizedName = sanitizeFileName(fileName);
      assert.doesNotMatch(sanitizedName, /[/\\]|^\.*$/);
      assert.ok(Buffer.byteLength(sanitizedName) <= 255);
    }),
    { seed: 1 },
  );
});
