// Stores photos, thumbnails and attachments on disk as `<directory>/<record id>`.
import { randomUUID } from 'node:crypto';
import { mkdirSync, renameSync, rmSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const MEDIA_DIRECTORIES_BY_TABLE = { photos: ['photos', 'thumbnails'], attachments: ['attachments'] };

export function createMediaStore({ db, mediaDirectory }) {
  const temporaryDirectory = path.join(mediaDirectory, 'tmp');

  /** Unlinks the files of deleted rows. Call it after the deleting transaction has committed. */
  function unlinkDeletedFiles() {
    const relativePaths = db.getValues('SELECT path FROM deletedFiles');
    if (relativePaths.length === 0) return;
    for (const relativePath of relativePaths) {
      rmSync(path.join(mediaDirectory, relativePath), { force: true });
    }
    db.run('DELETE FROM deletedFiles');
  }

  /**
   * Flushes `buffersByPath` to temporary files and calls `commit(publishFiles)`. Calling `publishFiles` inside
   * the transaction that inserts the row ensures that no row refers to a missing or partial file.
   */
  async function stageFiles(buffersByPath, commit) {
    const files = Object.entries(buffersByPath).map(([relativePath, buffer]) => ({
      buffer,
      temporaryPath: path.join(temporaryDirectory, randomUUID()),
      finalPath: path.join(mediaDirectory, relativePath),
    }));
    try {
      for (const file of files) await writeFile(file.temporaryPath, file.buffer, { flush: true });
      commit(() => files.forEach((file) => renameSync(file.temporaryPath, file.finalPath)));
    } finally {
      for (const file of files) await rm(file.temporaryPath, { force: true });
    }
  }

  // Completes any cleanup that a crash interrupted.
  rmSync(temporaryDirectory, { recursive: true, force: true });
  unlinkDeletedFiles();

  for (const name of ['tmp', ...Object.values(MEDIA_DIRECTORIES_BY_TABLE).flat()]) {
    mkdirSync(path.join(mediaDirectory, name), { recursive: true });
  }

  return { mediaDirectory, stageFiles, unlinkDeletedFiles };
}
