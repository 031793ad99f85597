// A 401 while the device holds a box that has not been sent.
import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';

import { runSyncCycle, saveBox } from '../../store';
import { submitSignIn } from '../support/accountSteps';
import { createAccountClient } from '../support/backend/createAccountClient';
import { pressText } from '../support/controlSteps';
import { renderApp, waitForPathname } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';

const backend = setUpBackend();
let account;

beforeEach(async () => {
  account = await backend.createAccount();
  const { store } = await renderApp({ backend, account, initialUrl: '/settings' });
  await backend.setFaults([{ mode: 'disconnect' }]);
  await act(() =>
    store.dispatch(saveBox({ boxId: randomUUID(), isNew: true, fields: { name: 'Unsent box' } })),
  );
  await backend.revokeSessions(account.email);
  await backend.setFaults([]);
  await act(() => store.dispatch(runSyncCycle()));
  await waitForPathname('/sign-in');
});

// The account's own client has a revoked token, so this signs in as a second device.
async function fetchBoxNames({ email, password, request }) {
  const { body } = await request('POST', '/auth/signin', { email, password });
  const boxes = await createAccountClient(backend.url, body).getBoxes();
  return boxes.map((box) => box.name);
}

test('the sign-in screen explains the sign-out and keeps the address', () => {
  expect(screen.getByText("You've been signed out")).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(account.email);
});

test('the box syncs when the same user signs in after a restart', async () => {
  await renderApp({ backend });

  await submitSignIn(account);

  await screen.findByText('Unsent box');
  await waitFor(async () => expect(await fetchBoxNames(account)).toEqual(['Unsent box']));
});

test('another user neither sees nor sends the box', async () => {
  const otherAccount = await backend.createAccount();

  await submitSignIn(otherAccount);

  await screen.findByText('No boxes yet – add your first box');
  await pressText('Settings');
  expect(screen.getByText('No pending changes')).toBeOnTheScreen();
  expect(await otherAccount.getBoxes()).toEqual([]);
  expect(await fetchBoxNames(account)).toEqual([]);
});
