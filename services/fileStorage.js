// Each user's photos and attachments, in the documents directory. Callers keep only names, because the
// absolute path of that directory changes when iOS updates the app.
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { getAuthorizationHeaders } from './apiClient';
import { ApiError } from './ApiError';
import { createDownloadError, verifyDownload } from './downloads';
import { getSharingDirectory } from './sharingDirectory';
import { StorageError, wrapStorageErrors } from './StorageError';

// expo-file-system reports the HTTP status of a failed download only in its error message.
const HTTP_STATUS_PATTERN = /response has status:? (\d{3})/;

// The cache directories in which Expo's modules return the user's photos, documents and label PDFs.
const OUTPUT_DIRECTORY_NAMES = ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

function getUserDirectory(userId) {
  return new Directory(Paths.document, 'users', userId);
}

function getUserFile(userId, name) {
  return new File(Paths.document, 'users', userId, name);
}

function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

// `writeContent` fills a temporary file, so that a file under its final name is always complete.
async function writeAtomically(userId, name, writeContent) {
  const temporaryName = `${randomUUID()}.tmp`;
  try {
    getUserDirectory(userId).create({ intermediates: true, idempotent: true });
    await writeContent(getUserFile(userId, temporaryName));
    await getUserFile(userId, temporaryName).move(getUserFile(userId, name), { overwrite: true });
  } catch (cause) {
    deleteIfPresent(getUserFile(userId, temporaryName));
    throw cause instanceof ApiError ? cause : new StorageError(`Failed to write file ${name}`, { cause });
  }
}

function convertDownloadError(cause, { url, signal, expectedBytes = 0 }) {
  if (signal.aborted) return new ApiError('canceled', `Download of ${url} was canceled`);

  const statusMatch = HTTP_STATUS_PATTERN.exec(cause.message);
  if (statusMatch) return createDownloadError(url, Number(statusMatch[1]), cause);

  const isDiskFull = Paths.availableDiskSpace <= expectedBytes;
  return isDiskFull ? cause : createDownloadError(url, undefined, cause);
}

export function createFileStorage(apiClient) {
  return {
    async importFile(userId, name, sourceUri) {
      await writeAtomically(userId, name, (file) => new File(sourceUri).copy(file));
      return { sizeBytes: getUserFile(userId, name).size };
    },

    /** A stalled download fails by the platform's idle timeout: 10 s on Android and 60 s on iOS. */
    downloadFile: (userId, name, { url, token, signal, expectedBytes }) =>
      writeAtomically(userId, name, async (file) => {
        const headers = getAuthorizationHeaders(token);
        try {
          await File.downloadFileAsync(apiClient.getAbsoluteUrl(url), file, { headers, signal });
        } catch (error) {
          throw convertDownloadError(error, { url, signal, expectedBytes });
        }
        await verifyDownload(file, expectedBytes);
      }),

    /** Resolves to null when the file is not on the device. */
    getFileUri: wrapStorageErrors((userId, name) => {
      const file = getUserFile(userId, name);
      return file.exists ? file.uri : null;
    }),

    /** Resolves to the value that `FormData.append` takes for the file. */
    createFormPart: wrapStorageErrors((userId, name, type) => ({
      uri: getUserFile(userId, name).uri,
      name,
      type,
    })),

    describeFiles: wrapStorageErrors((userId) => {
      const directory = getUserDirectory(userId);
      if (!directory.exists) return { names: [], usedBytes: 0 };
      const { files, size } = directory.info();
      return { names: files, usedBytes: size };
    }),

    deleteFiles: wrapStorageErrors((userId, names) => {
      for (const name of names) deleteIfPresent(getUserFile(userId, name));
    }),

    deleteAllFiles: wrapStorageErrors(async (userId) => {
      deleteIfPresent(getUserDirectory(userId));
      deleteIfPresent(getSharingDirectory());
      for (const name of OUTPUT_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
      await Image.clearDiskCache();
    }),
  };
}
