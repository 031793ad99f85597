// Sign-in and sign-up with an email address and a password.
import { screen } from '@testing-library/react-native';

import { submitSignIn, submitSignUp } from '../support/accountSteps';
import { fillFields, pressLabel, pressText } from '../support/controlSteps';
import { renderApp, waitForPathname } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';

const backend = setUpBackend();
let account;

beforeEach(async () => {
  account = await backend.createAccount();
  await renderApp({ backend });
});

test('sign-up leads straight to Boxes', async () => {
  await submitSignUp({ email: 'new@example.com' });

  expect(await screen.findByText('No boxes yet – add your first box')).toBeOnTheScreen();
});

test("sign-in shows the account's boxes", async () => {
  await account.createBox({ name: 'Dishes' });

  await submitSignIn(account);

  expect(await screen.findByText('Dishes')).toBeOnTheScreen();
});

test('sign-in ignores letter case and surrounding spaces in the address', async () => {
  await submitSignIn({ ...account, email: ` ${account.email.toUpperCase()} ` });

  await waitForPathname('/');
});

test.each([
  ['an empty address', { email: '' }, 'Enter an email address.'],
  ['a malformed address', { email: 'name@example' }, 'Enter a valid email address.'],
  ['an empty password', { password: '' }, 'Enter your password.'],
  ['an incorrect password', { password: 'short' }, 'Wrong email or password.'],
])('sign-in rejects %s', async (_description, overrides, expectedMessage) => {
  await submitSignIn({ ...account, ...overrides });

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('sign-up rejects a short password', async () => {
  await submitSignUp({ email: 'short@example.com', password: '1234567' });

  expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
});

test('sign-up rejects an address that has an account', async () => {
  await submitSignUp(account);

  expect(await screen.findByText('That email already has an account.')).toBeOnTheScreen();
});

test('a sign-in without a connection keeps the input for the next attempt', async () => {
  await backend.setFaults([{ mode: 'disconnect' }]);
  await submitSignIn(account);
  await screen.findByText('Needs connection');

  await backend.setFaults([]);
  await pressText('Sign in');

  await waitForPathname('/');
});

test('switching to sign-up keeps the address', async () => {
  fillFields({ Email: 'typed@example.com' });

  await pressText('Create an account');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('typed@example.com');
});

test('the autofill hint of the password follows the mode', async () => {
  expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'current-password');

  await pressText('Create an account');

  expect(screen.getByLabelText('Password')).toHaveProp('autoComplete', 'new-password');
});

test('the toggle reveals the password', () => {
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  pressLabel('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
