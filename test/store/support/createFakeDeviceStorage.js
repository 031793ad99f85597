// In-memory device storage with Android's limit on the size of a value, and injectable failures.
import { Buffer } from 'node:buffer';

const MAX_VALUE_BYTES = 2 * 1024 * 1024;

export function createFakeDeviceStorage() {
  const values = new Map();
  let writtenBytes = 0;
  let remainingWriteCount = Infinity;
  let shouldFailNextRead = false;

  // Counted per key, so a multi-key write can fail partway, as it can on iOS.
  function beginWrite() {
    remainingWriteCount -= 1;
    if (remainingWriteCount >= 0) return;
    remainingWriteCount = Infinity;
    throw new Error('Injected write failure');
  }

  function readValue(key) {
    const value = values.get(key) ?? null;
    if (value !== null && value.length > MAX_VALUE_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  return {
    listKeys: async () => [...values.keys()],

    async readEntries(keys) {
      if (shouldFailNextRead) {
        shouldFailNextRead = false;
        throw new Error('Injected read failure');
      }
      return keys.map((key) => [key, readValue(key)]);
    },

    async writeEntries(entries) {
      for (const [key, value] of entries) {
        beginWrite();
        values.set(key, value);
        writtenBytes += Buffer.byteLength(key) + Buffer.byteLength(value);
      }
    },

    async removeKeys(keys) {
      for (const key of keys) {
        beginWrite();
        values.delete(key);
      }
    },

    values,
    getWrittenBytes: () => writtenBytes,

    /** One write fails, after `successfulWriteCount` more keys have been written or removed. */
    failWriteAfter(successfulWriteCount) {
      remainingWriteCount = successfulWriteCount;
    },

    failNextRead() {
      shouldFailNextRead = true;
    },
  };
}
