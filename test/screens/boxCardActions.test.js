// The swipe, the long-press menu and the screen reader actions of a box card.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { getBoxCard, getCardNames, swipeBoxCard } from '../support/boxCardSteps';
import { renderApp, waitForPathname } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';

const FULL_SWIPE = { dx: -160 };

const backend = setUpBackend();
let owner;
let box;

beforeEach(async () => {
  owner = await backend.createAccount();
  box = await owner.createBox({ name: 'Tools' });
});

async function renderAs(role) {
  if (role === 'owner') return renderApp({ backend, account: owner });
  const member = await backend.createAccount();
  await owner.shareBox(box.id, member.email, role);
  await renderApp({ backend, account: member });
  return { member };
}

function openMenu() {
  fireEvent(getBoxCard('Tools'), 'longPress');
  return within(screen.getByTestId('modal'));
}

const getMenuLabels = () =>
  openMenu()
    .getAllByText(/^(Edit|Favorite|Trash)$/)
    .map((text) => text.props.children);

const waitForSwipeEnd = () =>
  waitFor(() => expect(screen.getByTestId('box-list')).toHaveProp('scrollEnabled', true));

describe('swiping', () => {
  test('Undo restores a swiped box', async () => {
    await renderAs('owner');
    await swipeBoxCard('Tools', FULL_SWIPE);
    const undoButton = await screen.findByLabelText('Undo');
    expect(getCardNames()).toEqual([]);
    fireEvent.press(undoButton);
    await waitFor(() => expect(getCardNames()).toEqual(['Tools']));
  });

  test('the list scrolls again after a swiped card is removed', async () => {
    await renderAs('owner');
    await swipeBoxCard('Tools', FULL_SWIPE);
    await screen.findByText('Moved to Trash');
    expect(screen.getByTestId('box-list')).toHaveProp('scrollEnabled', true);
  });

  test.each([
    ['a short swipe', 'owner', { dx: -40 }],
    ['a swipe to the right', 'owner', { dx: 160 }],
    ['a diagonal scroll', 'owner', { dx: -160, dy: 300 }],
    ["an editor's swipe", 'editor', FULL_SWIPE],
  ])('%s keeps the box', async (_description, role, offset) => {
    await renderAs(role);
    await swipeBoxCard('Tools', offset);
    await waitForSwipeEnd();
    await renderApp({ backend });
    expect(getCardNames()).toEqual(['Tools']);
  });

  test('a storage failure is reported and keeps the box', async () => {
    await renderAs('owner');
    await backend.setFaults([{ mode: 'disconnect' }]);
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
    await swipeBoxCard('Tools', FULL_SWIPE);
    await screen.findByText(/Couldn't save on this phone/);
    expect(getCardNames()).toEqual(['Tools']);
  });
});

describe('the long-press menu', () => {
  test.each([
    ['owner', ['Edit', 'Favorite', 'Trash']],
    ['editor', ['Edit', 'Favorite']],
  ])('offers the %s %j', async (role, expectedLabels) => {
    await renderAs(role);
    expect(getMenuLabels()).toEqual(expectedLabels);
  });

  test('acceptance check 6: the long-press menu offers a viewer no Edit or Trash', async () => {
    await renderAs('viewer');
    expect(getMenuLabels()).toEqual(['Favorite']);
  });

  test('Edit opens Box edit', async () => {
    await renderAs('owner');
    fireEvent.press(openMenu().getByText('Edit'));
    await waitForPathname(`/box/${box.id}/edit`);
  });

  test('Trash reaches the server', async () => {
    await renderAs('owner');
    fireEvent.press(openMenu().getByText('Trash'));
    await waitFor(async () => expect((await owner.getBox(box.id)).status).toBe('trashed'));
  });

  test("a viewer's favorite is not the owner's", async () => {
    const { member } = await renderAs('viewer');
    fireEvent.press(openMenu().getByText('Favorite'));
    await waitFor(async () => expect((await member.getBox(box.id)).isFavorite).toBe(true));
    expect((await owner.getBox(box.id)).isFavorite).toBe(false);
  });

  test('a favorite can be removed', async () => {
    await owner.request('PUT', `/boxes/${box.id}/favorite`);
    await renderAs('owner');
    fireEvent.press(openMenu().getByText('Remove favorite'));
    await waitFor(() => expect(getBoxCard('Tools')).toHaveAccessibleName('Tools, #1, 0 items'));
  });
});

describe('screen reader actions', () => {
  test.each([
    ['owner', ['Edit', 'Favorite', 'Trash']],
    ['viewer', ['Favorite']],
  ])('offer the %s %j', async (role, expectedLabels) => {
    await renderAs(role);
    expect(getBoxCard('Tools').props.accessibilityActions.map(({ label }) => label)).toEqual(expectedLabels);
  });

  test('the trash action replaces the swipe', async () => {
    await renderAs('owner');
    fireEvent(getBoxCard('Tools'), 'accessibilityAction', { nativeEvent: { actionName: 'trash' } });
    await screen.findByLabelText('Undo');
    expect(getCardNames()).toEqual([]);
  });
});
