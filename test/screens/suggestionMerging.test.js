// How a review treats the items that the box already has, further photos and saved photos.
import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { selectBoxById } from '../../store';
import { createBlankJpeg } from '../support/blankImages';
import { addFormItem, openBox, waitForServerBox } from '../support/boxSteps';
import { pressButton, pressCheckbox } from '../support/controlSteps';
import { renderApp, waitForPathname } from '../support/renderApp';
import { pickPhoto, SCAN_LABEL, scanBox } from '../support/reviewSteps';
import { setUpBackend } from '../support/setUpBackend';
import { createSuggestion, HAMMER, KETTLE, MUGS } from '../support/suggestions';

const backend = setUpBackend();

test('an item that the box has under another spelling is marked and unselected', async () => {
  await scanBox(backend, [{ ...MUGS, name: 'mugs' }, KETTLE], { items: [{ name: 'Mug', quantity: 3 }] });

  expect(screen.getByText('Already in the box × 3')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'mugs' })).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Add 1 item' })).toBeEnabled();
});

test('an unsaved item of the form counts as already in the box', async () => {
  await backend.setSuggestions([HAMMER]);
  await openBox(backend, { pathSuffix: '/edit' });
  await addFormItem('hammer');

  await pickPhoto(SCAN_LABEL);

  expect(await screen.findByText('Already in the box × 1')).toBeOnTheScreen();
});

test('one press updates the quantity of an existing item and leaves the other items', async () => {
  const { account, box } = await scanBox(backend, [MUGS], { items: [{ name: 'Mug' }, { name: 'Teapot' }] });

  await pressCheckbox('Update to 3');
  await pressButton('Update 1 item');

  await waitForServerBox(account, { items: [{ id: box.items[0].id, quantity: 3 }, { name: 'Teapot' }] });
});

test('a review with nothing to add ends with Done', async () => {
  const { box } = await scanBox(backend, [HAMMER], { items: [{ name: 'Hammer' }] });
  await pressCheckbox('Keep as a box photo');

  await pressButton('Done');

  await waitForPathname(`/box/${box.id}`);
  expect(await screen.findByRole('button', { name: SCAN_LABEL })).toBeOnTheScreen();
});

test('one press adds the scanned mugs to those in the box', async () => {
  const { account } = await scanBox(backend, [MUGS], { items: [{ name: 'Mug', quantity: 2 }] });

  await pressCheckbox('Add 3 more');
  await pressButton('Update 1 item');

  await waitForServerBox(account, { items: [{ name: 'Mug', quantity: 5 }] });
});

test('the same mugs in a second photo stay one row with the larger count', async () => {
  await scanBox(backend, [MUGS]);

  await pickPhoto('Add another photo');

  await screen.findByText('In both photos');
  expect(screen.getByLabelText('Quantity of Mug')).toHaveDisplayValue('3');
});

test('one press sums two layers of plates', async () => {
  const { account } = await scanBox(backend, [createSuggestion('Plate', { quantity: 6 })]);
  await pickPhoto('Add another photo from library');

  await pressCheckbox('Add up to 12');
  await pressButton('Add 1 item');

  await waitForServerBox(account, { items: [{ name: 'Plate', quantity: 12 }], photos: [{}, {}] });
});

test('a saved box photo can be scanned later, and is not copied', async () => {
  await backend.setSuggestions([HAMMER]);
  const account = await backend.createAccount();
  const box = await account.createBox();
  const photoId = randomUUID();
  const buffer = await createBlankJpeg();
  await account.uploadFile('/photos', {
    id: photoId,
    boxId: box.id,
    buffer,
    fileName: 'a.jpg',
    mimeType: 'image/jpeg',
  });
  const { store } = await renderApp({
    backend,
    account,
    initialUrl: `/box/${box.id}/photos?photoId=${photoId}`,
  });

  await pressButton(SCAN_LABEL);
  await pressButton('Add 1 item');

  await waitForPathname(`/box/${box.id}`);
  expect(selectBoxById(store.getState(), box.id)).toMatchObject({
    items: [{ name: 'Hammer' }],
    photos: [{ id: photoId }],
  });
});
