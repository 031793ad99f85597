// expo-sharing. It records the file that each share sheet receives, and requires a readable local file.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

let sharedFiles = [];

export async function shareAsync(url, { mimeType } = {}) {
  const filePath = fileURLToPath(url);
  sharedFiles.push({ filePath, fileName: path.basename(filePath), mimeType, buffer: readFileSync(filePath) });
}

/** Test control: returns `{ filePath, fileName, mimeType, buffer }` for each shared file, oldest first. */
export function getSharedFiles() {
  return sharedFiles;
}

export function resetMock() {
  sharedFiles = [];
}
