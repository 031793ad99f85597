// Sign-out and account deletion on the Settings tab.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { runSyncCycle, saveBox, saveDraft } from '../../store';
import { submitSignIn } from '../support/accountSteps';
import { pressDialogText, pressText } from '../support/controlSteps';
import { getPathname, renderApp, waitForPathname } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';

const backend = setUpBackend();
let account;
let box;
let store;

beforeEach(async () => {
  account = await backend.createAccount();
  box = await account.createBox({ name: 'Dishes' });
  ({ store } = await renderApp({ backend, account, initialUrl: '/settings' }));
});

async function saveNotesDuringFault(fault, notes = 'Fragile') {
  await backend.setFaults([fault]);
  await act(() => store.dispatch(saveBox({ boxId: box.id, fields: { notes } })));
  await act(() => store.dispatch(runSyncCycle()));
}

async function readDeviceStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe('sign-out', () => {
  test("removes the user's boxes from the device", async () => {
    expect(await readDeviceStorage()).toContain('Dishes');

    await pressText('Sign out');
    await pressDialogText('Sign out');

    await waitForPathname('/sign-in');
    await waitFor(async () => expect(await readDeviceStorage()).not.toContain('Dishes'));
  });

  test('sends the pending changes before the prompt', async () => {
    await saveNotesDuringFault({ mode: 'disconnect' });
    await backend.setFaults([]);

    await pressText('Sign out');

    await screen.findByText(/^Your boxes stay in your account/);
    expect(await account.getBox(box.id)).toMatchObject({ notes: 'Fragile' });
  });

  test('counts the pending changes, rejected changes and drafts that would be lost', async () => {
    await saveNotesDuringFault({ mode: 'status', status: 403, method: 'PATCH' }, 'Rejected');
    await saveNotesDuringFault({ mode: 'disconnect' });
    await act(() => store.dispatch(saveDraft('example', { data: {} })));

    await pressText('Sign out');

    expect(
      await screen.findByText(/1 unsent change, 1 change that couldn't sync and 1 unsaved draft/),
    ).toBeOnTheScreen();
  });

  test('prompts without waiting for a request that hangs', async () => {
    await backend.setFaults([{ mode: 'hang' }]);
    await act(() => store.dispatch(saveBox({ boxId: box.id, fields: { notes: 'Fragile' } })));

    await pressText('Sign out');

    await screen.findByText('Sign out anyway');
    // The badge would show if the request had reached its own timeout.
    expect(screen.queryByText('Offline')).toBeNull();
  });

  test('works without a connection', async () => {
    await saveNotesDuringFault({ mode: 'disconnect' });

    await pressText('Sign out');
    await pressDialogText('Sign out anyway');

    await waitForPathname('/sign-in');
  });

  test('keeps the pending changes when it is canceled', async () => {
    await saveNotesDuringFault({ mode: 'disconnect' });

    await pressText('Sign out');
    await pressDialogText('Cancel');

    expect(screen.getByText('1 pending change')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  test('deletes the account on the server', async () => {
    await pressText('Delete account');
    await pressDialogText('Delete forever');
    await screen.findByText('Account deleted');

    await submitSignIn(account);

    expect(await screen.findByText('Wrong email or password.')).toBeOnTheScreen();
  });

  test('deletes nothing when it is canceled', async () => {
    await pressText('Delete account');
    await pressDialogText('Cancel');

    expect(await account.getBoxes()).toHaveLength(1);
  });

  test('needs a connection', async () => {
    await backend.setFaults([{ mode: 'disconnect' }]);

    await pressText('Delete account');
    await pressDialogText('Delete forever');

    await screen.findByText("Couldn't delete your account");
    expect(screen.getAllByText('Needs connection')).not.toHaveLength(0);
    expect(getPathname()).toBe('/settings');
  });
});
