// Steps and assertions on Box detail and Box edit.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { selectPendingChangeCount } from '../../store';
import { pressButton, pressLabel } from './controlSteps';
import { renderApp, waitForPathname } from './renderApp';

/** Creates an account with one box of `boxFields`, and opens `/box/<id>` followed by `pathSuffix`. */
export async function openBox(backend, { pathSuffix = '', ...boxFields } = {}) {
  const account = await backend.createAccount();
  const box = await account.createBox({ name: 'Kitchen', ...boxFields });
  const { store, services } = await renderApp({
    backend,
    account,
    initialUrl: `/box/${box.id}${pathSuffix}`,
  });
  return { account, box, store, services };
}

export async function expectBoxDetail(box) {
  await waitForPathname(`/box/${box.id}`);
  expect(await screen.findByRole('heading', { name: box.name })).toBeOnTheScreen();
}

export function typeLastItemName(name) {
  fireEvent.changeText(screen.getAllByLabelText('Item name').at(-1), name);
}

export async function addFormItem(name) {
  await pressButton('Add item');
  typeLastItemName(name);
}

export function getItemNames() {
  return screen.getAllByLabelText('Item name').map(({ props }) => props.value);
}

/** Resolves once Box detail is shown and the changes and uploads have been sent. */
export async function saveBoxForm(store) {
  pressLabel('Save');
  await screen.findByTestId('box-detail');
  await waitFor(() => expect(selectPendingChangeCount(store.getState())).toBe(0));
}

/** Waits until the account's newest box on the server matches `expectedFields`, and resolves to it. */
export function waitForServerBox(account, expectedFields) {
  return waitFor(async () => {
    const box = (await account.getBoxes()).at(-1);
    expect(box).toMatchObject(expectedFields);
    return box;
  });
}
