// Steps that the tests of the account screens share.
import { screen, waitFor } from '@testing-library/react-native';

import { fillFields, pressText } from './controlSteps';

export async function submitSignIn({ email, password }) {
  await screen.findByLabelText('Password');
  fillFields({ Email: email, Password: password });
  await pressText('Sign in');
}

export async function submitSignUp({ email, password = 'long password' }) {
  await pressText('Create an account');
  fillFields({ Email: email, Password: password });
  await pressText('Create account');
}

/** Resolves to the code at `codeIndex` among those mailed to `email`, once the server has sent it. */
export function waitForMailedCode(backend, email, codeIndex = 0) {
  return waitFor(async () => {
    const mails = (await backend.getMails()).filter((mail) => mail.to === email);
    const codes = mails.flatMap((mail) => /Your code is (\d{6})/.exec(mail.text)?.[1] ?? []);
    expect(codes.length).toBeGreaterThan(codeIndex);
    return codes[codeIndex];
  });
}
