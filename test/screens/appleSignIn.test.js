// Sign in with Apple, with identity tokens that the server verifies against a local key set.
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { setAppleAccount, setAppleError } from '../mocks/expo-apple-authentication';
import { pressLabel, pressText } from '../support/controlSteps';
import { renderApp } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';

const BUTTON_LABEL = 'Continue with Apple';
const FAILURE_MESSAGE = "Couldn't sign in with Apple. Try again, or use your email.";

const backend = setUpBackend();

beforeEach(() => renderApp({ backend }));

function pressAppleButton() {
  return act(async () => pressLabel(BUTTON_LABEL));
}

function signInWithClaims(claims, fullName) {
  const signToken = (nonce) => backend.signAppleToken({ sub: `apple-${claims.email}`, nonce, ...claims });
  setAppleAccount({ signToken, ...fullName });
  return pressAppleButton();
}

test('the Apple button is shown on iOS only', () => {
  expect(screen.queryAllByLabelText(BUTTON_LABEL)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

if (Platform.OS === 'ios') {
  test('a first sign-in creates a verified account with the name that Apple provides', async () => {
    await signInWithClaims({ email: 'relay@example.com' }, { givenName: 'Given', familyName: 'Family' });
    await pressText('Settings');

    expect(screen.getByText('Given Family')).toBeOnTheScreen();
    expect(screen.getByText('relay@example.com')).toBeOnTheScreen();
    expect(screen.queryByText('Confirm your email')).toBeNull();
  });

  test('a sign-in links to the verified account that has the same address', async () => {
    const account = await backend.createAccount();
    await account.createBox({ name: 'Dishes' });

    await signInWithClaims({ email: account.email });

    expect(await screen.findByText('Dishes')).toBeOnTheScreen();
  });

  test('a sign-in does not link to an unverified account', async () => {
    const { email } = await backend.createAccount({ isEmailVerified: false });

    await signInWithClaims({ email });

    expect(
      await screen.findByText(/Sign in with its password and confirm the address first/),
    ).toBeOnTheScreen();
  });

  test('a token with another nonce is rejected', async () => {
    await signInWithClaims({ email: 'other@example.com', nonce: 'another nonce' });

    expect(await screen.findByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  test('a failure of the system sheet is reported', async () => {
    setAppleError('ERR_REQUEST_UNKNOWN');

    await pressAppleButton();

    expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  test('canceling the system sheet shows no error', async () => {
    setAppleError('ERR_REQUEST_CANCELED');

    await pressAppleButton();

    expect(screen.getByLabelText(BUTTON_LABEL)).toBeOnTheScreen();
    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
  });
}
