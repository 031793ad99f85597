// The Trash screen.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { selectPendingChangeCount } from '../../store';
import { getBoxCard, getCardNames, swipeBoxCard } from '../support/boxCardSteps';
import { pressLabel } from '../support/controlSteps';
import { renderApp } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';

const backend = setUpBackend();
let account;

beforeEach(async () => {
  account = await backend.createAccount();
});

async function renderTrash(...names) {
  for (const name of names) {
    const box = await account.createBox({ name });
    await account.request('POST', `/boxes/${box.id}/trash`);
  }
  await renderApp({ backend, account, initialUrl: '/trash' });
}

test('acceptance check 5: a swiped box moves to Trash, and Restore returns it with its items', async () => {
  const box = await account.createBox({
    name: 'Dishes',
    items: [{ name: 'Mug', quantity: 6 }, { name: 'Kettle' }],
  });
  const { store } = await renderApp({ backend, account });

  await swipeBoxCard('Dishes', { dx: -160 });
  await waitFor(() => expect(getCardNames()).toEqual([]));
  act(() => router.navigate('/trash'));
  fireEvent.press(await screen.findByLabelText('Restore Dishes'));
  await screen.findByText('Trash is empty');
  pressLabel('Back');

  await waitFor(() => expect(getBoxCard('Dishes')).toHaveTextContent(/2 items/));
  await waitFor(() => expect(selectPendingChangeCount(store.getState())).toBe(0));
  expect(await account.getBox(box.id)).toMatchObject({ status: 'active', items: box.items });
});

test('shows the deletion date', async () => {
  await renderTrash('Books');
  const [{ trashedAt }] = await account.getBoxes();
  const expectedDate = new Date(trashedAt).toLocaleDateString('en-US', { dateStyle: 'medium' });
  expect(screen.getByText(`Deleted ${expectedDate}`)).toBeVisible();
});

test('a confirmed "Delete forever" removes the box from the server', async () => {
  await renderTrash('Books');
  pressLabel('Delete forever: Books');
  pressLabel('Delete forever');
  await screen.findByText('Trash is empty');
  await waitFor(async () => expect(await account.getBoxes()).toEqual([]));
});

test('a canceled "Delete forever" keeps the box', async () => {
  await renderTrash('Books');
  pressLabel('Delete forever: Books');
  pressLabel('Cancel');
  await renderApp({ backend, initialUrl: '/trash' });
  expect(screen.getByText('Books')).toBeVisible();
});

test('trashed boxes can be searched', async () => {
  await renderTrash('Books', 'Tools');
  fireEvent.changeText(screen.getByLabelText('Search the trash'), 'too');
  expect(screen.getByText('Tools')).toBeVisible();
  expect(screen.queryByText('Books')).toBeNull();
});
