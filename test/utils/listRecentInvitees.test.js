// The addresses that Share box offers for a one-tap invitation.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listRecentInvitees } from '../../utils/listRecentInvitees.js';

// One box for each address, shared in the given order.
function createSharedBoxes(emails) {
  return emails.map((inviteeEmail, index) => ({ shares: [{ inviteeEmail, createdAt: index }] }));
}

test('each address is listed once, newest first', () => {
  assert.deepEqual(listRecentInvitees(createSharedBoxes(['a', 'b', 'c', 'a']), []), ['a', 'c', 'b']);
});

test('current members are omitted', () => {
  assert.deepEqual(listRecentInvitees(createSharedBoxes(['a', 'b']), [{ inviteeEmail: 'b' }]), ['a']);
});

test('at most five addresses are listed', () => {
  assert.equal(listRecentInvitees(createSharedBoxes(['a', 'b', 'c', 'd', 'e', 'f']), []).length, 5);
});
