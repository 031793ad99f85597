// Opening a box without the camera: by number or from a photo, and the camera permission.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import sharp from 'sharp';

import { emitCode, setCameraPermission } from '../mocks/expo-camera';
import { queueImages } from '../mocks/expo-image-picker';
import { expectBoxDetail } from '../support/boxSteps';
import { emitFrames, renderScanTab, setAppState } from '../support/labelScanSteps';
import { getPathname, renderApp } from '../support/renderApp';
import { renderCodeImage } from '../support/renderCodeImage';
import { setUpBackend } from '../support/setUpBackend';
import { waitForPromise } from '../support/waitForPromise';

const backend = setUpBackend();

function submitBoxNumber(text) {
  fireEvent.press(screen.getByRole('button', { name: 'Type box number' }));
  fireEvent.changeText(screen.getByLabelText('Box number'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Open box' }));
}

async function pickLabelPhoto(bufferPromise) {
  queueImages({ buffer: await waitForPromise(bufferPromise) });
  fireEvent.press(screen.getByRole('button', { name: 'Pick a photo of the label' }));
}

describe('a typed number', () => {
  test.each(['2', ' #02 '])('"%s" opens box 2', async (text) => {
    const { toolsBox } = await renderScanTab(backend);
    submitBoxNumber(text);
    await expectBoxDetail(toolsBox);
  });

  test.each([
    ['', 'Enter the number on the label, such as 7.'],
    ['9', 'There is no box #9 on this phone.'],
  ])('"%s" shows "%s"', async (text, message) => {
    await renderScanTab(backend);
    submitBoxNumber(text);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('that a shared box also has offers both by name and owner', async () => {
    const [account, owner] = [await backend.createAccount(), await backend.createAccount()];
    await account.createBox({ name: 'Tools' });
    const sharedBox = await owner.createBox({ name: 'Camping gear' });
    await owner.shareBox(sharedBox.id, account.email, 'viewer');
    await renderApp({ backend, account, initialUrl: '/scan' });

    submitBoxNumber('1');
    expect(screen.getByRole('button', { name: /Tools/ })).toHaveTextContent(/Your box/);
    fireEvent.press(screen.getByText(`Shared by ${owner.email}`));
    await expectBoxDetail(sharedBox);
  });

  test('of a trashed box offers Restore', async () => {
    const account = await backend.createAccount();
    await account.request('POST', `/boxes/${(await account.createBox()).id}/trash`);
    await renderApp({ backend, account, initialUrl: '/scan' });
    submitBoxNumber('1');
    expect(await screen.findByRole('button', { name: 'Restore' })).toBeOnTheScreen();
  });

  test('is not interrupted by a label in view', async () => {
    const { toolsBox } = await renderScanTab(backend);
    fireEvent.press(screen.getByRole('button', { name: 'Type box number' }));
    await emitFrames([{ data: toolsBox.qrPayload }], 10);
    expect(getPathname()).toBe('/scan');
  });
});

describe('a picked photo', () => {
  test('opens the label nearest its center, with any EXIF orientation', async () => {
    const { clothesBox, toolsBox } = await renderScanTab(backend);
    const photo = await waitForPromise(
      renderCodeImage([
        { data: clothesBox.qrPayload, x: 240, y: -280 },
        { data: toolsBox.qrPayload, y: 40 },
      ]),
    );
    await pickLabelPhoto(sharp(photo).withMetadata({ orientation: 6 }).toBuffer());
    await expectBoxDetail(toolsBox);
  });

  test.each([
    ['Not a box label', () => renderCodeImage([{ data: 'https://example.com' }])],
    ['No label found in that photo', () => renderCodeImage([])],
    ["Couldn't read that photo", () => Buffer.from('plain text')],
  ])('can show "%s"', async (message, createPhoto) => {
    await renderScanTab(backend);
    await pickLabelPhoto(createPhoto());
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

test('the first visit requests the camera permission', async () => {
  setCameraPermission('undetermined', 'granted');
  await renderScanTab(backend);
  expect(await screen.findByTestId('camera-view')).toBeOnTheScreen();
});

describe('with the camera denied', () => {
  beforeEach(() => setCameraPermission('denied'));

  test('the screen explains and opens the system settings', async () => {
    await renderScanTab(backend);
    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));
    await waitFor(() => expect(Linking.openSettings).toHaveBeenCalledTimes(1));
  });

  test('scanning starts on return from the system settings', async () => {
    const { toolsBox } = await renderScanTab(backend);
    await setAppState('background');
    setCameraPermission('granted');
    await setAppState('active');
    await emitCode(toolsBox.qrPayload);
    await expectBoxDetail(toolsBox);
  });

  test('a typed number opens its box', async () => {
    const { toolsBox } = await renderScanTab(backend);
    submitBoxNumber('2');
    await expectBoxDetail(toolsBox);
  });

  test('a picked photo opens its box', async () => {
    const { toolsBox } = await renderScanTab(backend);
    await pickLabelPhoto(renderCodeImage([{ data: toolsBox.qrPayload }]));
    await expectBoxDetail(toolsBox);
  });
});
