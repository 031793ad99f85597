// Importing, opening and scanning files, which are keyed by the id of their photo or attachment.
import { SCAN_TIMEOUT_MS } from '../domain/limits.js';
import { ApiError } from '../services/ApiError.js';
import { createSessionThunk } from './createSessionThunk.js';
import { getLocalUri, getStoredName } from './files.js';
import { createFileForm, downloadFile, PHOTO_MIME_TYPE } from './fileTransfer.js';
import { sendRequest } from './requests.js';

async function findLocalUri(session, file) {
  const uri = await getLocalUri(session, file);
  return !uri && file.kind === 'thumbnail' ? getLocalUri(session, { kind: 'photo', id: file.id }) : uri;
}

async function ensureLocalFile(session, file) {
  const localUri = await findLocalUri(session, file);
  if (localUri) return localUri;

  const { downloadsByName } = session;
  const name = getStoredName(file);
  if (!downloadsByName.has(name)) {
    const download = downloadFile(session, file).finally(() => downloadsByName.delete(name));
    downloadsByName.set(name, download);
  }
  await downloadsByName.get(name);
  return getLocalUri(session, file);
}

/** Copies a picked file out of the system cache. Resolves to `{ sizeBytes }`. */
export const importFile = createSessionThunk((session, { id, sourceUri }) =>
  session.services.fileStorage.importFile(session.userId, id, sourceUri),
);

/** Resolves to the local URI of `{ kind, id }`, after downloading it if needed. The URI has no extension. */
export const loadFile = createSessionThunk(ensureLocalFile);

/** Resolves to the suggestions for a photo, or only for the object at `point` ({ x, y }, as fractions). */
export const detectItems = createSessionThunk(async (session, { photoId, point, signal }) => {
  await ensureLocalFile(session, { kind: 'photo', id: photoId });
  const fields = point ? { x: point.x, y: point.y } : {};
  const data = await createFileForm(session, { fileId: photoId, mimeType: PHOTO_MIME_TYPE, fields });
  const rows = await sendRequest(session, {
    method: 'POST',
    url: '/scan',
    data,
    timeout: SCAN_TIMEOUT_MS,
    signal,
  });
  if (!Array.isArray(rows)) throw new ApiError('network_error', 'Response from /scan is not an array');
  return rows;
});
