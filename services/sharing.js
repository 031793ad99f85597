// Opens the system share sheet for a local file.
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { getSharingDirectory } from './sharingDirectory';
import { wrapStorageErrors } from './StorageError';

// The share sheet takes the name, and on iOS also the type, from the path of the file.
const createNamedCopy = wrapStorageErrors(async (uri, fileName) => {
  const source = new File(uri);
  const directory = new Directory(getSharingDirectory(), source.name);
  directory.create({ intermediates: true, idempotent: true });

  // expo-file-system leaves `[`, `]` and `|` in a path segment unescaped, and Android rejects such a URI.
  const copy = new File(directory.uri + encodeURIComponent(fileName));
  await source.copy(copy, { overwrite: true });
  return copy;
});

/** `fileName` must be a single path segment. */
export async function shareFile({ uri, fileName, mimeType }) {
  const copy = await createNamedCopy(uri, fileName);
  await shareAsync(copy.uri, { mimeType, dialogTitle: fileName });
}
