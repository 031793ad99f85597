// What the Scan tab does with each kind of code.
import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { TOAST_DURATION_MS } from '../../constants/Motion';
import { formatQrPayload } from '../../domain/qrPayload';
import { runSyncCycle, saveBox, selectBoxById, trashBox } from '../../store';
import { emitCode } from '../mocks/expo-camera';
import { expectBoxDetail } from '../support/boxSteps';
import { pressTab } from '../support/controlSteps';
import { emitFrames, renderScanTab } from '../support/labelScanSteps';
import { getPathname } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

const WEB_ADDRESS = 'https://example.com/menu';
const backend = setUpBackend();

async function getPullCount() {
  return (await backend.getRequests()).filter(({ path }) => path === '/sync').length;
}

beforeEach(() => {
  notificationAsync.mockClear();
  AccessibilityInfo.announceForAccessibility.mockClear();
});

test('acceptance check 2: scanning a label opens its box', async () => {
  const { clothesBox } = await renderScanTab(backend);
  await emitCode(clothesBox.qrPayload);
  await expectBoxDetail(clothesBox);
  expect(screen.getByLabelText('Scarf × 3')).toBeOnTheScreen();
});

test('acceptance check 3: a web QR code shows "Not a box label"', async () => {
  await renderScanTab(backend);
  await emitCode(WEB_ADDRESS);
  expect(await screen.findByText('Not a box label')).toBeOnTheScreen();
  expect(getPathname()).toBe('/scan');
});

