// Leaving the box form, and the boxes for which it does not open.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Platform } from 'react-native';

import { runSyncCycle, selectBoxById, selectDrafts } from '../../store';
import { openBox } from '../support/boxSteps';
import { pressButton } from '../support/controlSteps';
import { renderApp, waitForPathname } from '../support/renderApp';
import { pickPhoto, SCAN_LABEL } from '../support/reviewSteps';
import { setUpBackend } from '../support/setUpBackend';

const backend = setUpBackend();

async function openChangedForm() {
  const context = await openBox(backend);
  act(() => router.push(`/box/${context.box.id}/edit`));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Pantry');
  return context;
}

async function openSharedBoxForm(role) {
  const owner = await backend.createAccount();
  const account = await backend.createAccount();
  const box = await owner.createBox();
  await owner.shareBox(box.id, account.email, role);
  const { store } = await renderApp({ backend, account, initialUrl: `/box/${box.id}/edit` });
  return { owner, box, store };
}

// On iOS, a screen with `preventNativeDismiss` cancels the swipe and reports that it did.
function performSystemBack() {
  if (Platform.OS === 'android') {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    return;
  }
  const [guardedScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
  fireEvent(guardedScreen, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
}

test("the system's back gesture prompts for confirmation, and Keep editing keeps the text", async () => {
  await openChangedForm();

  performSystemBack();
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pantry');
});

test('Discard leaves the box unchanged and deletes the draft', async () => {
  const { box, store } = await openChangedForm();

  await pressButton('Back');
  await pressButton('Discard');

  await waitForPathname(`/box/${box.id}`);
  expect(selectBoxById(store.getState(), box.id).name).toBe('Kitchen');
  expect(selectDrafts(store.getState())).toEqual({});
});

test('a reverted change needs no confirmation', async () => {
  const { box, store } = await openChangedForm();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Kitchen');

  await pressButton('Back');

  await waitForPathname(`/box/${box.id}`);
  expect(selectDrafts(store.getState())).toEqual({});
});

test('leaving a new box with an unfinished review prompts for confirmation', async () => {
  await renderApp({ backend, account: await backend.createAccount() });
  act(() => router.push('/box/new'));
  await pickPhoto(SCAN_LABEL);
  await screen.findByText('Type an item');
  await pressButton('Back');
  await waitForPathname('/box/new');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('a viewer gets an explanation instead of the form', async () => {
  await openSharedBoxForm('viewer');

  expect(await screen.findByText('You can only view this box')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('an explanation replaces the form when the box becomes inaccessible', async () => {
  const { owner, box, store } = await openSharedBoxForm('editor');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Pantry');

  await owner.request('POST', `/boxes/${box.id}/trash`);
  await act(() => store.dispatch(runSyncCycle()));

  expect(screen.getByText("You don't have access to this box")).toBeOnTheScreen();
});

test('the draft of an inaccessible box can be discarded but not continued', async () => {
  const { owner, box, store } = await openSharedBoxForm('editor');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Pantry');
  await owner.request('POST', `/boxes/${box.id}/trash`);
  await act(() => store.dispatch(runSyncCycle()));

  await renderApp({ backend });

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});
