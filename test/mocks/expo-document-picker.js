// expo-document-picker. Like the native module, it copies the picked file into the cache under a random name.
import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';

let queuedDocuments = [];

/** Resolves as canceled unless a document is queued. */
export async function getDocumentAsync() {
  if (queuedDocuments.length === 0) return { canceled: true, assets: null };

  const { buffer, name, mimeType, size = buffer.length } = queuedDocuments.shift();
  const file = new File(Paths.cache, randomUUID());
  file.write(buffer);
  return { canceled: false, assets: [{ uri: file.uri, name, mimeType, size, lastModified: Date.now() }] };
}

/** Test control: queues `{ buffer, name, mimeType, size? }`. Android providers may report a null size or type. */
export function queueDocument(document) {
  queuedDocuments.push(document);
}

export function resetMock() {
  queuedDocuments = [];
}
