// "Download for offline": fetches every photo and attachment that is not on the device yet.
import notifications from '../locales/en/notifications.js';
import { createSessionThunk } from './createSessionThunk.js';
import { selectServerFilesById } from './files.js';
import { downloadFile } from './fileTransfer.js';
import {
  offlineDownloadCompleted,
  offlineDownloadUpdated,
  offlineFileDownloaded,
} from './slices/offlineDownloadSlice.js';
import { pullServerChanges } from './sync/pull.js';

const CONCURRENT_DOWNLOAD_COUNT = 4;
// Errors that concern one file and leave the others downloadable.
const FILE_ERROR_CODES = ['forbidden', 'not_found', 'deleted', 'internal_error'];

function sumBytes(files) {
  return files.reduce((sum, file) => sum + file.sizeBytes, 0);
}

async function inspectFiles(session) {
  const { names, usedBytes } = await session.services.fileStorage.describeFiles(session.userId);
  const storedNames = new Set(names);
  const files = [...selectServerFilesById(session.getState()).values()];
  return { files, missingFiles: files.filter((file) => !storedNames.has(file.id)), usedBytes };
}

// Resolves to `{ file, error }` for each file that the server could not provide.
async function downloadFiles(session, files, signal) {
  const remainingFiles = [...files];
  const failures = [];

  async function runWorker() {
    while (remainingFiles.length > 0 && !signal.aborted) {
      const file = remainingFiles.shift();
      try {
        await downloadFile(session, file, signal);
        if (!signal.aborted) session.dispatch(offlineFileDownloaded(file.sizeBytes));
      } catch (error) {
        if (!FILE_ERROR_CODES.includes(error.code)) throw error;
        failures.push({ file, error });
      }
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_DOWNLOAD_COUNT }, runWorker));
  return failures;
}

async function downloadInventory(session, signal) {
  await pullServerChanges(session, { signal });
  const { files, missingFiles } = await inspectFiles(session);
  const totalBytes = sumBytes(files);
  session.dispatch(
    offlineDownloadUpdated({ totalBytes, downloadedBytes: totalBytes - sumBytes(missingFiles) }),
  );

  const failures = await downloadFiles(session, missingFiles, signal);
  if (failures.length === 0) return;

  // A file that was deleted or unshared during the download is not a failure.
  await pullServerChanges(session, { signal });
  const failure = failures.find(({ file }) => selectServerFilesById(session.getState()).has(file.id));
  if (failure) throw failure.error;
}

export const measureOfflineDownload = createSessionThunk(async (session) => {
  const { files, missingFiles, usedBytes } = await inspectFiles(session);
  return {
    fileCount: files.length,
    totalBytes: sumBytes(files),
    remainingBytes: sumBytes(missingFiles),
    usedBytes,
  };
});

/** Starts or resumes the download. Resolves when it has ended; `selectOfflineDownload` holds the outcome. */
export const startOfflineDownload = createSessionThunk(async (session) => {
  if (session.offlineDownloadController) return;
  const controller = new AbortController();
  session.offlineDownloadController = controller;
  session.dispatch(offlineDownloadUpdated({ status: 'running', errorCode: null }));

  try {
    await downloadInventory(session, controller.signal);
    if (controller.signal.aborted) return;
    const cachedAt = session.services.clock.now();
    await session.runExclusive(() => session.storage.writeOfflineCachedAt(cachedAt));
    session.dispatch(offlineDownloadCompleted(cachedAt));
    session.services.notify(session.userId, notifications.offlineDownloadComplete);
  } catch (error) {
    if (controller.signal.aborted) return;
    controller.abort();
    session.dispatch(offlineDownloadUpdated({ status: 'failed', errorCode: error.code }));
  } finally {
    if (session.offlineDownloadController === controller) session.offlineDownloadController = null;
  }
});

/** Stops the download. The files that are complete stay, so the next start resumes after them. */
export const cancelOfflineDownload = createSessionThunk((session) => {
  if (!session.offlineDownloadController) return;
  session.offlineDownloadController.abort();
  session.offlineDownloadController = null;
  session.dispatch(offlineDownloadUpdated({ status: 'canceled' }));
});
