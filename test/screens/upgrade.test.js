// The locked Pro section and the Upgrade screen.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeBilling } from '../../dev/createFakeBilling';
import { unavailableBilling } from '../../services/billing';
import { pressText } from '../support/controlSteps';
import { getPathname, renderApp } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';

const PURCHASE_LABEL = 'Get Pro for $9.99';
const ACTIVE_MESSAGE = 'You have Pro. Thank you!';

const backend = setUpBackend();
let account;

beforeEach(async () => {
  account = await backend.createAccount();
});

function renderUpgrade(billingOverrides) {
  return renderApp({
    backend,
    account,
    initialUrl: '/upgrade',
    billing: { ...createFakeBilling(), ...billingOverrides },
  });
}

const getIsProOnServer = async () => (await account.pullChanges()).user.isPro;

test('acceptance check 12: the reminder section is locked for a free user, and its button leads to Upgrade', async () => {
  const box = await account.createBox();
  await renderApp({ backend, account, initialUrl: `/box/${box.id}/edit` });

  expect(screen.getByLabelText('Reminder, locked')).toBeOnTheScreen();
  expect(screen.queryByText('Add reminder')).toBeNull();
  expect(screen.queryByText('Add file')).toBeNull();
  await pressText('Upgrade to Pro');

  expect(await screen.findByText(PURCHASE_LABEL)).toBeOnTheScreen();
  expect(getPathname()).toBe('/upgrade');
});

test('a purchase unlocks the form that led to it, which keeps its typed text', async () => {
  await renderApp({ backend, account, initialUrl: '/box/new' });
  fireEvent.changeText(screen.getByLabelText('Name'), 'Tax papers');
  await pressText('Upgrade to Pro');
  await pressText(PURCHASE_LABEL);
  await pressText('Done');

  expect(screen.getByText('Add reminder')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Tax papers')).toBeOnTheScreen();
  expect(await getIsProOnServer()).toBe(true);
});

test('a canceled purchase shows no error and leaves the user on free', async () => {
  const purchase = jest.fn(async () => null);
  await renderUpgrade({ purchase });
  await pressText(PURCHASE_LABEL);
  await waitFor(() => expect(screen.getByLabelText(PURCHASE_LABEL)).not.toBeBusy());

  expect(purchase).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('alert')).toBeNull();
  expect(await getIsProOnServer()).toBe(false);
});

test.each([
  ['the store', () => Promise.reject(new Error('card declined')), /The store didn't complete that/],
  ['the server', async () => ({ receipt: 'expired-receipt' }), "The purchase couldn't be confirmed."],
])(
  'a purchase that %s rejects is reported and leaves the user on free',
  async (_source, purchase, message) => {
    await renderUpgrade({ purchase });
    await pressText(PURCHASE_LABEL);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await getIsProOnServer()).toBe(false);
  },
);

test('with no connection the store is not asked to charge', async () => {
  const purchase = jest.fn();
  await renderUpgrade({ purchase });
  await backend.setFaults([{ mode: 'disconnect' }]);
  await pressText(PURCHASE_LABEL);

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(purchase).not.toHaveBeenCalled();
});

test('a purchase that never reached the server is completed by Restore', async () => {
  await renderUpgrade();
  await backend.setFaults([{ mode: 'disconnect', pathPrefix: '/purchases', count: 1 }]);
  await pressText(PURCHASE_LABEL);
  await screen.findByText(/Your purchase is safe/);
  await pressText('Restore purchases');

  expect(await screen.findByText(ACTIVE_MESSAGE)).toBeOnTheScreen();
  expect(await getIsProOnServer()).toBe(true);
});

test('Restore reports that there is no earlier purchase', async () => {
  await renderUpgrade();
  await pressText('Restore purchases');

  expect(await screen.findByText(/No earlier purchase was found/)).toBeOnTheScreen();
});

test('Pro can be bought when the price could not be loaded', async () => {
  await renderUpgrade({ getStatus: () => Promise.reject(new Error('store unreachable')) });
  await pressText('Get Pro');

  expect(await screen.findByText(ACTIVE_MESSAGE)).toBeOnTheScreen();
});

test('a Pro user is not offered the purchase', async () => {
  await backend.setPro(account.email, true);
  await renderUpgrade();

  expect(screen.getByText(ACTIVE_MESSAGE)).toBeOnTheScreen();
  expect(screen.queryByText(/Get Pro/)).toBeNull();
});

test('a build with no store billing shows an explanation instead of the buttons', async () => {
  await renderUpgrade(unavailableBilling);

  expect(await screen.findByText(/Purchases aren't available in this version/)).toBeOnTheScreen();
  expect(screen.queryByText(/Get Pro|Restore purchases/)).toBeNull();
});