describe('with fake timers', () => {
  const advanceTime = (durationMs) => act(async () => jest.advanceTimersByTime(durationMs));
  let clothesBox;

  beforeEach(async () => {
    ({ clothesBox } = await renderScanTab(backend));
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  });

  afterEach(() => jest.useRealTimers());

  test('acceptance check 2: Box detail is open within 2 s of simulated time', async () => {
    await emitCode(clothesBox.qrPayload);
    await advanceTime(2000);

    expect(screen.getByRole('heading', { name: clothesBox.name })).toBeOnTheScreen();
  });

  test('a scanned label locks the frame', async () => {
    await emitCode(clothesBox.qrPayload);
    await advanceTime(1);
    expect(screen.getByTestId('scan-lock', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('a message stays while its code is in view', async () => {
    for (let second = 0; second < 10; second += 1) {
      await emitCode(WEB_ADDRESS);
      await advanceTime(1000);
    }
    expect(screen.getByText('Not a box label')).toBeOnTheScreen();
  });

  test('a message expires after its code has left the view', async () => {
    await emitCode(WEB_ADDRESS);
    await advanceTime(1000);
    expect(screen.getByText('Not a box label')).toBeOnTheScreen();
    await advanceTime(TOAST_DURATION_MS);
    expect(screen.queryByText('Not a box label')).toBeNull();
  });
});

test('a scanned label plays one success haptic', async () => {
  const { clothesBox } = await renderScanTab(backend);
  await emitCode(clothesBox.qrPayload);
  await expectBoxDetail(clothesBox);
  expect(notificationAsync.mock.calls).toEqual([['success']]);
});

test('an opened box is announced to the screen reader', async () => {
  const { clothesBox } = await renderScanTab(backend);

  await emitCode(clothesBox.qrPayload);
  await expectBoxDetail(clothesBox);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Opened box 1, Winter clothes');
});

test('30 frames of a foreign code give one message', async () => {
  await renderScanTab(backend);
  await emitFrames([{ data: WEB_ADDRESS }]);
  await screen.findByText('Not a box label');
  expect(notificationAsync.mock.calls).toEqual([['warning']]);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    [expect.stringContaining('Not a box label')],
  ]);
});

test('letter case and white space in a payload are ignored', async () => {
  const { clothesBox } = await renderScanTab(backend);
  await emitCode(` ${clothesBox.qrPayload.toUpperCase()}\n`);
  await expectBoxDetail(clothesBox);
});

describe('while every request hangs', () => {
  async function renderWithHungServer() {
    const context = await renderScanTab(backend);
    await backend.setFaults([{ mode: 'hang' }]);
    await act(async () => void context.store.dispatch(runSyncCycle()));
    return context;
  }

  test('a known label opens', async () => {
    const { clothesBox } = await renderWithHungServer();
    await emitCode(clothesBox.qrPayload);
    await expectBoxDetail(clothesBox);
  });

  test('a box can be saved and then scanned', async () => {
    const { store } = await renderWithHungServer();
    const box = { id: randomUUID(), name: 'Books' };
    await act(() => store.dispatch(saveBox({ boxId: box.id, isNew: true, fields: { name: box.name } })));
    await emitCode(formatQrPayload(box.id));
    await expectBoxDetail(box);
  });

  test('search finds an item', async () => {
    await renderWithHungServer();
    await pressTab('Search');
    fireEvent.changeText(await screen.findByLabelText('Search all your boxes'), 'scarf');
    expect(await screen.findByText(/Winter clothes/)).toBeOnTheScreen();
  });

  test('an unknown label asks for a connection after a short lookup', async () => {
    await renderWithHungServer();
    await emitCode(formatQrPayload(randomUUID()));
    await screen.findByText('Looking up this box…');
    expect(await screen.findByText('Connect to look it up.')).toBeOnTheScreen();
  });

  test('a known label opens during the lookup of an unknown one', async () => {
    const { toolsBox } = await renderWithHungServer();
    await emitCode(formatQrPayload(randomUUID()));
    await screen.findByText('Looking up this box…');
    await emitCode(toolsBox.qrPayload);
    await expectBoxDetail(toolsBox);
  });
});

test('a box from another device opens after a pull', async () => {
  const { account } = await renderScanTab(backend);
  const box = await account.createBox({ name: 'Books' });
  await emitCode(box.qrPayload);
  await expectBoxDetail(box);
});

test("another account's label is forbidden after one pull", async () => {
  await renderScanTab(backend);
  const otherBox = await (await backend.createAccount()).createBox();
  const initialPullCount = await getPullCount();
  await emitFrames([{ data: otherBox.qrPayload }]);
  expect(await screen.findByText("You don't have access to this box")).toBeOnTheScreen();
  expect(await getPullCount()).toBe(initialPullCount + 1);
});

test('a forbidden label tells a user with an unconfirmed email to confirm it', async () => {
  await renderScanTab(backend, { isEmailVerified: false });
  await emitCode(formatQrPayload(randomUUID()));
  expect(await screen.findByText(/confirm your email/)).toBeOnTheScreen();
});

test('Retry opens a box that could not be looked up offline', async () => {
  const { account } = await renderScanTab(backend);
  await backend.setFaults([{ mode: 'disconnect' }]);
  const box = await account.createBox({ name: 'Books' });
  await emitCode(box.qrPayload);
  await screen.findByText("This box isn't on this phone yet");

  await backend.setFaults([]);
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await expectBoxDetail(box);
});

test('Restore opens a box that was in the trash', async () => {
  const { clothesBox, store } = await renderScanTab(backend);
  await act(() => store.dispatch(trashBox(clothesBox.id)));
  await emitCode(clothesBox.qrPayload);
  await screen.findByText('This box is in your trash');

  fireEvent.press(screen.getByRole('button', { name: 'Restore' }));
  await expectBoxDetail(clothesBox);
});

test('a lookup that finishes after the user leaves the tab opens nothing', async () => {
  const { account, store } = await renderScanTab(backend);
  await backend.setFaults([{ mode: 'hang' }]);
  const box = await account.createBox({ name: 'Books' });
  await emitCode(box.qrPayload);
  await screen.findByText('Looking up this box…');
  await pressTab('Search');

  await backend.setFaults([]);
  await act(() => store.dispatch(runSyncCycle()));
  await waitFor(() => expect(selectBoxById(store.getState(), box.id)).toBeDefined());
  expect(getPathname()).toBe('/search');
});

test.each([
  ['Not a box label', async () => WEB_ADDRESS],
  ["You don't have access to this box", async () => formatQrPayload(randomUUID())],
  [
    'This box is in your trash',
    async ({ store, clothesBox }) => {
      await act(() => store.dispatch(trashBox(clothesBox.id)));
      return clothesBox.qrPayload;
    },
  ],
  [
    "This box isn't on this phone yet",
    async () => {
      await backend.setFaults([{ mode: 'disconnect' }]);
      return formatQrPayload(randomUUID());
    },
  ],
])('scanning continues after "%s"', async (message, arrangePayload) => {
  const context = await renderScanTab(backend);
  await emitCode(await arrangePayload(context));
  await screen.findByText(message);
  await emitCode(context.toolsBox.qrPayload);
  await expectBoxDetail(context.toolsBox);
});
