// Input rules shared by the forms and the server.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  boxFieldsSchema,
  credentialsSchema,
  itemFieldsSchema,
  shareSchema,
  verificationCodeSchema,
} from '../../domain/schemas.js';
import { validateFields } from '../../domain/validateFields.js';

test('a box name is trimmed', () => {
  assert.deepEqual(validateFields(boxFieldsSchema, { name: '  Winter  clothes ' }), {
    values: { name: 'Winter clothes' },
  });
});

test('a blank box name is reported as required', () => {
  assert.deepEqual(validateFields(boxFieldsSchema, { name: ' \u00a0' }).errors, { name: 'required' });
});

test('a box name of 81 characters is too long', () => {
  assert.deepEqual(validateFields(boxFieldsSchema, { name: 'W'.repeat(81) }).errors, { name: 'tooLong' });
});

test('blank notes become null', () => {
  assert.equal(validateFields(boxFieldsSchema, { name: 'Tools', notes: ' \n' }).values.notes, null);
});

for (const quantity of [0, 2.5, 10_000, '3', NaN]) {
  test(`quantity ${quantity} (${typeof quantity}) is invalid`, () => {
    assert.deepEqual(validateFields(itemFieldsSchema, { name: 'Mug', quantity }).errors, {
      quantity: 'invalid',
    });
  });
}

test('an email address is trimmed and lower-cased', () => {
  const { values } = validateFields(shareSchema, { email: ' Viewer@Example.COM ', role: 'viewer' });
  assert.equal(values.email, 'viewer@example.com');
});

for (const [description, email] of [
  ['a leading direction mark', '\u200eviewer@example.com'],
  ['a direction embedding', '\u202aviewer@example.com\u202c'],
  ['full-width characters', 'ｖｉｅｗｅｒ＠example．com'],
]) {
  test(`an email address with ${description} equals the plain address`, () => {
    assert.equal(validateFields(shareSchema, { email, role: 'viewer' }).values.email, 'viewer@example.com');
  });
}

test('a verification code may be typed in Arabic digits', () => {
  assert.equal(verificationCodeSchema.parse('٠١٢ ٧٨٩'), '012789');
});

for (const email of ['viewer', 'viewer@example', 'a@example.com, b@example.com', 'A <a@example.com>']) {
  test(`email address "${email}" is invalid`, () => {
    assert.deepEqual(validateFields(shareSchema, { email, role: 'viewer' }).errors, { email: 'invalid' });
  });
}

test('a password of 7 characters is too short', () => {
  const { errors } = validateFields(credentialsSchema, { email: 'owner@example.com', password: '1234567' });
  assert.deepEqual(errors, { password: 'tooShort' });
});
