// Steps that the tests of the account screens share.
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

export function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel))
    fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function pressText(text) {
  const element = await screen.findByText(text);
  await act(async () => {
    fireEvent.press(element);
  });
}

export async function pressDialogText(text) {
  const dialog = await screen.findByTestId('modal');
  await act(async () => {
    fireEvent.press(within(dialog).getByText(text));
  });
}

export function dispatchInAct(store, thunk) {
  return act(() => store.dispatch(thunk));
}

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
