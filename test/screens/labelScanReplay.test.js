// Replays the codes of the camera frames in ../shared/qr into the camera's event handler.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { act, render } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import sharp from 'sharp';

import { extractBoxId } from '../../domain/qrPayload';
import LabelCamera from '../../screens/LabelScanScreen/LabelCamera';
import { convertToViewBounds } from '../../utils/labelScan/codeGeometry';
import { createCodeSelector } from '../../utils/labelScan/createCodeSelector';
import { emitFrame } from '../mocks/expo-camera';
import { decodeQrCodes } from '../support/decodeQrCodes';

const DATA_DIRECTORY = path.resolve('../shared/qr');
const VIEW_SIZE = { width: 390, height: 844 };
const EVENT_INTERVAL_MS = 33;
const REPLAY_DURATION_MS = 1500;

// Each returns the codes of the camera frame with index `frameIndex`.
const DELIVERIES = {
  'one code per frame': (codes, frameIndex) => [codes[frameIndex % codes.length]],
  'all codes in every frame': (codes) => codes,
};

// The images are landscape, as from a sensor, so they are transposed into the portrait view.
async function decodeImage(imagePath) {
  const { width, height } = await sharp(imagePath).metadata();
  const codes = await decodeQrCodes(readFileSync(imagePath));
  return codes.map(({ data, bounds: { origin, size } }) => ({
    data,
    bounds: convertToViewBounds(
      { origin: { x: origin.y, y: origin.x }, size: { width: size.height, height: size.width } },
      { width: height, height: width },
      VIEW_SIZE,
    ),
  }));
}

async function loadReadableImages(directoryName) {
  const directory = path.join(DATA_DIRECTORY, directoryName);
  const entries = Object.entries(JSON.parse(readFileSync(path.join(directory, 'expected.json'), 'utf8')));
  const images = [];
  for (const [fileName, expected] of entries) {
    images.push({ fileName, expected, codes: await decodeImage(path.join(directory, fileName)) });
  }
  return images.filter(({ codes }) => codes.length > 0);
}

/** Resolves to the box id of each selection, which is null for a foreign code. */
async function replayCodes(codes, getFrameCodes) {
  const boxIds = [];
  const view = render(
    <LabelCamera
      selector={createCodeSelector()}
      viewSize={VIEW_SIZE}
      onSelect={(code) => boxIds.push(code.boxId)}
      onCandidateChange={() => {}}
    />,
  );
  for (let frameIndex = 0; frameIndex < REPLAY_DURATION_MS / EVENT_INTERVAL_MS; frameIndex += 1) {
    await emitFrame(getFrameCodes(codes, frameIndex));
    await act(async () => jest.advanceTimersByTime(EVENT_INTERVAL_MS));
  }
  view.unmount();
  return boxIds;
}

const describeWithData = existsSync(DATA_DIRECTORY) ? describe : describe.skip;

describeWithData('recorded camera frames', () => {
  let labelImages;
  let foreignImages;

  beforeAll(async () => {
    labelImages = await loadReadableImages('labels');
    foreignImages = await loadReadableImages('foreign');
    Dimensions.set({ window: { ...Dimensions.get('window'), ...VIEW_SIZE } });
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  });

  afterAll(() => jest.useRealTimers());

  test('all 10 stacked frames decode to several codes', () => {
    const stackedImages = labelImages.filter(
      ({ expected, codes }) => expected.condition === 'stacked' && codes.length > 1,
    );
    expect(stackedImages).toHaveLength(10);
  });

  describe.each(Object.entries(DELIVERIES))('%s', (_deliveryName, getFrameCodes) => {
    describe.each([
      ['decoder order', (codes) => codes],
      ['reverse order', (codes) => codes.toReversed()],
    ])('in %s', (_orderName, orderCodes) => {
      test('each label frame selects its box, once, and no other', async () => {
        for (const { fileName, codes, expected } of labelImages) {
          const boxIds = await replayCodes(orderCodes(codes), getFrameCodes);
          expect({ fileName, boxIds }).toEqual({ fileName, boxIds: [extractBoxId(expected.payload)] });
        }
      });

      test('each foreign code is reported once and selects no box', async () => {
        expect(foreignImages).not.toHaveLength(0);
        for (const { fileName, codes } of foreignImages) {
          const boxIds = await replayCodes(orderCodes(codes), getFrameCodes);
          expect({ fileName, boxIds }).toEqual({ fileName, boxIds: [null] });
        }
      });
    });
  });
});
