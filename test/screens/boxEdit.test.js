// Creating and editing a box through its form.
import { fireEvent, screen, within } from '@testing-library/react-native';
import sharp from 'sharp';

import { selectBoxById, selectPendingChangeCount } from '../../store';
import { queueImages } from '../mocks/expo-image-picker';
import { createBlankImage, createBlankJpeg } from '../support/blankImages';
import { addFormItem, getItemNames, openBox, waitForServerBox } from '../support/boxSteps';
import { pressButton } from '../support/controlSteps';
import { renderApp, waitForPathname } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';
import { waitForPromise } from '../support/waitForPromise';

const backend = setUpBackend();

const openEditForm = (boxFields) => openBox(backend, { pathSuffix: '/edit', ...boxFields });

async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function createTermInForm(kind, name) {
  await pressButton(`New ${kind}`);
  fireEvent.changeText(within(screen.getByTestId('modal')).getByLabelText('Name'), name);
  await pressButton('Add');
  await screen.findByRole('checkbox', { name, checked: true });
}

test('acceptance check 1: a new account is empty, and its first box appears with number 1', async () => {
  const account = await backend.createAccount();
  await renderApp({ backend, account });
  await screen.findByText('No boxes yet – add your first box');

  await pressButton('Add box');
  await typeText('Name', 'Winter clothes');
  await pressButton('Save');
  await screen.findByTestId('box-detail');
  await pressButton('Back');

  const card = within(await screen.findByTestId('box-card'));
  expect(card.getByText('Winter clothes')).toBeOnTheScreen();
  expect(card.getByText('#1')).toBeOnTheScreen();
  await waitForServerBox(account, { name: 'Winter clothes', number: 1 });
});

test('a new box is saved with every field, including terms created in the form', async () => {
  const account = await backend.createAccount();
  await renderApp({ backend, account, initialUrl: '/box/new' });

  await typeText('Name', '  Camping ');
  await addFormItem('Tent peg');
  await typeText('Quantity of Tent peg', '12');
  await typeText('Note for Tent peg', 'Two are bent');
  await createTermInForm('location', 'Garage');
  await createTermInForm('category', 'Outdoors');
  await createTermInForm('tag', 'Summer');
  await typeText('Notes', 'Top shelf');
  await pressButton('Save');

  await waitForServerBox(account, {
    name: 'Camping',
    notes: 'Top shelf',
    locationId: expect.any(String),
    categoryId: expect.any(String),
    tagIds: [expect.any(String)],
    items: [{ name: 'Tent peg', quantity: 12, note: 'Two are bent', source: 'manual' }],
  });
});

test('a new box starts with the last location used', async () => {
  const account = await backend.createAccount();
  const atticId = await account.createTerm('locations', { name: 'Attic' });
  const garageId = await account.createTerm('locations', { name: 'Garage' });
  await account.createBox({ locationId: atticId });
  await account.createBox({ locationId: garageId });
  await renderApp({ backend, account, initialUrl: '/box/new' });

  await typeText('Name', 'Tools');
  await pressButton('Save');

  await waitForServerBox(account, { name: 'Tools', locationId: garageId });
});

test('a form longer than the screen shows every item and the fields below them', async () => {
  const itemNames = Array.from({ length: 12 }, (_value, index) => `Item ${index}`);
  await openEditForm({ items: itemNames.map((name) => ({ name })), notes: 'Top shelf' });

  expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Top shelf');
  expect(getItemNames()).toEqual(itemNames);
});

test('saved items can be changed and removed', async () => {
  const { account } = await openEditForm({ items: [{ name: 'Mug', quantity: 6 }, { name: 'Kettle' }] });

  await pressButton('One fewer Mug');
  await pressButton('Remove Kettle');
  await pressButton('Save');

  await waitForServerBox(account, { items: [{ name: 'Mug', quantity: 5 }] });
});

test.each([
  ['a double tap on Remove removes one item', 150, ['Kettle', 'Pan']],
  ['two separate taps on Remove remove two items', 600, ['Pan']],
])('%s', async (_title, intervalMs, expectedNames) => {
  await openEditForm({ items: [{ name: 'Mug' }, { name: 'Kettle' }, { name: 'Pan' }] });
  const nowSpy = jest.spyOn(performance, 'now');

  for (const pressTime of [0, intervalMs]) {
    nowSpy.mockReturnValue(pressTime);
    fireEvent.press(screen.getAllByRole('button', { name: /^Remove / })[0]);
  }
  nowSpy.mockImplementation(Date.now);

  expect(getItemNames()).toEqual(expectedNames);
});

