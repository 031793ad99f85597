// Attachments: file names, limits and Pro.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENTS_PER_BOX } from '../../domain/limits.js';
import { sendRequest } from '../support/backend/sendRequest.js';
import { assertApplied, assertError, assertProperties } from './support/assertions.js';
import { addMember, listFiles, setUpBox, SMALL_JPEG, uploadAttachment } from './support/fixtures.js';

async function downloadAttachments({ backend, owner, box }) {
  const { attachments } = await owner.getBox(box.id);
  return Promise.all(
    attachments.map(async (attachment) => ({
      ...attachment,
      ...(await sendRequest(backend.url, {
        method: 'GET',
        path: `/attachments/${attachment.id}`,
        token: owner.token,
      })),
    })),
  );
}

test('a file keeps its name, type and bytes', async (t) => {
  const fixture = await setUpBox(t);
  const fileName = '保証書 (März) #2.pdf';
  const buffer = Buffer.from([0, 255, 13, 10, 45, 45]);
  await uploadAttachment(fixture.owner, fixture.box.id, { fileName, buffer });

  const [download] = await downloadAttachments(fixture);
  assertProperties(download, { fileName, mimeType: 'application/pdf', sizeBytes: 6, body: buffer });
  assert.equal(download.headers['content-type'], 'application/pdf');
  assert.equal(decodeURIComponent(download.headers['content-disposition'].split("UTF-8''")[1]), fileName);
});

test('two files with the same name are both kept', async (t) => {
  const fixture = await setUpBox(t);
  for (const text of ['first', 'second']) {
    await uploadAttachment(fixture.owner, fixture.box.id, { buffer: Buffer.from(text) });
  }

  assert.deepEqual(
    (await downloadAttachments(fixture)).map(({ body }) => body.toString()),
    ['first', 'second'],
  );
});

const STORED_NAMES = {
  '../../x.pdf': 'x.pdf',
  '..\\..\\x.pdf': 'x.pdf',
  '..': 'attachment',
  '50% "off".pdf': '50% "off".pdf',
  'a\r\nSet-Cookie: b.pdf': 'aSet-Cookie: b.pdf',
};

for (const [fileName, expectedName] of Object.entries(STORED_NAMES)) {
  test(`the fileName field ${JSON.stringify(fileName)} becomes ${expectedName}`, async (t) => {
    const fixture = await setUpBox(t);
    const { backend, owner, box } = fixture;
    const body = { id: randomUUID(), boxId: box.id, fileName };
    await sendRequest(backend.url, {
      method: 'POST',
      path: '/attachments',
      token: owner.token,
      body,
      file: { buffer: SMALL_JPEG },
    });

    assertProperties((await downloadAttachments(fixture))[0], { status: 200, fileName: expectedName });
    assert.deepEqual(listFiles(backend.mediaDirectory), [`attachments/${body.id}`]);
  });
}

test('an HTML file is served as a download that cannot run', async (t) => {
  const fixture = await setUpBox(t);
  await uploadAttachment(fixture.owner, fixture.box.id, { fileName: 'a.html', mimeType: 'text/html' });

  const [{ headers }] = await downloadAttachments(fixture);
  assert.match(headers['content-disposition'], /^attachment/);
  assertProperties(headers, {
    'x-content-type-options': 'nosniff',
    'content-security-policy': "default-src 'none'; sandbox",
    'cache-control': 'no-store',
  });
});

test('a file of exactly 20 MB is accepted', async (t) => {
  const { owner, box } = await setUpBox(t);
  assertApplied(await uploadAttachment(owner, box.id, { buffer: Buffer.alloc(MAX_ATTACHMENT_BYTES) }));
});

for (const sizeBytes of [MAX_ATTACHMENT_BYTES + 1, 25 * 1024 * 1024]) {
  test(`a file of ${sizeBytes} bytes is rejected`, async (t) => {
    const { owner, box } = await setUpBox(t);
    assertError(
      await uploadAttachment(owner, box.id, { buffer: Buffer.alloc(sizeBytes) }),
      413,
      'file_too_large',
    );
  });
}

test('an 11th file is rejected, also among concurrent uploads', async (t) => {
  const { backend, owner, box } = await setUpBox(t);
  const responses = await Promise.all(Array.from({ length: 11 }, () => uploadAttachment(owner, box.id)));

  assert.deepEqual(
    responses.flatMap(({ body }) => body.error?.code ?? []),
    ['attachment_limit'],
  );
  assert.equal(listFiles(backend.mediaDirectory).length, MAX_ATTACHMENTS_PER_BOX);
});

test('repeating the upload of the 10th file succeeds', async (t) => {
  const { owner, box } = await setUpBox(t);
  const ids = Array.from({ length: MAX_ATTACHMENTS_PER_BOX }, () => randomUUID());
  for (const id of ids) await uploadAttachment(owner, box.id, { id });

  assertApplied(await uploadAttachment(owner, box.id, { id: ids.at(-1) }));
});

test('lapsed Pro blocks new files, also for an editor who has Pro', async (t) => {
  const fixture = await setUpBox(t);
  const { backend, owner, box } = fixture;
  const editor = await addMember(fixture, 'editor');
  await backend.setPro(editor.email, true);
  await backend.setPro(owner.email, false);

  assertError(await uploadAttachment(owner, box.id), 402, 'pro_required');
  assertError(await uploadAttachment(editor, box.id), 402, 'pro_required');
});

test('lapsed Pro leaves existing files downloadable', async (t) => {
  const fixture = await setUpBox(t);
  await uploadAttachment(fixture.owner, fixture.box.id);
  await fixture.backend.setPro(fixture.owner.email, false);

  assert.equal((await downloadAttachments(fixture))[0].status, 200);
});
