// User actions and fixtures that the tests of Box edit and of the suggestion review share.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import sharp from 'sharp';

import { queueImages } from '../mocks/expo-image-picker';
import { getPathname, renderApp } from './renderApp';

export const SCAN_LABEL = 'Scan contents with AI';

export function createBlankImage(width = 400, height = 300) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function pressCheckbox(name) {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
}

/** Presses the button `name` and lets the picker that it opens return a photo. */
export async function pickPhoto(name) {
  queueImages({ buffer: await createBlankImage().jpeg().toBuffer() });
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

export function typeLastItemName(name) {
  fireEvent.changeText(screen.getAllByLabelText('Item name').at(-1), name);
}

export async function addFormItem(name) {
  await pressButton('Add item');
  typeLastItemName(name);
}

/** Creates an account with one box of `boxFields`, and opens `/box/<id>` followed by `pathSuffix`. */
export async function openBox(backend, { pathSuffix = '', ...boxFields } = {}) {
  const account = await backend.createAccount();
  const box = await account.createBox({ name: 'Kitchen', ...boxFields });
  const { store, services } = await renderApp({
    backend,
    account,
    initialUrl: `/box/${box.id}${pathSuffix}`,
  });
  return { account, box, store, services };
}

/** Opens a box, takes a photo for which the detector answers `suggestions`, and waits for the scan to end. */
export async function scanBox(backend, suggestions, options) {
  await backend.setSuggestions(suggestions);
  const context = await openBox(backend, options);
  await pickPhoto(SCAN_LABEL);
  await screen.findByText('Type an item');
  return context;
}

export function waitForPathname(pathname) {
  return waitFor(() => expect(getPathname()).toBe(pathname));
}

/** Waits until the account's newest box on the server matches `expectedFields`, and resolves to it. */
export function waitForServerBox(account, expectedFields) {
  return waitFor(async () => {
    const box = (await account.getBoxes()).at(-1);
    expect(box).toMatchObject(expectedFields);
    return box;
  });
}
