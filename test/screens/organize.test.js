// The Organize screen.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressLabel } from '../support/controlSteps';
import { renderApp } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';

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

const typeName = (name) => fireEvent.changeText(screen.getByLabelText('Name'), name);

function waitForServerTerms(collection, expectedTerms) {
  return waitFor(async () => expect((await account.pullChanges())[collection]).toMatchObject(expectedTerms));
}

test('adds a category with a trimmed name', async () => {
  pressLabel('New category');
  typeName('  Kitchen ');
  pressLabel('Add');
  expect(await screen.findByLabelText('Edit Kitchen')).toBeVisible();
  await waitForServerTerms('categories', [{ name: 'Kitchen' }]);
});

test('adds a tag in the selected color', async () => {
  pressLabel('New tag');
  typeName('Fragile');
  pressLabel('Green');
  pressLabel('Add');
  await waitForServerTerms('tags', [{ name: 'Fragile', color: '#4CAF50' }]);
});

test('a renamed location shows on its box', async () => {
  pressLabel('Edit Attic');
  typeName('Loft');
  pressLabel('Save');
  await screen.findByLabelText('Edit Loft');
  pressLabel('Back');
  expect(await screen.findByLabelText('Books, #1, Loft, 0 items')).toBeVisible();
});

test.each([
  ['New location', '   ', 'Add', 'Enter a name.'],
  ['New location', 'x'.repeat(81), 'Add', 'Use at most 80 characters.'],
  ['New location', ' garage', 'Add', 'That name is already in use.'],
  ['Edit Attic', 'GARAGE', 'Save', 'That name is already in use.'],
])('"%s" rejects the name "%s"', async (openLabel, name, submitLabel, expectedMessage) => {
  pressLabel(openLabel);
  typeName(name);
  pressLabel(submitLabel);
  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('a press outside the dialog keeps the typed name', () => {
  pressLabel('New tag');
  typeName('Fragile');
  fireEvent.press(screen.getByTestId('dialog-scrim', { includeHiddenElements: true }));
  pressLabel('New tag');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fragile');
});

test('deleting a location clears it from its boxes', async () => {
  pressLabel('Delete Attic');
  expect(screen.getByText(/cleared from 1 box/)).toBeVisible();
  pressLabel('Delete');
  await waitForServerTerms('locations', [{ name: 'Garage' }]);
  expect(await account.getBox(box.id)).toMatchObject({ status: 'active', locationId: null });
});
