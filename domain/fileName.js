// The name of an attachment. Clients save the file under it, so it must be one valid path segment.
const MAX_FILE_NAME_BYTES = 255;
const EXTENSION_PATTERN = /\.\w{1,16}$/;

const textEncoder = new TextEncoder();

function truncateFileName(fileName) {
  const extension = EXTENSION_PATTERN.exec(fileName)?.[0] ?? '';
  let stem = '';
  for (const character of fileName.slice(0, fileName.length - extension.length)) {
    if (textEncoder.encode(stem + character + extension).length > MAX_FILE_NAME_BYTES) break;
    stem += character;
  }
  return stem + extension;
}

/** Drops directories and control characters. A name over the file systems' limit keeps its extension. */
export function sanitizeFileName(fileName) {
  const baseName = fileName
    .split(/[/\\]/)
    .at(-1)
    .replace(/\p{Cc}/gu, '')
    .normalize('NFC')
    .trim();
  return /^\.*$/.test(baseName) ? 'attachment' : truncateFileName(baseName);
}
