// A failed read or write of the device's key-value storage or files.
export class StorageError extends Error {
  constructor(message, { cause } = {}) {
    super(message, { cause });
    this.name = 'StorageError';
    this.code = 'storage_error';
  }
}

/** Returns an async version of `operation` that reports each of its failures as a StorageError. */
export function wrapStorageErrors(operation) {
  return async (...args) => {
    try {
      return await operation(...args);
    } catch (cause) {
      throw new StorageError(`Device storage operation failed: ${cause?.message}`, { cause });
    }
  };
}
