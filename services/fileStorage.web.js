// Each user's photos and attachments in a browser, as blobs in IndexedDB.
import { delMany, entries, get, set } from 'idb-keyval';

import { downloadBlob } from './downloadBlob';
import { wrapStorageErrors } from './StorageError';

function getKey(userId, name) {
  return `users/${userId}/${name}`;
}

async function describeFiles(userId) {
  const prefix = getKey(userId, '');
  const userEntries = (await entries()).filter(([key]) => key.startsWith(prefix));
  return {
    names: userEntries.map(([key]) => key.slice(prefix.length)),
    usedBytes: userEntries.reduce((sum, [, blob]) => sum + blob.size, 0),
  };
}

export function createFileStorage(apiClient) {
  const objectUrls = new Map();
  const writeBlob = wrapStorageErrors(set);

  async function deleteFiles(userId, names) {
    const keys = names.map((name) => getKey(userId, name));
    await delMany(keys);
    for (const key of keys) {
      URL.revokeObjectURL(objectUrls.get(key));
      objectUrls.delete(key);
    }
  }

  return {
    importFile: wrapStorageErrors(async (userId, name, sourceUri) => {
      const blob = await (await fetch(sourceUri)).blob();
      await set(getKey(userId, name), blob);
      return { sizeBytes: blob.size };
    }),

    async downloadFile(userId, name, request) {
      await writeBlob(getKey(userId, name), await downloadBlob(apiClient, request));
    },

    getFileUri: wrapStorageErrors(async (userId, name) => {
      const key = getKey(userId, name);
      const blob = await get(key);
      if (!blob) return null;
      if (!objectUrls.has(key)) objectUrls.set(key, URL.createObjectURL(blob));
      return objectUrls.get(key);
    }),

    createFormPart: wrapStorageErrors(
      async (userId, name, type) => new File([await get(getKey(userId, name))], name, { type }),
    ),

    describeFiles: wrapStorageErrors(describeFiles),
    deleteFiles: wrapStorageErrors(deleteFiles),
    deleteAllFiles: wrapStorageErrors(async (userId) =>
      deleteFiles(userId, (await describeFiles(userId)).names),
    ),
  };
}
