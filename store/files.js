// The user's files on the device: their names, their transfer and their deletion.
import { createSelector } from '@reduxjs/toolkit';

import { isUpload } from '../domain/applyChange.js';
import { ApiError } from '../services/ApiError.js';
import { runWithSignals } from './concurrency.js';
import { selectDrafts } from './slices/draftsSlice.js';
import { selectChanges } from './slices/queueSlice.js';
import { selectServerBoxesById } from './slices/serverCopySlice.js';

const THUMBNAIL_SUFFIX = '-thumbnail';

export const PHOTO_MIME_TYPE = 'image/jpeg';

/** `kind` is 'photo', 'thumbnail' or 'attachment'. User-entered names never become part of a path. */
export function getStoredName({ kind, id }) {
  return kind === 'thumbnail' ? `${id}${THUMBNAIL_SUFFIX}` : id;
}

/** Returns `{ kind, id, sizeBytes }` for each photo and attachment of `box`. */
export function listBoxFiles(box) {
  return [
    ...box.photos.map(({ id, sizeBytes }) => ({ kind: 'photo', id, sizeBytes })),
    ...box.attachments.map(({ id, sizeBytes }) => ({ kind: 'attachment', id, sizeBytes })),
  ];
}

export const selectServerFilesById = createSelector([selectServerBoxesById], (boxesById) => {
  const files = Object.values(boxesById).flatMap(listBoxFiles);
  return new Map(files.map((file) => [file.id, file]));
});

/** Resolves to the file's local URI, or to null when it is not on the device. */
export function getLocalUri(session, file) {
  return session.services.fileStorage.getFileUri(session.userId, getStoredName(file));
}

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

async function deleteUnreferencedFiles(session, names) {
  if (names.length === 0) return;
  const state = session.getState();
  const referencedIds = new Set([
    ...selectServerFilesById(state).keys(),
    ...selectChanges(state)
      .filter(isUpload)
      .map((change) => change.entityId),
    ...Object.values(selectDrafts(state)).flatMap((draft) => draft.fileIds),
  ]);
  const unreferencedNames = names.filter((name) => !referencedIds.has(name.replace(THUMBNAIL_SUFFIX, '')));
  await session.services.fileStorage.deleteFiles(session.userId, unreferencedNames);
}

/** Deletes those of `fileIds` that no box, change or draft refers to. The next start retries a failure. */
export function releaseFiles(session, fileIds) {
  const names = fileIds.flatMap((id) => [id, getStoredName({ kind: 'thumbnail', id })]);
  return deleteUnreferencedFiles(session, names).catch(() => {});
}

/** Deletes every unreferenced file. Runs only as a session opens, when no form holds a newly imported one. */
export function deleteOrphanedFiles(session) {
  return session.services.fileStorage
    .describeFiles(session.userId)
    .then(({ names }) => deleteUnreferencedFiles(session, names))
    .catch(() => {});
}
