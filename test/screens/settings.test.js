// The Settings tab: the account, its links and the pending changes.
import { randomUUID } from 'node:crypto';

import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';

import { runSyncCycle, saveBox } from '../../store';
import { addFormItem } from '../support/boxSteps';
import { fillFields, pressLabel, pressText } from '../support/controlSteps';
import { renderApp, waitForPathname } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';

const backend = setUpBackend();

async function renderSettings(accountOptions) {
  const account = await backend.createAccount(accountOptions);
  const { store } = await renderApp({ backend, account, initialUrl: '/settings' });
  return { account, store };
}

async function setAirplaneMode(isEnabled) {
  await backend.setFaults(isEnabled ? [{ mode: 'disconnect' }] : []);
  const [emitNetworkState] = NetInfo.addEventListener.mock.lastCall;
  await act(async () => emitNetworkState({ isConnected: !isEnabled }));
}

test('acceptance check 7: a box created offline is pending, and reaches a second device after reconnecting', async () => {
  const account = await backend.createAccount();
  await renderApp({ backend, account });
  await setAirplaneMode(true);

  await pressText('Add your first box');
  fillFields({ Name: 'Camping' });
  await addFormItem('Tent pegs');
  await addFormItem('Stove');
  await pressText('Save');
  await screen.findByTestId('box-detail');
  pressLabel('Back');
  await pressText('Settings');

  expect(await screen.findByText('3 pending changes')).toBeOnTheScreen();
  expect(await account.getBoxes()).toEqual([]);

  await setAirplaneMode(false);

  await screen.findByText('No pending changes');
  expect(await account.getBoxes()).toMatchObject([
    { name: 'Camping', items: [{ name: 'Tent pegs' }, { name: 'Stove' }] },
  ]);
});

test('a free account shows its address and plan', async () => {
  const { account } = await renderSettings();

  expect(screen.getByText(account.email)).toBeOnTheScreen();
  expect(screen.getByText('Free plan')).toBeOnTheScreen();
});

test('a Pro account shows its plan and no upgrade banner', async () => {
  await renderSettings({ isPro: true });

  expect(screen.getByText('Underlid Pro')).toBeOnTheScreen();
  expect(screen.queryByText('Upgrade to Pro')).toBeNull();
});

test.each([
  ['Upgrade to Pro', '/upgrade'],
  ['Labels', '/labels'],
  ['Organize', '/organize'],
  ['Trash', '/trash'],
])('"%s" opens %s', async (title, expectedPathname) => {
  await renderSettings();

  await pressText(title);

  await waitForPathname(expectedPathname);
});

test('"Sync now" pulls from the server', async () => {
  const { account } = await renderSettings();
  await backend.setPro(account.email, true);

  await pressText('Sync now');

  await screen.findByText('Sync finished');
  expect(screen.getByText('Underlid Pro')).toBeOnTheScreen();
});

test('"Sync now" without a connection reports the failure and shows the offline badge', async () => {
  await renderSettings();
  await backend.setFaults([{ mode: 'disconnect' }]);

  await pressText('Sync now');

  await screen.findByText("Couldn't sync right now");
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

describe('a box whose number another device has taken', () => {
  const NOTICE_TITLE = '“Camping” is now box #2';

  beforeEach(async () => {
    const { account, store } = await renderSettings();
    await backend.setFaults([{ mode: 'disconnect' }]);
    await act(() =>
      store.dispatch(saveBox({ boxId: randomUUID(), isNew: true, fields: { name: 'Camping' } })),
    );
    await account.createBox({ name: 'Dishes' });
    await backend.setFaults([]);
    await act(() => store.dispatch(runSyncCycle()));
    await screen.findByText(NOTICE_TITLE);
  });

  test('offers to reprint the label', async () => {
    await pressText('Reprint label');

    await waitForPathname('/labels');
  });

  test('has a notice that can be dismissed', async () => {
    await pressText('Dismiss');

    expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  });
});
