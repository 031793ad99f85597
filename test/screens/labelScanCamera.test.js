// The Scan tab's camera: the choice among codes, repeats, the life cycle, the torch and zoom.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getCameraZoom, ONE_TAP_MAGNIFICATION } from '../../utils/labelScan/cameraZoom';
import {
  CameraView,
  createBounds,
  emitCode,
  emitFrame,
  EMPTY_BOUNDS,
  getPictureCount,
} from '../mocks/expo-camera';
import { expectBoxDetail } from '../support/boxSteps';
import { pressButton, pressTab } from '../support/controlSteps';
import { emitFrames, renderScanTab, setAppState } from '../support/labelScanSteps';
import { getPathname, waitForPathname } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';

const EDGE_BOUNDS = createBounds({ y: -300 });
const backend = setUpBackend();

const getCameraProps = () => screen.getByTestId('camera-view').props;

async function goBackToScanTab() {
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await waitForPathname('/scan');
}

async function scanAndGoBack(box) {
  await emitCode(box.qrPayload);
  await expectBoxDetail(box);
  await goBackToScanTab();
}

describe('with several codes in view', () => {
  test('the center label opens when an edge label is reported in an earlier frame', async () => {
    const { clothesBox, toolsBox } = await renderScanTab(backend);
    await emitCode(clothesBox.qrPayload, EDGE_BOUNDS);
    await emitCode(toolsBox.qrPayload);
    await expectBoxDetail(toolsBox);
  });

  test('the nearer label opens when a neighbor is the first code of every frame', async () => {
    const { clothesBox, toolsBox } = await renderScanTab(backend);
    await emitFrames([
      { data: clothesBox.qrPayload, bounds: createBounds({ y: -110, side: 60 }) },
      { data: toolsBox.qrPayload, bounds: createBounds({ y: 50, side: 60 }) },
    ]);
    await expectBoxDetail(toolsBox);
  });

  test('a shipping code at the center does not hide the label beside it', async () => {
    const { toolsBox } = await renderScanTab(backend);
    await emitFrames(
      [{ data: '1Z999AA10123456784' }, { data: toolsBox.qrPayload, bounds: createBounds({ x: 150 }) }],
      90,
    );
    await expectBoxDetail(toolsBox);
  });
});

test('a lone code with empty bounds opens', async () => {
  const { toolsBox } = await renderScanTab(backend);
  await emitCode(toolsBox.qrPayload, EMPTY_BOUNDS);
  await expectBoxDetail(toolsBox);
});

