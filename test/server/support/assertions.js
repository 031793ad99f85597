// Assertions on API responses.
import assert from 'node:assert/strict';

export function assertApplied(response) {
  assert.deepEqual(response, { status: 200, body: { applied: true } });
}

export function assertError(response, status, code) {
  assert.deepEqual({ status: response.status, code: response.body.error?.code }, { status, code });
}

/** Asserts that `actual` has every property of `expected`. */
export function assertProperties(actual, expected) {
  assert.deepEqual(Object.fromEntries(Object.keys(expected).map((key) => [key, actual[key]])), expected);
}
