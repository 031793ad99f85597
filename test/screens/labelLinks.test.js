// `app-box:v1:<boxId>` links, as the system's camera app sends them.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';

import appConfig from '../../app.config';
import { formatQrPayload } from '../../domain/qrPayload';
import { submitSignIn } from '../support/accountSteps';
import { expectBoxDetail } from '../support/boxSteps';
import { pressButton } from '../support/controlSteps';
import { renderApp, waitForPathname } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `app-box://${path}`,
  getLinkingURL: jest.fn(),
}));

const backend = setUpBackend();
let account;
let box;

// The router reads the launch URL from expo-linking on iOS, and from React Native's Linking on Android.
function launchApp({ launchUrl = null, ...options }) {
  getLinkingURL.mockReturnValue(launchUrl);
  Linking.getInitialURL.mockResolvedValue(launchUrl);
  return renderApp({ backend, initialUrl: null, ...options });
}

function openLink(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  return act(() => listener({ url }));
}

async function expectBackToLeadTo(pathname) {
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await waitForPathname(pathname);
}

beforeEach(async () => {
  account = await backend.createAccount();
  box = await account.createBox({ name: 'Winter clothes' });
});

test("the app registers the payload's URL scheme", () => {
  expect(formatQrPayload(box.id).split(':')[0]).toBe(appConfig.scheme);
});

test('a cold start opens the box above the box list, without a connection', async () => {
  await launchApp({ account });
  await backend.setFaults([{ mode: 'disconnect' }]);
  await launchApp({ launchUrl: box.qrPayload });
  await expectBoxDetail(box);
  await expectBackToLeadTo('/');
});

test('a cold start opens the box after sign-in', async () => {
  await launchApp({ launchUrl: box.qrPayload });
  await submitSignIn(account);
  await expectBoxDetail(box);
  await expectBackToLeadTo('/');
});

test('a link that arrives on the sign-in screen opens after sign-in', async () => {
  await launchApp({});
  await openLink(box.qrPayload);
  await submitSignIn(account);
  await expectBoxDetail(box);
});

test('a running app opens the same link each time it arrives', async () => {
  await launchApp({ account });
  await openLink(box.qrPayload);
  await expectBoxDetail(box);
  await expectBackToLeadTo('/');
  await openLink(box.qrPayload);
  await expectBoxDetail(box);
});

test('a link to the box that is open adds no screen', async () => {
  await launchApp({ account });
  await openLink(box.qrPayload);
  await openLink(box.qrPayload);
  await expectBoxDetail(box);
  await expectBackToLeadTo('/');
});

test('a link opens its box while another box is open', async () => {
  const otherBox = await account.createBox({ name: 'Tools' });
  await launchApp({ account, launchUrl: otherBox.qrPayload });
  await expectBoxDetail(otherBox);
  await openLink(box.qrPayload);
  await expectBoxDetail(box);
});

test('a link leaves an unsaved form in place below the box', async () => {
  const otherBox = await account.createBox({ name: 'Tools' });
  await launchApp({ account, launchUrl: otherBox.qrPayload });
  await pressButton('Edit');
  fireEvent.changeText(await screen.findByDisplayValue('Tools'), 'Garden tools');

  await openLink(box.qrPayload);
  await expectBoxDetail(box);
  await expectBackToLeadTo(`/box/${otherBox.id}/edit`);
  expect(screen.getByDisplayValue('Garden tools')).toBeOnTheScreen();
});

test('letter case and encoded white space in a link are ignored', async () => {
  await launchApp({ account, launchUrl: `${box.qrPayload.toUpperCase()}%20%0A` });
  await expectBoxDetail(box);
});

test('a malformed link shows the not-found screen', async () => {
  await launchApp({ account, launchUrl: 'app-box:v1:123' });
  expect(await screen.findByText("That link doesn't lead anywhere")).toBeOnTheScreen();
});
