// The content, filter, sort and loading states of the Boxes tab.
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { saveBox, startSession } from '../../store';
import { getBoxCard, getCardNames } from '../support/boxCardSteps';
import { pressLabel } from '../support/controlSteps';
import { renderApp, waitForPathname } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';

const EMPTY_TITLE = 'No boxes yet – add your first box';

const backend = setUpBackend();
let account;

beforeEach(async () => {
  account = await backend.createAccount();
});

async function renderBoxes(...names) {
  for (const name of names) await account.createBox({ name });
  return renderApp({ backend, account });
}

async function signInWithFault(fault) {
  const { store } = await renderApp({ backend });
  await backend.setFaults([fault]);
  await act(() => store.dispatch(startSession(account)));
}

function typeFilter(text) {
  fireEvent.changeText(screen.getByLabelText('Name, location or number'), text);
}

async function selectSortMode(label) {
  pressLabel(/^Sort by:/);
  fireEvent.press(screen.getByRole('radio', { name: label }));
  await screen.findByLabelText(`Sort by: ${label}`);
}

const pullToRefresh = () => act(() => screen.getByTestId('box-list').props.refreshControl.props.onRefresh());

describe('without boxes', () => {
  test.each(['Add your first box', 'Add box'])('"%s" opens a new box', async (label) => {
    await renderBoxes();
    expect(screen.getByText(EMPTY_TITLE)).toBeVisible();
    pressLabel(label);
    await waitForPathname('/box/new');
  });

  test('the first pull shows a busy state instead of the empty state', async () => {
    await signInWithFault({ mode: 'hang' });
    expect(await screen.findByText('Getting your boxes…')).toBeVisible();
    expect(screen.queryByText(EMPTY_TITLE)).toBeNull();
  });

  test('a failed first pull can be retried', async () => {
    await account.createBox({ name: 'Books' });
    await signInWithFault({ mode: 'disconnect' });
    await screen.findByText("Couldn't get your boxes");
    await backend.setFaults([]);
    pressLabel('Retry');
    expect(await screen.findByText('Books')).toBeVisible();
  });
});

describe('a card', () => {
  test('shows the name, number, location and tags', async () => {
    const locationId = await account.createTerm('locations', { name: 'Attic' });
    const tagId = await account.createTerm('tags', { name: 'Fragile', color: '#E91E63' });
    await account.createBox({ name: 'Dishes', locationId, tagIds: [tagId] });
    await renderBoxes();
    for (const text of ['Dishes', '#1', 'Attic', 'Fragile']) {
      expect(within(getBoxCard('Dishes')).getByText(text)).toBeVisible();
    }
  });

  test('counts Mug × 6 and Kettle as 2 items', async () => {
    await account.createBox({ name: 'Dishes', items: [{ name: 'Mug', quantity: 6 }, { name: 'Kettle' }] });
    await renderBoxes();
    expect(screen.getByText('2 items')).toBeVisible();
  });

  test('has the shared badge only if the box is shared', async () => {
    const box = await account.createBox({ name: 'Tools' });
    await account.shareBox(box.id, 'member@example.com', 'viewer');
    await renderBoxes('Books');
    expect(getBoxCard('Tools')).toHaveTextContent(/Shared/);
    expect(getBoxCard('Books')).not.toHaveTextContent(/Shared/);
  });

  test('opens its box', async () => {
    const box = await account.createBox({ name: 'Books' });
    await renderBoxes();
    fireEvent.press(getBoxCard('Books'));
    await waitForPathname(`/box/${box.id}`);
  });
});

describe('the filter', () => {
  test('matches names and locations', async () => {
    await account.createBox({
      name: 'Tools',
      locationId: await account.createTerm('locations', { name: 'Garage' }),
    });
    await renderBoxes('Books', 'Garden');
    typeFilter('GAR');
    expect(getCardNames()).toEqual(['Garden', 'Tools']);
  });

  test('puts the box with the typed number first', async () => {
    await renderBoxes('Books', 'Year 1');
    typeFilter('1');
    expect(getCardNames()).toEqual(['Books', 'Year 1']);
  });

  test('shows an empty state when nothing matches', async () => {
    await renderBoxes('Books');
    typeFilter('kayak');
    expect(screen.getByText('Nothing found')).toBeVisible();
  });
});

describe('sorting', () => {
  test.each([
    ['Recently updated', ['Tools', 'Games', 'books']],
    ['Newest', ['Games', 'Tools', 'books']],
    ['Name', ['books', 'Games', 'Tools']],
    ['Favorites first', ['books', 'Tools', 'Games']],
  ])('"%s" orders the cards', async (label, expectedNames) => {
    const books = await account.createBox({ name: 'books' });
    const tools = await account.createBox({ name: 'Tools' });
    await account.createBox({ name: 'Games' });
    await account.request('PUT', `/boxes/${books.id}/favorite`);
    await account.request('PATCH', `/boxes/${tools.id}`, { notes: 'Heavy' });
    await renderBoxes();
    await selectSortMode(label);
    expect(getCardNames()).toEqual(expectedNames);
  });

  test('acceptance check 10: the list is still sorted by name after a restart', async () => {
    await renderBoxes('books', 'Tools', 'Games');
    await selectSortMode('Name');
    await renderApp({ backend });
    expect(getCardNames()).toEqual(['books', 'Games', 'Tools']);
  });
});

describe('pull to refresh', () => {
  test('shows a box that another device added', async () => {
    await renderBoxes('Books');
    await account.createBox({ name: 'Tools' });
    await pullToRefresh();
    expect(getCardNames()).toEqual(['Tools', 'Books']);
  });

  test('reports a failure and keeps the list', async () => {
    await renderBoxes('Books');
    await backend.setFaults([{ mode: 'disconnect' }]);
    await pullToRefresh();
    expect(screen.getByText("Couldn't refresh")).toBeOnTheScreen();
    expect(getCardNames()).toEqual(['Books']);
  });
});

test('"Print labels" opens Labels', async () => {
  await renderBoxes('Books');
  pressLabel('Print labels');
  await waitForPathname('/labels');
});

test('the list shows a change while another screen covers it', async () => {
  const box = await account.createBox({ name: 'Books' });
  const { store } = await renderBoxes();
  fireEvent.press(getBoxCard('Books'));
  await waitForPathname(`/box/${box.id}`);

  await act(() => store.dispatch(saveBox({ boxId: box.id, fields: { name: 'Novels' } })));

  expect(await screen.findByLabelText(/^Novels, #1/, { includeHiddenElements: true })).toBeOnTheScreen();
});
