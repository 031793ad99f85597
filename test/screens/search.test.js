// The Search tab and a location's box list.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getCardNames } from '../support/boxCardSteps';
import { renderApp, waitForPathname } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';

const backend = setUpBackend();
let account;
let gardenBox;

beforeAll(async () => {
  account = await backend.createAccount();
  const locationId = await account.createTerm('locations', { name: 'Garage' });
  gardenBox = await account.createBox({
    name: 'Garden',
    locationId,
    notes: 'Keep dry',
    items: [{ name: 'Garland', quantity: 6 }, { name: 'Trowel' }],
  });
  await account.createBox({
    name: 'Office',
    items: Array.from({ length: 8 }, (_, index) => ({ name: `Cable ${index}` })),
  });
  const trashedBox = await account.createBox({ name: 'Kayak gear', locationId, items: [{ name: 'Kayak' }] });
  await account.request('POST', `/boxes/${trashedBox.id}/trash`);
});

beforeEach(() => renderApp({ backend, account, initialUrl: '/search' }));

const typeQuery = (text) => fireEvent.changeText(screen.getByLabelText('Search all your boxes'), text);
const getResults = () => screen.queryAllByTestId('search-result');

test('explains what can be searched before any input', () => {
  expect(screen.getByText('Which box is it in?')).toBeVisible();
});

test('groups results as Boxes, Items and Locations', () => {
  typeQuery('gar');
  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['Search', 'Boxes', 'Items', 'Locations']);
});

test("an item shows its box's number, location and name", () => {
  typeQuery('garland');
  for (const text of ['#1', 'Garland', '× 6', 'Garage · Garden']) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test('a box counts its item rows, not their quantities', () => {
  typeQuery('#1');
  expect(screen.getByText('Garage · 2 items')).toBeVisible();
});

test('a box that matches through its notes shows them', () => {
  typeQuery('dry');
  expect(screen.getByText('Keep dry')).toBeVisible();
});

test('an item opens its box', async () => {
  typeQuery('trowel');
  fireEvent.press(screen.getByText('Trowel'));
  await waitForPathname(`/box/${gardenBox.id}`);
});

test('a location leads to its active boxes', async () => {
  typeQuery('garage');
  fireEvent.press(screen.getByText('1 box'));
  await waitFor(() => expect(getCardNames()).toEqual(['Garden']));
});

test('an unknown location says that it no longer exists', async () => {
  await renderApp({ backend, initialUrl: '/location/unknown' });
  expect(screen.getByText('This location no longer exists')).toBeVisible();
});

test('a trashed box and its items are not found', () => {
  typeQuery('kayak');
  expect(screen.getByText('Nothing found')).toBeVisible();
});

test('"Show all" expands a long group', async () => {
  typeQuery('cable');
  expect(getResults()).toHaveLength(6);
  fireEvent.press(screen.getByText('Show all 8 items'));
  await waitFor(() => expect(getResults()).toHaveLength(8));
});

test.each(['disconnect', 'hang'])('works after a restart while requests %s', async (mode) => {
  await backend.setFaults([{ mode }]);
  await renderApp({ backend, initialUrl: '/search' });
  typeQuery('trowel');
  expect(screen.getByText('Trowel')).toBeVisible();
});
