// The names and locations of the user's files on the device.
import { createSelector } from '@reduxjs/toolkit';

import { selectServerBoxesById } from './slices/serverCopySlice.js';

const THUMBNAIL_SUFFIX = '-thumbnail';

/** `kind` is 'photo', 'thumbnail' or 'attachment'. User-entered names never become part of a path. */
export function getStoredName({ kind, id }) {
  return kind === 'thumbnail' ? `${id}${THUMBNAIL_SUFFIX}` : id;
}

export function getFileId(storedName) {
  return storedName.replace(THUMBNAIL_SUFFIX, '');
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
