// Deletes the files on the device that no box, change or draft refers to.
import { isUpload } from '../domain/applyChange.js';
import { getFileId, getStoredName, selectServerFilesById } from './files.js';
import { selectDrafts } from './slices/draftsSlice.js';
import { selectChanges } from './slices/queueSlice.js';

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
  const unreferencedNames = names.filter((name) => !referencedIds.has(getFileId(name)));
  await session.services.fileStorage.deleteFiles(session.userId, unreferencedNames);
}

/** Deletes those of `fileIds` that are unreferenced. The next start retries a failure. */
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
