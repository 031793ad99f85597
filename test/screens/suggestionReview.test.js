// Selecting, correcting and confirming the rows of a suggestion review.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { runSyncCycle, selectBoxById } from '../../store';
import { emitCode } from '../mocks/expo-camera';
import { launchCameraAsync } from '../mocks/expo-image-picker';
import { typeLastItemName, waitForServerBox } from '../support/boxSteps';
import { pressButton, pressCheckbox } from '../support/controlSteps';
import { renderApp, waitForPathname } from '../support/renderApp';
import { pickPhoto, SCAN_LABEL, scanBox } from '../support/reviewSteps';
import { setUpBackend } from '../support/setUpBackend';
import { BLANKET, createSuggestion, HAMMER, KETTLE, MUGS } from '../support/suggestions';

const backend = setUpBackend();

test('acceptance check 4: confirming 2 of 3 suggestions in Box edit adds exactly 2 items with source ai', async () => {
  const { account } = await scanBox(backend, [MUGS, HAMMER, BLANKET], { pathSuffix: '/edit' });

  await pressCheckbox('Hammer');
  await pressButton('Add 2 items');
  await pressButton('Save');

  await waitForServerBox(account, {
    items: [
      { name: 'Mug', quantity: 3, source: 'ai' },
      { name: 'Blanket', quantity: 1, source: 'ai' },
    ],
    photos: [{ width: 400, height: 300 }],
  });
});

test('a scanned label leads to 10 saved items with 2 presses besides those in the system camera', async () => {
  const names = ['Axe', 'Book', 'Cable', 'Drill', 'Fan', 'Globe', 'Hat', 'Iron', 'Jar', 'Kite'];
  await backend.setSuggestions(names.map((name) => createSuggestion(name)));
  const account = await backend.createAccount();
  const box = await account.createBox();
  await renderApp({ backend, account, initialUrl: '/scan' });
  await emitCode(box.qrPayload);

  await pickPhoto(SCAN_LABEL);
  await pressButton('Add 10 items');

  await waitForServerBox(account, { items: names.map((name) => ({ name, source: 'ai' })) });
  expect(launchCameraAsync).toHaveBeenCalledTimes(1);
});

test('nothing is saved before the review is confirmed', async () => {
  const { box, store } = await scanBox(backend, [MUGS]);

  expect(selectBoxById(store.getState(), box.id)).toMatchObject({ items: [], photos: [] });
});

test('uncertain rows follow the likely ones and start unselected', async () => {
  await scanBox(backend, [{ ...KETTLE, isLikely: false }, HAMMER]);

  const [firstRow, secondRow] = screen.getAllByTestId('row');
  expect(within(firstRow).getByRole('checkbox', { name: 'Hammer' })).toBeChecked();
  expect(within(secondRow).getByRole('checkbox', { name: 'Kettle' })).not.toBeChecked();
});

test('one press swaps a name for an alternative', async () => {
  const { account } = await scanBox(backend, [MUGS]);

  await pressButton('Use the name Cup');
  await pressButton('Add 1 item');

  await waitForServerBox(account, { items: [{ name: 'Cup', quantity: 3, source: 'ai' }] });
});

test('an edited name and quantity are saved', async () => {
  const { account } = await scanBox(backend, [MUGS]);

  typeLastItemName('  Camping  mug ');
  await pressButton(/^One more/);
  await pressButton('Add 1 item');

  await waitForServerBox(account, { items: [{ name: 'Camping mug', quantity: 4 }] });
});

test("a typed row offers the user's own item names before the vocabulary", async () => {
  await scanBox(backend, [], { items: [{ name: 'Hamster wheel' }] });

  await pressButton('Type an item');
  typeLastItemName('ham');

  const completions = screen.getAllByRole('button', { name: /^Use the name/ });
  expect(completions[0]).toHaveTextContent('Hamster wheel');
  expect(screen.getByRole('button', { name: 'Use the name Hammer' })).toBeOnTheScreen();
});

test('a typed row is saved with source manual', async () => {
  const { account } = await scanBox(backend, []);

  await pressButton('Type an item');
  typeLastItemName('hamm');
  await pressButton('Use the name Hammer');
  await pressButton('Add 1 item');

  await waitForServerBox(account, { items: [{ name: 'Hammer', source: 'manual' }] });
});

test('invalid detector output is shown as valid rows, which are all saved', async () => {
  const { account } = await scanBox(backend, [
    createSuggestion('Pen', { quantity: 0 }),
    createSuggestion('Cup', { quantity: 2.5 }),
    createSuggestion('Screw', { quantity: 100000 }),
    createSuggestion('  '),
    createSuggestion('W'.repeat(200)),
  ]);

  await pressButton('Add 4 items');

  await waitForServerBox(account, {
    items: [{ quantity: 1 }, { quantity: 3 }, { quantity: 9999 }, { name: 'W'.repeat(80) }],
  });
});

test('one invalid selected row shows its error and prevents the whole save', async () => {
  const { box, store } = await scanBox(backend, [MUGS, HAMMER]);

  fireEvent.changeText(screen.getByLabelText('Quantity of Hammer'), '0');
  await pressButton('Add 2 items');

  const row = await screen.findByTestId('highlighted-row');
  expect(within(row).getByText('Enter a whole number from 1 to 9999.')).toBeOnTheScreen();
  expect(selectBoxById(store.getState(), box.id).items).toEqual([]);
});

test('three presses and a lost response add exactly 2 items on the device and the server', async () => {
  const { account, box, store } = await scanBox(backend, [MUGS, HAMMER]);
  await backend.setFaults([{ mode: 'dropResponse', method: 'POST', pathPrefix: '/boxes', count: 1 }]);

  const button = screen.getByRole('button', { name: 'Add 2 items' });
  fireEvent.press(button);
  fireEvent.press(button);
  fireEvent.press(button);
  await waitForPathname(`/box/${box.id}`);
  await act(() => store.dispatch(runSyncCycle()));
  await act(() => store.dispatch(runSyncCycle()));

  expect((await account.getBox(box.id)).items).toHaveLength(2);
  expect(selectBoxById(store.getState(), box.id).items).toHaveLength(2);
});

test('a failed device write shows an error, and the retry saves one photo', async () => {
  const { account } = await scanBox(backend, [HAMMER]);
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));

  await pressButton('Add 1 item');
  await screen.findByText(/^Couldn't save on this phone/);
  await pressButton('Add 1 item');

  await waitForServerBox(account, { items: [{ name: 'Hammer' }], photos: [{ width: 400 }] });
});

test('the photo is not kept if the user opts out', async () => {
  const { box, store } = await scanBox(backend, [HAMMER]);

  await pressCheckbox('Keep as a box photo');
  await pressButton('Add 1 item');

  await waitForPathname(`/box/${box.id}`);
  expect(selectBoxById(store.getState(), box.id)).toMatchObject({ items: [{ name: 'Hammer' }], photos: [] });
});
