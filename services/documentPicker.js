// Opens the system's document picker.
import { getDocumentAsync } from 'expo-document-picker';

import { sanitizeFileName } from '../domain/fileName';

/**
 * Resolves to `{ uri, fileName, mimeType, sizeBytes }`, or to null if the user cancels. `sizeBytes` is null when
 * an Android document provider does not report it.
 */
export async function pickDocument() {
  // The default copy to the cache is needed: expo-file-system can read a streamed content:// URI as empty.
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;

  const [{ uri, name, mimeType, size }] = assets;
  return {
    uri,
    fileName: sanitizeFileName(name),
    mimeType: mimeType || 'application/octet-stream',
    sizeBytes: size ?? null,
  };
}