test('the return key in the last item starts the next one', async () => {
  await openEditForm({ items: [{ name: 'Mug' }] });

  fireEvent(await screen.findByLabelText('Item name'), 'submitEditing');

  expect(screen.getAllByLabelText('Item name')[1].props).toMatchObject({ value: '', autoFocus: true });
});

test('the return key of a new item reads Next before a name is typed', async () => {
  await openEditForm();

  await pressButton('Add item');

  expect(screen.getByLabelText('Item name')).toHaveProp('enterKeyHint', 'next');
});

test('several library photos can be added, and a removed one is not saved', async () => {
  const { box, store } = await openEditForm();
  queueImages({ buffer: await createBlankJpeg(100, 100) }, { buffer: await createBlankJpeg(200, 100) });

  await pressButton('Choose photos from library');
  await screen.findByLabelText('Remove photo 2');
  await pressButton('Remove photo 1');
  await pressButton('Save');

  await waitForPathname(`/box/${box.id}`);
  expect(selectBoxById(store.getState(), box.id).photos).toMatchObject([{ width: 200 }]);
});

test('a transparent PNG is stored on the server with a white background', async () => {
  const buffer = await createBlankImage().negate({ alpha: false }).ensureAlpha(0).png().toBuffer();
  const { account } = await openEditForm();
  queueImages({ buffer, mimeType: 'image/png' });

  await pressButton('Choose photos from library');
  await screen.findByLabelText('Remove photo 1');
  await pressButton('Save');

  const { photos } = await waitForServerBox(account, { photos: [{ width: 400 }] });
  const { body } = await account.request('GET', `/photos/${photos[0].id}`);
  const pixels = await waitForPromise(sharp(body).raw().toBuffer());
  expect([...pixels.subarray(0, 3)]).toEqual([255, 255, 255]);
});

test('a damaged photo among several is reported, and the others are added', async () => {
  await openEditForm();
  const buffer = await createBlankJpeg();
  queueImages({ buffer }, { buffer: buffer.subarray(0, 10) }, { buffer });

  await pressButton('Choose photos from library');

  expect(await screen.findByLabelText('Remove photo 2')).toBeOnTheScreen();
  expect(screen.getByText("Couldn't add 1 photo")).toBeOnTheScreen();
});

test.each([
  ['Name', '   ', 'Enter a name.'],
  ['Item name', 'W'.repeat(81), 'Use at most 80 characters.'],
  ['Quantity of Mug', '2.5', 'Enter a whole number from 1 to 9999.'],
  ['Notes', 'W'.repeat(2001), 'Use at most 2000 characters.'],
])('an invalid "%s" shows its error and saves nothing', async (label, text, message) => {
  const { store } = await openEditForm({ items: [{ name: 'Mug' }] });

  await typeText(label, text);
  await pressButton('Save');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(selectPendingChangeCount(store.getState())).toBe(0);
});

test('a save does not overwrite a field that another device changed meanwhile', async () => {
  const { account, box } = await openEditForm({ notes: 'Original' });
  await typeText('Name', 'Pantry');
  await account.request('PATCH', `/boxes/${box.id}`, { notes: 'From the other device' });

  await pressButton('Save');

  await waitForServerBox(account, { name: 'Pantry', notes: 'From the other device' });
});

test('a changed reminder is saved with the form', async () => {
  const account = await backend.createAccount({ isPro: true });
  const box = await account.createBox();
  await account.request('PUT', `/boxes/${box.id}/reminder`, { dueDate: '2099-05-01', note: 'Air the tent' });
  await renderApp({ backend, account, initialUrl: `/box/${box.id}/edit` });

  fireEvent.changeText(await screen.findByDisplayValue('Air the tent'), 'Sell the tent');
  await pressButton('Save');

  await waitForServerBox(account, { reminder: { dueDate: '2099-05-01', note: 'Sell the tent' } });
});
