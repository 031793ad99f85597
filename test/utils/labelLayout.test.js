// The geometry and pagination of labels.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { LABEL_FORMATS, LABEL_FORMATS_BY_ID } from '../../constants/LabelFormats.js';
import { formatQrPayload } from '../../domain/qrPayload.js';
import { normalizeLine } from '../../domain/text.js';
import { buildLabelTemplate, POINTS_PER_MM } from '../../utils/labels/buildLabelTemplate.js';
import { buildQrPath } from '../../utils/labels/buildQrPath.js';
import { estimateTextWidth } from '../../utils/labels/fitText.js';
import { layOutLabelText } from '../../utils/labels/layOutLabelText.js';
import { paginateLabels } from '../../utils/labels/paginateLabels.js';

const EPSILON = 1e-6;

const getTemplate = (formatId) => buildLabelTemplate(LABEL_FORMATS_BY_ID[formatId]);

test('every format leaves a quiet zone of 4 modules around the code', () => {
  for (const format of LABEL_FORMATS) {
    const { label, code, textArea } = buildLabelTemplate(format);
    const { moduleCount } = buildQrPath(formatQrPayload(randomUUID()), code.errorCorrectionLevel);
    const [right, bottom] = [code.x + code.size, code.y + code.size];
    const textDistance = Math.max(textArea.x - right, textArea.y - bottom);
    const clearance = Math.min(code.x, code.y, label.width - right, label.height - bottom, textDistance);
    assert.ok(clearance + EPSILON >= (4 * code.size) / moduleCount, format.id);
  }
});

test('a large label uses error correction level Q', () => {
  assert.equal(getTemplate('avery-5163').code.errorCorrectionLevel, 'Q');
});

test('a small label uses error correction level M', () => {
  assert.equal(getTemplate('avery-5160').code.errorCorrectionLevel, 'M');
});

test('only narrow rolls are laid out along the feed', () => {
  const rotatedIds = LABEL_FORMATS.map(({ id }) => id).filter((id) => getTemplate(id).isRotated);
  assert.deepEqual(rotatedIds, ['dymo-30252', 'dymo-99012', 'brother-dk-11201', 'brother-dk-11202']);
});

test('the code on a Dymo address label starts after the unprintable first 5.9 mm', () => {
  assert.ok(getTemplate('dymo-30252').code.x > 5.9 * POINTS_PER_MM);
});

test('any number and name stay inside the text area of any format', () => {
  const names = fc
    .oneof(
      fc.lorem({ maxCount: 12, size: 'max' }),
      fc.string({ unit: 'grapheme', maxLength: 80, size: 'max' }),
    )
    .map(normalizeLine);
  const boxes = fc.record({ number: fc.integer({ min: 1, max: 99_999 }), name: names });

  fc.assert(
    fc.property(fc.constantFrom(...LABEL_FORMATS), boxes, (format, box) => {
      const { textArea } = buildLabelTemplate(format);
      for (const { text, fontSize, baseline } of layOutLabelText(box, textArea)) {
        const visibleText = text.replace(/^\u2067|\u2069$/g, '');
        assert.ok(estimateTextWidth(visibleText) * fontSize <= textArea.width + EPSILON);
        assert.ok(baseline > textArea.y && baseline < textArea.y + textArea.height);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a right-to-left name is isolated from the left-to-right page', () => {
  const [, nameLine] = layOutLabelText({ number: 1, name: 'كتب 2' }, getTemplate('avery-5160').textArea);
  assert.equal(nameLine.text, '\u2067كتب 2\u2069');
});

test('only the first page skips the used slots', () => {
  assert.deepEqual(paginateLabels(['a', 'b', 'c'], ['top', 'middle', 'bottom'], 2), [
    [{ box: 'a', slot: 'bottom' }],
    [
      { box: 'b', slot: 'top' },
      { box: 'c', slot: 'middle' },
    ],
  ]);
});
