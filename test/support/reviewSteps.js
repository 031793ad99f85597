// Steps that take a photo and operate the suggestion review.
import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { queueImages } from '../mocks/expo-image-picker';
import { createBlankJpeg } from './blankImages';
import { openBox } from './boxSteps';
import { pressButton } from './controlSteps';

export const SCAN_LABEL = 'Scan contents with AI';

/** Presses the button `name` and lets the picker that it opens return a photo. */
export async function pickPhoto(name) {
  queueImages({ buffer: await createBlankJpeg() });
  await pressButton(name);
}

/** Fires `eventName` on the review's photo at `{ x, y }`, in fractions of the photo. */
export function pressPhoto({ x, y }, eventName = 'press') {
  const photo = screen.getByRole('img', { name: /^Your photo/ });
  const { width, height } = StyleSheet.flatten(photo.props.style);
  const event = { nativeEvent: { locationX: x * width, locationY: y * height } };
  fireEvent(photo, 'pressIn', event);
  fireEvent(photo, eventName, event);
}

/** Opens a box, takes a photo for which the detector returns `suggestions`, and waits for the scan to end. */
export async function scanBox(backend, suggestions, options) {
  await backend.setSuggestions(suggestions);
  const context = await openBox(backend, options);
  await pickPhoto(SCAN_LABEL);
  await screen.findByText('Type an item');
  return context;
}
