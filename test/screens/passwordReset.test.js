// Password reset by emailed code.
import { screen } from '@testing-library/react-native';

import { waitForMailedCode } from '../support/accountSteps';
import { fillFields, pressText } from '../support/controlSteps';
import { renderApp, waitForPathname } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';

const NEW_PASSWORD = 'a new password';

const backend = setUpBackend();
let account;

beforeEach(async () => {
  account = await backend.createAccount();
  await renderApp({ backend });
});

async function requestCode(email) {
  await pressText('Forgot password?');
  fillFields({ Email: email });
  await pressText('Send code');
  await screen.findByText('Check your email');
}

async function submitCode(code) {
  fillFields({ '6-digit code': code, 'New password': NEW_PASSWORD });
  await pressText('Save and sign in');
}

test('the emailed code sets the password and signs in', async () => {
  await requestCode(account.email);

  await submitCode(await waitForMailedCode(backend, account.email));

  await screen.findByText('No boxes yet – add your first box');
  const response = await account.request('POST', '/auth/signin', {
    email: account.email,
    password: NEW_PASSWORD,
  });
  expect(response.status).toBe(200);
});

test('the address typed at sign-in is carried over', async () => {
  fillFields({ Email: 'name+boxes@example.com' });

  await pressText('Forgot password?');

  await waitForPathname('/reset-password');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('name+boxes@example.com');
});

test('an incorrect code is rejected and the new password is kept', async () => {
  await requestCode(account.email);
  const code = await waitForMailedCode(backend, account.email);

  await submitCode(code === '000000' ? '000001' : '000000');

  await screen.findByText('That code is wrong or has expired.');
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
});

test('a resent code is accepted', async () => {
  await requestCode(account.email);
  await pressText('Send a new code');
  await screen.findByText('Code sent');

  await submitCode(await waitForMailedCode(backend, account.email, 1));

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
});

test('a mistyped address can be edited after the code is requested', async () => {
  await requestCode('typo@example.com');

  await pressText('Use a different email');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('typo@example.com');
});

test('"Back to sign in" returns to the sign-in screen', async () => {
  await pressText('Forgot password?');

  await pressText('Back to sign in');

  await waitForPathname('/sign-in');
});
