// In-memory file storage. Files are imported from, and exposed as, data: URIs.
import { Buffer } from 'node:buffer';

import { downloadBlob } from '../../../services/downloadBlob.js';

export const encodeDataUri = (buffer) => `data:;base64,${buffer.toString('base64')}`;

export const decodeDataUri = (uri) => Buffer.from(uri.split(',')[1], 'base64');

export function createFakeFileStorage(apiClient) {
  const directories = new Map();

  function getDirectory(userId) {
    if (!directories.has(userId)) directories.set(userId, new Map());
    return directories.get(userId);
  }

  return {
    async importFile(userId, name, sourceUri) {
      const buffer = decodeDataUri(sourceUri);
      getDirectory(userId).set(name, buffer);
      return { sizeBytes: buffer.length };
    },

    async downloadFile(userId, name, request) {
      const blob = await downloadBlob(apiClient, request);
      getDirectory(userId).set(name, Buffer.from(await blob.arrayBuffer()));
    },

    async getFileUri(userId, name) {
      const buffer = getDirectory(userId).get(name);
      return buffer ? encodeDataUri(buffer) : null;
    },

    createFormPart: async (userId, name, type) => new File([getDirectory(userId).get(name)], name, { type }),

    describeFiles: async (userId) => ({
      names: [...getDirectory(userId).keys()],
      usedBytes: [...getDirectory(userId).values()].reduce((sum, buffer) => sum + buffer.length, 0),
    }),

    async deleteFiles(userId, names) {
      for (const name of names) getDirectory(userId).delete(name);
    },

    deleteAllFiles: async (userId) => directories.delete(userId),
  };
}
