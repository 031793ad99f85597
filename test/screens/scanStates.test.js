// What the user sees when a photo cannot be taken, stored or scanned.
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { runSyncCycle, selectDrafts } from '../../store';
import { File } from '../mocks/expo-file-system';
import { launchCameraAsync, queueImages, setCameraAllowed } from '../mocks/expo-image-picker';
import { openBox, waitForServerBox } from '../support/boxSteps';
import { pressButton } from '../support/controlSteps';
import { getPathname } from '../support/renderApp';
import { pickPhoto, SCAN_LABEL, scanBox } from '../support/reviewSteps';
import { setUpBackend } from '../support/setUpBackend';
import { HAMMER } from '../support/suggestions';

const backend = setUpBackend();

test.each([
  ['detector_loading', 'Photo scanning is still getting ready'],
  ['detector_unavailable', "Photo scanning isn't available right now"],
  ['scan_queue_full', 'Photo scanning is busy'],
])('%s shows "%s", and Retry scans the same photo', async (errorCode, title) => {
  await scanBox(backend, { errorCode });
  expect(screen.getByText(title)).toBeOnTheScreen();

  await backend.setSuggestions([HAMMER]);
  await pressButton('Retry');

  expect(await screen.findByRole('checkbox', { name: 'Hammer' })).toBeChecked();
});

test('an empty result shows "Nothing found"', async () => {
  await scanBox(backend, []);

  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

test('the photo of an empty result can be kept', async () => {
  const { account } = await scanBox(backend, []);

  await pressButton('Add the photo only');

  await waitForServerBox(account, { items: [], photos: [{ width: 400 }] });
});

test('the 30 s timeout asks the user to add the items manually', async () => {
  const { apiClient } = (await openBox(backend)).services;
  const sendRequest = apiClient.request;
  const requestSpy = jest.spyOn(apiClient, 'request');
  requestSpy.mockImplementation((request) =>
    sendRequest(request.url === '/scan' ? { ...request, timeout: 1 } : request),
  );
  await backend.setFaults([{ mode: 'hang', pathPrefix: '/scan' }]);

  await pickPhoto(SCAN_LABEL);

  expect(await screen.findByText("Couldn't detect items – add them manually")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  expect(requestSpy).toHaveBeenCalledWith(expect.objectContaining({ url: '/scan', timeout: 30_000 }));
});

test('Cancel stops the scan and keeps the photo for Retry', async () => {
  await backend.setSuggestions([HAMMER]);
  await openBox(backend);
  await backend.setFaults([{ mode: 'hang', pathPrefix: '/scan' }]);
  await pickPhoto(SCAN_LABEL);

  await pressButton('Cancel');
  await screen.findByText('Scan canceled');
  await backend.setFaults([]);
  await pressButton('Retry');

  expect(await screen.findByRole('checkbox', { name: 'Hammer' })).toBeChecked();
});

test('offline, the scan button shows "Needs connection"', async () => {
  const { store } = await openBox(backend, { pathSuffix: '/edit' });

  await backend.setFaults([{ mode: 'disconnect' }]);
  await act(() => store.dispatch(runSyncCycle()));

  expect(screen.getByRole('button', { name: 'Needs connection' })).toBeOnTheScreen();
  expect(screen.queryByText(SCAN_LABEL)).toBeNull();
});

test('a connection that drops during the scan shows "Needs connection" with Retry', async () => {
  await openBox(backend);
  await backend.setFaults([{ mode: 'disconnect', pathPrefix: '/scan' }]);

  await pickPhoto(SCAN_LABEL);

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test('a denied camera offers the system settings', async () => {
  setCameraAllowed(false);
  await openBox(backend);

  await pressButton(SCAN_LABEL);
  await pressButton('Open Settings');

  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
});

test('a denied camera offers the photo library', async () => {
  setCameraAllowed(false);
  await backend.setSuggestions([HAMMER]);
  await openBox(backend);

  await pressButton(SCAN_LABEL);
  await screen.findByText('Camera access is off');
  await pickPhoto('Choose from library');

  expect(await screen.findByRole('checkbox', { name: 'Hammer' })).toBeChecked();
});

test('closing the camera without a photo leaves no draft', async () => {
  const { box, store } = await openBox(backend);

  await pressButton(SCAN_LABEL);
  await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());
  await screen.findByRole('button', { name: SCAN_LABEL, busy: false });

  expect(selectDrafts(store.getState())).toEqual({});
  expect(getPathname()).toBe(`/box/${box.id}`);
});

test('a text file named b.jpg is rejected with its cause', async () => {
  await openBox(backend);

  queueImages({ buffer: Buffer.from('not an image'), fileName: 'b.jpg' });
  await pressButton('Scan a photo from library');

  expect(await screen.findByText("That photo is damaged and can't be read.")).toBeOnTheScreen();
});

test('a photo that fails to be stored once is stored by Retry without a second capture', async () => {
  await backend.setSuggestions([HAMMER]);
  const { account } = await openBox(backend);
  jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(new Error('No space left on device'));

  await pickPhoto(SCAN_LABEL);
  await screen.findByText(/^Couldn't save on this phone/);
  await pressButton('Retry');
  await pressButton('Add 1 item');

  await waitForServerBox(account, { photos: [{ width: 400 }] });
  expect(launchCameraAsync).toHaveBeenCalledTimes(1);
});
