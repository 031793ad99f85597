// Verification of a new account's address, from the notice on the Boxes tab.
import { screen } from '@testing-library/react-native';

import { submitSignUp, waitForMailedCode } from '../support/accountSteps';
import { fillFields, pressText } from '../support/controlSteps';
import { renderApp } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';

const backend = setUpBackend();

async function shareBoxWith(email) {
  const owner = await backend.createAccount();
  const box = await owner.createBox({ name: 'Garage tools' });
  await owner.shareBox(box.id, email, 'viewer');
}

async function signUpAndOpenForm(email) {
  await renderApp({ backend });
  await submitSignUp({ email });
  await screen.findByText('No boxes yet – add your first box');
  await pressText(`Enter the code we sent to ${email}`);
}

async function submitCode(code) {
  fillFields({ '6-digit code': code });
  await pressText('Confirm email');
}

async function submitCorrection(email) {
  await pressText('Wrong address? Change it');
  fillFields({ Email: email });
  await pressText('Send code');
}

test('a shared box arrives only after the address is verified', async () => {
  await shareBoxWith('invitee@example.com');
  await signUpAndOpenForm('invitee@example.com');
  expect(screen.queryByText('Garage tools')).toBeNull();

  await submitCode(await waitForMailedCode(backend, 'invitee@example.com'));

  expect(await screen.findByText('Garage tools')).toBeOnTheScreen();
  expect(screen.queryByText('Confirm your email')).toBeNull();
});

test('a corrected address receives the code and its shared boxes', async () => {
  await shareBoxWith('correct@example.com');
  await signUpAndOpenForm('corect@example.com');

  await submitCorrection('correct@example.com');
  await screen.findByText('Code sent');
  await submitCode(await waitForMailedCode(backend, 'correct@example.com'));

  expect(await screen.findByText('Garage tools')).toBeOnTheScreen();
});

test('a correction to an address that has an account is rejected', async () => {
  const otherAccount = await backend.createAccount();
  await signUpAndOpenForm('duplicate@example.com');

  await submitCorrection(otherAccount.email);

  expect(await screen.findByText('That email already has an account.')).toBeOnTheScreen();
});

test('a code pasted with spaces is accepted', async () => {
  await signUpAndOpenForm('spaces@example.com');
  const code = await waitForMailedCode(backend, 'spaces@example.com');

  await submitCode(` ${code.slice(0, 3)} ${code.slice(3)} `);

  expect(await screen.findByText('Email confirmed')).toBeOnTheScreen();
});

test('an incomplete code is rejected', async () => {
  await signUpAndOpenForm('incomplete@example.com');

  await submitCode('123');

  expect(await screen.findByText('Enter the 6-digit code.')).toBeOnTheScreen();
});

test('a resent code is accepted', async () => {
  await signUpAndOpenForm('resend@example.com');
  await pressText('Send a new code');
  await screen.findByText('Code sent');

  await submitCode(await waitForMailedCode(backend, 'resend@example.com', 1));

  expect(await screen.findByText('Email confirmed')).toBeOnTheScreen();
});

test('a resend without a connection is reported in the dialog', async () => {
  await signUpAndOpenForm('offline@example.com');
  await backend.setFaults([{ mode: 'disconnect' }]);

  await pressText('Send a new code');

  const message = await screen.findByText('Needs connection');
  expect(screen.getByTestId('modal')).toContainElement(message);
});
