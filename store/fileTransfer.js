// Downloads a file to the device, and builds the request body that uploads one.
import { ApiError } from '../services/ApiError.js';
import { runWithSignals } from './concurrency.js';
import { getStoredName, selectServerFilesById } from './files.js';

// A photo that may have transparency is a PNG file. The server reads the format from the bytes, not from this type.
export const PHOTO_MIME_TYPE = 'image/jpeg';

function getDownloadUrl({ kind, id }) {
  if (kind === 'attachment') return `/attachments/${id}`;
  return kind === 'thumbnail' ? `/photos/${id}?size=thumbnail` : `/photos/${id}`;
}

export async function downloadFile(session, file, cancelSignal) {
  const serverFile = selectServerFilesById(session.getState()).get(file.id);
  if (!serverFile) throw new ApiError('not_found', `No accessible box has a ${file.kind} with id ${file.id}`);

  try {
    await runWithSignals([session.signal, cancelSignal], (signal) =>
      session.services.fileStorage.downloadFile(session.userId, getStoredName(file), {
        url: getDownloadUrl(file),
        token: session.token,
        signal,
        expectedBytes: file.kind === 'thumbnail' ? undefined : serverFile.sizeBytes,
      }),
    );
  } catch (error) {
    // A failed download has no body, so a sync cycle establishes whether the 401 came from our server.
    if (error.status === 401) session.scheduler.requestCycle();
    throw error;
  }
}

/** Builds a multipart body of the text `fields` followed by the stored file `fileId`. */
export async function createFileForm(session, { fileId, mimeType, fields = {} }) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
  form.append('file', await session.services.fileStorage.createFormPart(session.userId, fileId, mimeType));
  return form;
}
