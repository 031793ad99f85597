// The Organize screen.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp, setUpBackend } from '../support/renderApp';

const backend = setUpBackend();
let account;
let box;

beforeEach(async () => {
  account = await backend.createAccount();
  const locationId = await account.createTerm('locations', { name: 'Attic' });
  await account.createTerm('locations', { name: 'Garage' });
  box = await account.createBox({ name: 'Books', locationId });
  await renderApp({ backend, account, initialUrl: '/organize' });
});

const pressButton = (label) => fireEvent.press(screen.getByLabelText(label));
const typeName = (name) => fireEvent.changeText(screen.getByLabelText('Name'), name);

function waitForServerTerms(collection, expectedTerms) {
  return waitFor(async () => expect((await account.pullChanges())[collection]).toMatchObject(expectedTerms));
}

test('adds a category with a trimmed name', async () => {
  pressButton('New category');
  typeName('  Kitchen ');
  pressButton('Add');
  expect(await screen.findByLabelText('Edit Kitchen')).toBeVisible();
  await waitForServerTerms('categories', [{ name: 'Kitchen' }]);
});

test('adds a tag in the selected color', async () => {
  pressButton('New tag');
  typeName('Fragile');
  pressButton('Green');
  pressButton('Add');
  await waitForServerTerms('tags', [{ name: 'Fragile', color: '#4CAF50' }]);
});

test('a renamed location shows on its box', async () => {
  pressButton('Edit Attic');
  typeName('Loft');
  pressButton('Save');
  await screen.findByLabelText('Edit Loft');
  pressButton('Back');
  expect(await screen.findByLabelText('Books, #1, Loft, 0 items')).toBeVisible();
});

test.each([
  ['New location', '   ', 'Add', 'Enter a name.'],
  ['New location', 'x'.repeat(81), 'Add', 'Use at most 80 characters.'],
  ['New location', ' garage', 'Add', 'That name is already in use.'],
  ['Edit Attic', 'GARAGE', 'Save', 'That name is already in use.'],
])('"%s" rejects the name "%s"', async (openLabel, name, submitLabel, expectedMessage) => {
  pressButton(openLabel);
  typeName(name);
  pressButton(submitLabel);
  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('a press outside the dialog keeps the typed name', () => {
  pressButton('New tag');
  typeName('Fragile');
  fireEvent.press(screen.getByTestId('dialog-scrim', { includeHiddenElements: true }));
  pressButton('New tag');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fragile');
});

test('deleting a location clears it from its boxes', async () => {
  pressButton('Delete Attic');
  expect(screen.getByText(/cleared from 1 box/)).toBeVisible();
  pressButton('Delete');
  await waitForServerTerms('locations', [{ name: 'Garage' }]);
  expect(await account.getBox(box.id)).toMatchObject({ status: 'active', locationId: null });
});
