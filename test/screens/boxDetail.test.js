// Box detail and its photo viewer.
import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { runSyncCycle, saveBox } from '../../store';
import { createBlankJpeg } from '../support/blankImages';
import { expectBoxDetail } from '../support/boxSteps';
import { getPathname, renderApp } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';

const ACTION_NAMES = ['Edit', 'Add items', 'Print label', 'Share', 'Scan contents with AI'];
const backend = setUpBackend();
let owner;

const renderBox = (box, account = owner) => renderApp({ backend, account, initialUrl: `/box/${box.id}` });

function listActionNames() {
  return screen
    .getAllByRole('button')
    .map((button) => button.props.accessibilityLabel)
    .filter((name) => ACTION_NAMES.includes(name));
}

async function uploadPhoto(box) {
  const file = { id: randomUUID(), boxId: box.id, fileName: 'photo.jpg', mimeType: 'image/jpeg' };
  await owner.uploadFile('/photos', { ...file, buffer: await createBlankJpeg() });
  return file.id;
}

beforeEach(async () => {
  owner = await backend.createAccount({ isPro: true });
});

test('every field of a box is shown', async () => {
  const box = await owner.createBox({
    name: 'Winter clothes',
    notes: 'Keep dry',
    locationId: await owner.createTerm('locations', { name: 'Attic' }),
    categoryId: await owner.createTerm('categories', { name: 'Clothing' }),
    tagIds: [await owner.createTerm('tags', { name: 'Seasonal' })],
    items: [{ name: 'Scarf', quantity: 3, note: 'Wool' }],
  });
  await owner.request('PUT', `/boxes/${box.id}/reminder`, { dueDate: '2099-10-01', note: 'Air them' });
  await owner.uploadFile('/attachments', {
    id: randomUUID(),
    boxId: box.id,
    buffer: Buffer.from('receipt'),
    fileName: 'receipt.txt',
    mimeType: 'text/plain',
  });
  const photoId = await uploadPhoto(box);
  await renderBox(box);

  expect(await screen.findByTestId(`photo-${photoId}`, { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByLabelText('Scarf × 3')).toHaveTextContent(/Wool/);
  for (const text of [
    '#1',
    'Winter clothes',
    'Attic',
    '1 item',
    'Clothing',
    'Seasonal',
    'Keep dry',
    'receipt.txt',
    'Air them',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("the QR code holds the box's payload", async () => {
  const box = await owner.createBox();
  await renderBox(box);
  expect(screen.getByTestId('box-qr-code').findByType(QRCode).props.value).toBe(box.qrPayload);
});

test('items are shown while the photo downloads hang', async () => {
  const box = await owner.createBox({ items: [{ name: 'Mug', quantity: 6 }, { name: 'Kettle' }] });
  await uploadPhoto(box);
  await backend.setFaults([{ mode: 'hang', pathPrefix: '/photos' }]);
  await renderBox(box);
  expect(screen.getByText('2 items')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mug × 6')).toBeOnTheScreen();
});

test('an empty box offers "Scan contents with AI" first below the header', async () => {
  await renderBox(await owner.createBox());
  expect(listActionNames()).toEqual(['Edit', 'Scan contents with AI', 'Add items', 'Print label', 'Share']);
});

test.each([
  [
    'an editor gets every action except Share',
    'editor',
    ['Edit', 'Add items', 'Print label', 'Scan contents with AI'],
  ],
  ['acceptance check 6: a viewer gets no edit controls', 'viewer', ['Print label']],
])('%s', async (_title, role, expectedNames) => {
  const box = await owner.createBox({ items: [{ name: 'Tent' }] });
  const member = await backend.createAccount();
  await owner.shareBox(box.id, member.email, role);
  await renderBox(box, member);
  expect(listActionNames()).toEqual(expectedNames);
});

test.each([
  ['Edit', /\/edit$/],
  ['Add items', /\/edit$/],
  ['Print label', /^\/labels$/],
  ['Share', /\/share$/],
])('%s opens %s', async (name, expectedPathname) => {
  await renderBox(await owner.createBox());
  fireEvent.press(screen.getByRole('button', { name }));
  await waitFor(() => expect(getPathname()).toMatch(expectedPathname));
});

test('Add items opens the form at a blank row that takes the focus', async () => {
  await renderBox(await owner.createBox());
  fireEvent.press(screen.getByRole('button', { name: 'Add items' }));
  expect(await screen.findByLabelText('Item name')).toHaveProp('autoFocus', true);
});

test('Favorite is saved to the server', async () => {
  const box = await owner.createBox();
  const { store } = await renderBox(box);
  fireEvent.press(screen.getByRole('switch', { name: 'Favorite' }));
  await screen.findByRole('switch', { name: 'Favorite', checked: true });
  await act(() => store.dispatch(runSyncCycle()));
  expect((await owner.getBox(box.id)).isFavorite).toBe(true);
});

test('a box of 500 items renders only the first rows', async () => {
  const box = await owner.createBox();
  const { store } = await renderBox(box);
  await backend.setFaults([{ mode: 'hang' }]);
  const addedItems = Array.from({ length: 500 }, (_, index) => ({
    id: randomUUID(),
    name: `Screw ${index}`,
    quantity: 1,
    source: 'manual',
  }));
  await act(() => store.dispatch(saveBox({ boxId: box.id, addedItems })));

  fireEvent.press(screen.getByRole('button', { name: 'Show all 500 items' }));
  expect(screen.getByTestId('box-detail').props.data).toHaveLength(500);
  expect(screen.getAllByText(/^Screw/).length).toBeLessThan(50);
});

describe('a box that cannot be shown', () => {
  test('is restored from the trash', async () => {
    const box = await owner.createBox({ name: 'Tools' });
    await owner.request('POST', `/boxes/${box.id}/trash`);
    await renderBox(box);
    fireEvent.press(screen.getByRole('button', { name: 'Restore' }));
    await expectBoxDetail(box);
  });

  test('is forbidden for another account', async () => {
    await renderBox(await owner.createBox(), await backend.createAccount());
    expect(await screen.findByText("You don't have access to this box")).toBeOnTheScreen();
  });

  test('is downloaded on Retry', async () => {
    await renderApp({ backend, account: owner });
    await backend.setFaults([{ mode: 'disconnect' }]);
    const box = await owner.createBox({ name: 'Tools' });
    await renderApp({ backend, initialUrl: `/box/${box.id}` });
    await screen.findByText("This box isn't on this phone yet");

    await backend.setFaults([]);
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    await expectBoxDetail(box);
  });

  test('replaces the contents when access ends while it is open', async () => {
    const box = await owner.createBox({ name: 'Tools' });
    const member = await backend.createAccount();
    await owner.shareBox(box.id, member.email, 'viewer');
    const { store } = await renderBox(box, member);
    await owner.request('POST', `/boxes/${box.id}/trash`);
    await act(() => store.dispatch(runSyncCycle()));
    expect(await screen.findByText("You don't have access to this box")).toBeOnTheScreen();
  });
});

describe('the photo viewer', () => {
  async function openSecondPhoto() {
    const box = await owner.createBox();
    const photoIds = [await uploadPhoto(box), await uploadPhoto(box)];
    await renderBox(box);
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Photo 2 of 2' })));
    return photoIds;
  }

  test('opens on the pressed photo', async () => {
    const photoIds = await openSecondPhoto();
    expect(await screen.findByTestId(`full-photo-${photoIds[1]}`)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  });

  test('follows a swipe to the previous photo', async () => {
    await openSecondPhoto();
    const { width, height } = Dimensions.get('window');
    fireEvent.scroll(screen.getByTestId('photo-pager'), {
      nativeEvent: {
        contentOffset: { x: 0, y: 0 },
        contentSize: { width: 2 * width, height },
        layoutMeasurement: { width, height },
      },
    });
    expect(await screen.findByRole('heading', { name: 'Photo 1 of 2' })).toBeOnTheScreen();
  });

  test('explains a photo that cannot be downloaded', async () => {
    await backend.setFaults([{ mode: 'disconnect', pathPrefix: '/photos' }]);
    await openSecondPhoto();
    expect(await screen.findByText('Connect to download it.')).toBeOnTheScreen();
  });

  test('scans the contents of the saved photo', async () => {
    await openSecondPhoto();
    fireEvent.press(screen.getByRole('button', { name: 'Scan contents with AI' }));
    expect(await screen.findByDisplayValue('Hammer')).toBeOnTheScreen();
  });
});
