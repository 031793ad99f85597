// "Download for offline" on the Settings tab.
import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { pressDialogText, pressText } from '../support/controlSteps';
import { renderApp } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';

const FILE_SIZE_BYTES = 100 * 1024;
const FIRST_DOWNLOAD_SUCCEEDS = { mode: 'latency', latencyMs: 0, pathPrefix: '/attachments', count: 1 };

const backend = setUpBackend();
let account;
let box;

function uploadAttachment() {
  const file = { buffer: Buffer.alloc(FILE_SIZE_BYTES), fileName: 'manual.pdf', mimeType: 'application/pdf' };
  return account.uploadFile('/attachments', { id: randomUUID(), boxId: box.id, ...file });
}

async function countDownloadRequests() {
  return (await backend.getRequests()).filter(({ path }) => path.startsWith('/attachments/')).length;
}

async function startDownload() {
  await pressText('Download for offline');
  await pressDialogText('Download');
}

async function downloadFirstFileOnly() {
  await backend.setFaults([FIRST_DOWNLOAD_SUCCEEDS, { mode: 'hang', pathPrefix: '/attachments' }]);
  await startDownload();
  await screen.findByText('100 KB of 200 KB');
}

beforeEach(async () => {
  account = await backend.createAccount({ isPro: true });
  box = await account.createBox();
  await uploadAttachment();
  await uploadAttachment();
  await renderApp({ backend, account, initialUrl: '/settings' });
});

test('the prompt shows the current total size before any file is requested', async () => {
  await screen.findByText('200 KB of photos and files in total');
  await uploadAttachment();
  const initialRequestCount = await countDownloadRequests();

  await pressText('Download for offline');

  await screen.findByText('Download 300 KB?');
  expect(await countDownloadRequests()).toBe(initialRequestCount);
});

test('a running download shows its progress', async () => {
  await downloadFirstFileOnly();

  expect(screen.getByLabelText('Download progress')).toHaveAccessibilityValue({ now: 50 });
});

test('a complete download shows the size used', async () => {
  await startDownload();

  await screen.findByText('Ready to use offline');
  expect(screen.getByText('200 KB used on this phone')).toBeOnTheScreen();
});

test('a canceled download resumes with the remaining file', async () => {
  await downloadFirstFileOnly();
  await pressText('Cancel download');
  await screen.findByText('Download stopped');
  const initialRequestCount = await countDownloadRequests();
  await backend.setFaults([]);

  await pressText('Resume download');

  await screen.findByText('Ready to use offline');
  expect(await countDownloadRequests()).toBe(initialRequestCount + 1);
});

test('after a restart, the prompt counts only the remaining file', async () => {
  await downloadFirstFileOnly();
  await renderApp({ backend, initialUrl: '/settings' });

  await pressText('Download for offline');

  expect(await screen.findByText('Download 100 KB?')).toBeOnTheScreen();
});

test('a lost connection is reported with an offer to resume', async () => {
  await backend.setFaults([{ mode: 'disconnect', pathPrefix: '/attachments' }]);

  await startDownload();

  await screen.findByText('Resume download');
  expect(screen.getByRole('alert')).toHaveTextContent('Needs connection');
});

test('a file added on another device ends the ready state', async () => {
  await startDownload();
  await screen.findByText('Ready to use offline');

  await uploadAttachment();
  await pressText('Sync now');

  await screen.findByText('300 KB of photos and files in total');
  expect(screen.queryByText('Ready to use offline')).toBeNull();
});
