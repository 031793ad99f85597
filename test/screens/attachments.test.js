// Attachments on Box edit and Box detail.
import { Buffer } from 'node:buffer';
import { randomBytes, randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { runSyncCycle } from '../../store';
import { queueDocument } from '../mocks/expo-document-picker';
import { resetMock as deleteDeviceFiles } from '../mocks/expo-file-system';
import { getSharedFiles } from '../mocks/expo-sharing';
import { saveBoxForm } from '../support/boxSteps';
import { pressLabel } from '../support/controlSteps';
import { renderApp } from '../support/renderApp';
import { setUpBackend } from '../support/setUpBackend';

const BYTES_PER_MB = 1024 ** 2;
const PDF_MIME_TYPE = 'application/pdf';

const backend = setUpBackend();
let owner;
let box;

beforeEach(async () => {
  owner = await backend.createAccount({ isPro: true });
  box = await owner.createBox({ name: 'Appliances' });
});

const renderEdit = (account = owner) => renderApp({ backend, account, initialUrl: `/box/${box.id}/edit` });
const renderDetail = (account = owner) => renderApp({ backend, account, initialUrl: `/box/${box.id}` });
const getServerFileNames = async () =>
  (await owner.getBox(box.id)).attachments.map(({ fileName }) => fileName);

async function uploadManuals(fileCount) {
  for (let fileNumber = 1; fileNumber <= fileCount; fileNumber += 1) {
    const file = {
      buffer: Buffer.from('manual'),
      fileName: `manual-${fileNumber}.pdf`,
      mimeType: PDF_MIME_TYPE,
    };
    await owner.uploadFile('/attachments', { id: randomUUID(), boxId: box.id, ...file });
  }
}

async function addMember(role, options) {
  const member = await backend.createAccount(options);
  await owner.shareBox(box.id, member.email, role);
  return member;
}

async function pressAddFile() {
  pressLabel('Add file');
  await waitFor(() => expect(screen.getByLabelText('Add file')).not.toBeBusy());
}

function pickFile(overrides) {
  queueDocument({
    name: 'receipt.pdf',
    mimeType: PDF_MIME_TYPE,
    buffer: Buffer.from('receipt'),
    ...overrides,
  });
  return pressAddFile();
}

async function openAttachment(row) {
  const previousCount = getSharedFiles().length;
  fireEvent.press(row);
  await waitFor(() => expect(getSharedFiles()).toHaveLength(previousCount + 1));
  return getSharedFiles().at(-1);
}

test('acceptance check 8: an 11th attachment is blocked with a limit message', async () => {
  await uploadManuals(10);
  await renderEdit();
  await pickFile();

  expect(screen.getByText('A box can hold up to 10 files.')).toBeOnTheScreen();
  expect(screen.queryByText('receipt.pdf')).toBeNull();
});

test.each([
  ['acceptance check 8: a 25 MB file is rejected', { buffer: Buffer.alloc(25 * BYTES_PER_MB) }],
  [
    'a file over 20 MB is rejected when the picker reports no size',
    { buffer: Buffer.alloc(20 * BYTES_PER_MB + 1), size: null },
  ],
])('%s', async (_title, document) => {
  await renderEdit();
  await pickFile(document);

  expect(screen.getByText('File exceeds 20 MB')).toBeOnTheScreen();
  expect(screen.queryByText('receipt.pdf')).toBeNull();
});

test.each([
  ['exactly 20 MB', { buffer: Buffer.alloc(20 * BYTES_PER_MB) }],
  ['0 bytes', { buffer: Buffer.alloc(0) }],
  ['unknown type', { mimeType: null }],
])('a file of %s is attached', async (_description, document) => {
  const { store } = await renderEdit();
  await pickFile(document);
  await saveBoxForm(store);

  expect(await getServerFileNames()).toEqual(['receipt.pdf']);
});

test('one of 10 attachments can be replaced in a single save', async () => {
  await uploadManuals(10);
  const { store } = await renderEdit();
  pressLabel('Remove manual-1.pdf');
  await pickFile();
  await saveBoxForm(store);

  const fileNames = await getServerFileNames();
  expect(fileNames).toContain('receipt.pdf');
  expect(fileNames).not.toContain('manual-1.pdf');
});

test('closing the picker shows no error', async () => {
  await renderEdit();
  await pressAddFile();

  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  ['保証書 (März) #2.pdf', '保証書 (März) #2.pdf'],
  ['100% wool [1]?.pdf', '100% wool [1]?.pdf'],
  ['../../x.pdf', 'x.pdf'],
])(
  '%s downloads as %s, with the same type and bytes, inside the sharing directory',
  async (name, fileName) => {
    const buffer = randomBytes(2000);
    const { store } = await renderEdit();
    await pickFile({ name, buffer });
    await saveBoxForm(store);
    deleteDeviceFiles();

    const sharedFile = await openAttachment(await screen.findByText(fileName));

    expect(sharedFile).toMatchObject({ fileName, mimeType: PDF_MIME_TYPE, buffer });
    expect(sharedFile.filePath).toMatch(/\/cache\/sharing\/[\da-f-]{36}\/[^/]+$/);
  },
);

test('two files named a.pdf are both kept', async () => {
  const { store } = await renderEdit();
  await pickFile({ name: 'a.pdf', buffer: Buffer.from('first') });
  await pickFile({ name: 'a.pdf', buffer: Buffer.from('second') });
  await saveBoxForm(store);
  deleteDeviceFiles();

  for (const row of await screen.findAllByText('a.pdf')) await openAttachment(row);

  expect(
    getSharedFiles()
      .map(({ buffer }) => buffer.toString())
      .sort(),
  ).toEqual(['first', 'second']);
});

test('a file that is not on the device needs a connection', async () => {
  await uploadManuals(1);
  await renderDetail();
  await backend.setFaults([{ mode: 'disconnect' }]);
  fireEvent.press(await screen.findByText('manual-1.pdf'));

  expect(await screen.findByText(/This file isn't on your phone yet/)).toBeOnTheScreen();
});

test('after Pro lapses, a file cannot be added', async () => {
  await uploadManuals(1);
  await backend.setPro(owner.email, false);
  await renderEdit();

  expect(screen.queryByLabelText('Add file')).toBeNull();
});

test('after Pro lapses, a file can be downloaded', async () => {
  await uploadManuals(1);
  await backend.setPro(owner.email, false);
  await renderEdit();

  expect((await openAttachment(await screen.findByText('manual-1.pdf'))).buffer.toString()).toBe('manual');
});

test('a viewer can download a file', async () => {
  await uploadManuals(1);
  await renderDetail(await addMember('viewer'));

  expect((await openAttachment(await screen.findByText('manual-1.pdf'))).buffer.toString()).toBe('manual');
});

test("a free editor can attach a file to a Pro owner's box", async () => {
  const { store } = await renderEdit(await addMember('editor'));
  await pickFile();
  await saveBoxForm(store);

  expect(await getServerFileNames()).toEqual(['receipt.pdf']);
});

test("a free owner's box is locked for a Pro editor, with no upgrade button", async () => {
  await backend.setPro(owner.email, false);
  await renderEdit(await addMember('editor', { isPro: true }));

  expect(screen.getByText("These unlock when the box's owner has Pro.")).toBeOnTheScreen();
  expect(screen.queryByText(/Add file|Upgrade to Pro/)).toBeNull();
});

test('a file that was picked before Pro lapsed is named as the reason that a save fails', async () => {
  const { store } = await renderEdit();
  await pickFile();
  await backend.setPro(owner.email, false);
  await act(() => store.dispatch(runSyncCycle()));

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/^Adding files needs Pro/)).toBeOnTheScreen();
});
