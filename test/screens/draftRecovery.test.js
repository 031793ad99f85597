// Forms, photos and reviews persist across navigation, restarts and an expired session.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';

import {
  runSyncCycle,
  saveBox,
  selectBoxById,
  selectDrafts,
  selectPendingChangeCount,
  signIn,
} from '../../store';
import { emptyCacheDirectory, moveDocumentDirectory } from '../mocks/expo-file-system';
import { launchCameraAsync, setPendingImages } from '../mocks/expo-image-picker';
import { createBlankJpeg } from '../support/blankImages';
import { addFormItem, getItemNames, openBox, waitForServerBox } from '../support/boxSteps';
import { pressButton, pressCheckbox } from '../support/controlSteps';
import { renderApp, stopApp, waitForPathname } from '../support/renderApp';
import { pickPhoto, SCAN_LABEL, scanBox } from '../support/reviewSteps';
import { setUpBackend } from '../support/setUpBackend';
import { HAMMER, MUGS } from '../support/suggestions';

const backend = setUpBackend();

async function stopAppWithCameraOpen() {
  const account = await backend.createAccount();
  await renderApp({ backend, account, initialUrl: '/box/new' });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Camping');
  await addFormItem('Tent');
  await addFormItem('Stove');
  launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
  await pressButton(SCAN_LABEL);
  await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());
  await stopApp();
  return account;
}

async function expireSessionDuringReview() {
  const { account, box, store } = await scanBox(backend, [HAMMER]);
  await backend.setFaults([{ mode: 'disconnect' }]);
  for (const notes of ['1', '2', '3', '4', '5']) {
    await act(() => store.dispatch(saveBox({ boxId: box.id, fields: { notes } })));
  }
  await backend.revokeSessions(account.email);
  await backend.setFaults([]);
  await act(() => store.dispatch(runSyncCycle()));
  await waitForPathname('/sign-in');
  return { account, box, store };
}

test('the form is restored, with no busy control, after the app is stopped with the camera open', async () => {
  await stopAppWithCameraOpen();

  await renderApp({ backend });
  await pressButton('Continue');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Camping');
  expect(getItemNames()).toEqual(['Tent', 'Stove']);
  expect(screen.getByRole('button', { name: SCAN_LABEL })).not.toBeBusy();
});

if (Platform.OS === 'android') {
  test('a photo taken while the activity was destroyed is scanned into the restored form', async () => {
    await backend.setSuggestions([HAMMER]);
    const account = await stopAppWithCameraOpen();
    setPendingImages({ buffer: await createBlankJpeg() });

    const { store } = await renderApp({ backend });
    const listDraftFileIds = () =>
      Object.values(selectDrafts(store.getState())).flatMap(({ fileIds }) => fileIds);
    await waitFor(() => expect(listDraftFileIds()).toHaveLength(1));
    await pressButton('Continue');
    await pressButton('Add 1 item');
    await pressButton('Save');

    await waitForServerBox(account, {
      name: 'Camping',
      items: [{ name: 'Tent' }, { name: 'Stove' }, { name: 'Hammer' }],
      photos: [{ width: 400 }],
    });
  });
}

test('a review keeps its edits after going back', async () => {
  await scanBox(backend, [MUGS, HAMMER]);
  await pressCheckbox('Hammer');

  await pressButton('Back');
  await pressButton('Continue your scan');

  expect(await screen.findByRole('checkbox', { name: 'Hammer' })).not.toBeChecked();
});

test('a review and its photo can be confirmed after a restart', async () => {
  const { account } = await scanBox(backend, [MUGS]);
  await pressButton('Use the name Cup');

  await renderApp({ backend });
  await pressButton('Continue');
  await pressButton('Add 1 item');

  await waitForServerBox(account, { items: [{ name: 'Cup' }], photos: [{ width: 400 }] });
});

test('discarding a review deletes its draft', async () => {
  const { box, store } = await scanBox(backend, [MUGS]);

  await pressButton('Discard scan');
  await pressButton('Discard');

  await waitForPathname(`/box/${box.id}`);
  expect(selectDrafts(store.getState())).toEqual({});
});

test('a late response for one box does not appear in the review of another', async () => {
  const account = await backend.createAccount();
  const firstBox = await account.createBox();
  const secondBox = await account.createBox();
  const { services } = await renderApp({ backend, account, initialUrl: `/box/${firstBox.id}` });
  const sendRequest = services.apiClient.request;
  let resolveFirstScan;
  jest.spyOn(services.apiClient, 'request').mockImplementation((request) => {
    if (request.url !== '/scan' || resolveFirstScan) return sendRequest(request);
    return new Promise((resolve) => (resolveFirstScan = resolve));
  });
  await pickPhoto(SCAN_LABEL);
  await waitFor(() => expect(resolveFirstScan).toBeDefined());

  await backend.setSuggestions([HAMMER]);
  act(() => router.push(`/box/${secondBox.id}`));
  await pickPhoto(SCAN_LABEL);
  await screen.findByDisplayValue('Hammer');
  await act(async () => resolveFirstScan([MUGS]));

  expect(getItemNames()).toEqual(['Hammer']);
});

test('after a 401, the same user recovers the review and the queued changes', async () => {
  const { account, box, store } = await expireSessionDuringReview();

  await act(() => store.dispatch(signIn({ email: account.email, password: account.password })));
  await pressButton('Continue');
  await pressButton('Add 1 item');

  await waitForPathname(`/box/${box.id}`);
  await act(() => store.dispatch(runSyncCycle()));
  expect(selectPendingChangeCount(store.getState())).toBe(0);
  expect(selectBoxById(store.getState(), box.id)).toMatchObject({
    notes: '5',
    items: [{ name: 'Hammer' }],
    photos: [{ uploadState: 'uploaded' }],
  });
});

test('after a 401, another user gets no draft', async () => {
  const { store } = await expireSessionDuringReview();
  const { email, password } = await backend.createAccount();

  await act(() => store.dispatch(signIn({ email, password })));

  await screen.findByText('No boxes yet – add your first box');
  expect(selectDrafts(store.getState())).toEqual({});
});

test('a photo taken offline shows and uploads after the documents directory moves', async () => {
  const { account, box, store } = await openBox(backend, { pathSuffix: '/edit' });
  await backend.setFaults([{ mode: 'disconnect' }]);
  await pickPhoto('Take a photo');
  await screen.findByLabelText('Remove photo 1');
  await pressButton('Save');
  await waitForPathname(`/box/${box.id}`);
  const [photo] = selectBoxById(store.getState(), box.id).photos;

  await stopApp();
  moveDocumentDirectory();
  emptyCacheDirectory();
  await backend.setFaults([{ mode: 'disconnect', method: 'GET', pathPrefix: '/photos' }]);
  await renderApp({ backend, initialUrl: `/box/${box.id}/edit` });

  await screen.findAllByTestId(`photo-${photo.id}`, { includeHiddenElements: true });
  await waitForServerBox(account, { photos: [{ id: photo.id }] });
});