test('a label far from the frame opens only on a press', async () => {
  const { toolsBox } = await renderScanTab(backend);
  await emitFrames([{ data: toolsBox.qrPayload, bounds: createBounds({ y: -300, side: 50 }) }], 45);
  expect(screen.getByText('Move the label into the frame')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Open #2 Tools' }));
  await expectBoxDetail(toolsBox);
});

describe('still pictures', () => {
  test('none is taken for a label at the center', async () => {
    const { toolsBox } = await renderScanTab(backend);
    await emitCode(toolsBox.qrPayload);
    await expectBoxDetail(toolsBox);
    expect(getPictureCount()).toBe(0);
  });

  test('only Android takes one for an off-center label, and deletes it', async () => {
    const { toolsBox } = await renderScanTab(backend);
    await emitCode(toolsBox.qrPayload, createBounds({ x: 110 }));
    await expectBoxDetail(toolsBox);
    expect(getPictureCount()).toBe(Platform.OS === 'android' ? 1 : 0);
    expect(Paths.cache.list()).toEqual([]);
  });

  test('a failed capture does not block the reported label', async () => {
    const capture = jest
      .spyOn(CameraView.prototype, 'takePictureAsync')
      .mockRejectedValue(new Error('Failed to capture image'));
    const { toolsBox } = await renderScanTab(backend);
    await emitCode(toolsBox.qrPayload, createBounds({ x: 110 }));
    await expectBoxDetail(toolsBox);
    capture.mockRestore();
  });
});

describe('one label opens once', () => {
  test('30 events cause one navigation', async () => {
    const { toolsBox } = await renderScanTab(backend);
    const { onBarcodeScanned } = getCameraProps();
    for (let eventIndex = 0; eventIndex < 30; eventIndex += 1) {
      await act(async () =>
        onBarcodeScanned({ type: 'qr', data: toolsBox.qrPayload, bounds: createBounds() }),
      );
    }
    await expectBoxDetail(toolsBox);
    await goBackToScanTab();
  });

  test('going back with the same labels in view opens neither', async () => {
    const { clothesBox, toolsBox } = await renderScanTab(backend);
    await scanAndGoBack(toolsBox);
    await emitFrames([
      { data: clothesBox.qrPayload, bounds: createBounds({ y: -120 }) },
      { data: toolsBox.qrPayload },
    ]);
    expect(getPathname()).toBe('/scan');
  });

  test('the label that is still in view reopens on a press', async () => {
    const { toolsBox } = await renderScanTab(backend);
    await scanAndGoBack(toolsBox);
    await emitFrame([{ data: toolsBox.qrPayload }]);
    await pressButton('Open #2 Tools');
    await expectBoxDetail(toolsBox);
  });

  test('a label that was opened by a press does not open again on return', async () => {
    const { toolsBox } = await renderScanTab(backend);
    await emitCode(toolsBox.qrPayload, EDGE_BOUNDS);
    await pressButton('Open #2 Tools');
    await expectBoxDetail(toolsBox);
    await goBackToScanTab();
    await emitFrames([{ data: toolsBox.qrPayload }], 10);
    expect(getPathname()).toBe('/scan');
  });

  test('the next label opens on its first event', async () => {
    const { clothesBox, toolsBox } = await renderScanTab(backend);
    await scanAndGoBack(toolsBox);
    await emitCode(clothesBox.qrPayload);
    await expectBoxDetail(clothesBox);
  });

  test('the same label opens again after a visit to another tab', async () => {
    const { toolsBox } = await renderScanTab(backend);
    await scanAndGoBack(toolsBox);
    await pressTab('Search');
    await pressTab('Scan');
    await emitCode(toolsBox.qrPayload);
    await expectBoxDetail(toolsBox);
  });
});

describe('the camera', () => {
  const queryCamera = () => screen.queryByTestId('camera-view', { includeHiddenElements: true });

  test('stops behind Box detail', async () => {
    const { toolsBox } = await renderScanTab(backend);
    await emitCode(toolsBox.qrPayload);
    await expectBoxDetail(toolsBox);
    expect(queryCamera()).toBeNull();
  });

  test('stops on another tab', async () => {
    await renderScanTab(backend);
    await pressTab('Search');
    expect(queryCamera()).toBeNull();
  });

  test('stops in the background', async () => {
    await renderScanTab(backend);
    await setAppState('background');
    expect(queryCamera()).toBeNull();
  });

  test('scans again after a change of tab and a return from the background', async () => {
    const { clothesBox, toolsBox } = await renderScanTab(backend);
    await scanAndGoBack(clothesBox);
    await pressTab('Search');
    await setAppState('background');
    await setAppState('active');
    await pressTab('Scan');
    await emitCode(toolsBox.qrPayload);
    await expectBoxDetail(toolsBox);
  });

  test('restarts on Retry after a mount error', async () => {
    const { toolsBox } = await renderScanTab(backend);
    fireEvent(screen.getByTestId('camera-view'), 'mountError', { message: 'Camera could not be started' });
    await pressButton('Retry');
    await emitCode(toolsBox.qrPayload);
    await expectBoxDetail(toolsBox);
  });

  test('keeps the torch on after a return from a box', async () => {
    const { toolsBox } = await renderScanTab(backend);
    expect(getCameraProps().enableTorch).toBe(false);
    fireEvent.press(screen.getByRole('switch', { name: 'Flashlight' }));
    await scanAndGoBack(toolsBox);
    expect(getCameraProps().enableTorch).toBe(true);
  });

  test('zooms in and out on a press', async () => {
    await renderScanTab(backend);
    fireEvent.press(screen.getByRole('switch', { name: 'Zoom' }));
    expect(getCameraProps().zoom).toBe(getCameraZoom(ONE_TAP_MAGNIFICATION, Platform.OS));
    fireEvent.press(screen.getByRole('switch', { name: 'Zoom' }));
    expect(getCameraProps().zoom).toBe(0);
  });

  test('zooms with a pinch', async () => {
    await renderScanTab(backend);
    await act(async () =>
      fireGestureHandler(getByGestureTestId('camera-pinch'), [
        { scale: 1 },
        { scale: 1 },
        { scale: 2 },
        { scale: 4 },
      ]),
    );
    expect(getCameraProps().zoom).toBeCloseTo(getCameraZoom(4, Platform.OS));
  });
});
