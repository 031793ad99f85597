// The checks on a reminder before it is saved.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { validateReminder } from '../../utils/validateReminder.js';

const TODAY = '2027-03-14';

const CASES = [
  ['accepts a cleared reminder', null, undefined],
  ['accepts today', { dueDate: TODAY, note: null }, undefined],
  ['accepts a note of 500 characters', { dueDate: '2028-01-01', note: 'a'.repeat(500) }, undefined],
  ['rejects yesterday', { dueDate: '2027-03-13' }, 'Choose today or a later date.'],
  ['rejects a date that does not exist', { dueDate: '2028-02-30' }, 'Choose today or a later date.'],
  ['rejects a note of 501 characters', { dueDate: TODAY, note: 'a'.repeat(501) }, 'That note is too long.'],
];

for (const [title, reminder, expected] of CASES) {
  test(`validateReminder ${title}`, () => assert.equal(validateReminder(reminder, TODAY), expected));
}
