// The list of changes that the server rejected.
import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';

import { runSyncCycle, saveBox } from '../../store';
import { pressDialogText, pressLabel, pressText } from '../support/controlSteps';
import { renderApp } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';

const EMPTY_TITLE = 'Nothing left to sort out';

const backend = setUpBackend();
let owner;
let editor;
let box;

// The editor adds two items offline, and the owner removes the share before they sync.
beforeEach(async () => {
  owner = await backend.createAccount();
  editor = await backend.createAccount();
  box = await owner.createBox({ name: 'Garage tools' });
  await owner.shareBox(box.id, editor.email, 'editor');
  const [share] = (await owner.getBox(box.id)).shares;
  const addedItems = ['Hammer', 'Saw'].map((name, index) => ({
    id: randomUUID(),
    name,
    quantity: index + 1,
  }));
  const { store } = await renderApp({ backend, account: editor });

  await backend.setFaults([{ mode: 'disconnect' }]);
  await act(() => store.dispatch(saveBox({ boxId: box.id, addedItems })));
  await owner.request('DELETE', `/boxes/${box.id}/shares/${share.id}`);
  await backend.setFaults([]);
  await act(() => store.dispatch(runSyncCycle()));
  await pressText("2 changes couldn't sync");
});

async function fetchItemNames() {
  return (await owner.getBox(box.id)).items.map((item) => item.name);
}

test('a 403 lists each change with its box and "You don\'t have access to this box"', () => {
  expect(screen.getByText('Add item “Hammer”')).toBeOnTheScreen();
  expect(screen.getByText('Add item “Saw”')).toBeOnTheScreen();
  expect(screen.getAllByText('Garage tools')).toHaveLength(2);
  expect(screen.getAllByText("You don't have access to this box")).toHaveLength(2);
});

test('Retry sends only that change', async () => {
  await owner.shareBox(box.id, editor.email, 'editor');

  pressLabel('Retry: Add item “Saw”');

  await waitFor(async () => expect(await fetchItemNames()).toEqual(['Saw']));
  expect(screen.getByText('Add item “Hammer”')).toBeOnTheScreen();
});

test('"Retry all" sends every change', async () => {
  await owner.shareBox(box.id, editor.email, 'editor');

  await pressText('Retry all');

  await screen.findByText(EMPTY_TITLE);
  expect(await fetchItemNames()).toEqual(['Hammer', 'Saw']);
});

test('a retried change that is rejected again returns to the list', async () => {
  await backend.setFaults([{ mode: 'hang' }]);
  await pressText('Retry all');
  await screen.findByText('Waiting to sync');

  await backend.setFaults([]);

  expect(await screen.findByText('Add item “Saw”')).toBeOnTheScreen();
});

test('Discard removes only that change', async () => {
  pressLabel('Discard: Add item “Saw”');
  await pressDialogText('Discard');

  await waitFor(() => expect(screen.queryByText('Add item “Saw”')).toBeNull());
  expect(screen.getByText('Add item “Hammer”')).toBeOnTheScreen();
});

test('"Discard all" empties the list', async () => {
  await pressText('Discard all');
  await pressDialogText('Discard');

  expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
});

test('a canceled discard keeps the changes', async () => {
  await pressText('Discard all');
  await pressDialogText('Cancel');

  expect(screen.getAllByText(/^Add item/)).toHaveLength(2);
});
