// Jest mock of expo-file-system over real files in a temporary directory. It fails where the native module
// does: on a missing parent directory, an existing destination, a missing source and an HTTP error status.
import { Buffer } from 'node:buffer';
import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';

const DEFAULT_DISK_SPACE_BYTES = 2 ** 34;

let rootPath = null;
let containerIndex = 0;
let shouldFailNextWrite = false;
let availableDiskSpace = DEFAULT_DISK_SPACE_BYTES;

function getSystemPath(name) {
  rootPath ??= fs.mkdtempSync(path.join(os.tmpdir(), 'underlid-files-'));
  const systemPath = path.join(rootPath, name);
  fs.mkdirSync(systemPath, { recursive: true });
  return systemPath;
}

const getDocumentPath = () => getSystemPath(`documents-${containerIndex}`);
const getCachePath = () => getSystemPath('cache');

function resolvePath([base, ...segments]) {
  const baseUri = typeof base === 'string' ? base : base.uri;
  if (!baseUri.startsWith('file://')) throw new Error(`URI is not absolute: ${baseUri}`);
  return path.resolve(path.join(fileURLToPath(baseUri), ...segments));
}

function beginWrite() {
  availableDiskSpace = shouldFailNextWrite ? 0 : DEFAULT_DISK_SPACE_BYTES;
  if (!shouldFailNextWrite) return;
  shouldFailNextWrite = false;
  throw new Error('ENOSPC (No space left on device)');
}

function prepareDestination(destinationPath, shouldOverwrite) {
  beginWrite();
  if (!fs.existsSync(path.dirname(destinationPath))) throw new Error('Destination directory does not exist');
  if (fs.existsSync(destinationPath) && !shouldOverwrite) throw new Error('Destination already exists');
  fs.rmSync(destinationPath, { recursive: true, force: true });
  return destinationPath;
}

function getDestinationPath(source, destination) {
  const isContainer = destination instanceof Directory && (source instanceof File || destination.exists);
  return isContainer ? path.join(destination.nativePath, source.name) : destination.nativePath;
}

function getStats(entry) {
  return fs.statSync(entry.nativePath, { throwIfNoEntry: false });
}

class FileSystemEntry {
  constructor(...segments) {
    this.nativePath = resolvePath(segments);
  }

  get name() {
    return path.basename(this.nativePath);
  }

  delete() {
    fs.rmSync(this.nativePath, { recursive: true });
  }

  copySync(destination, { overwrite } = {}) {
    fs.accessSync(this.nativePath);
    const destinationPath = prepareDestination(getDestinationPath(this, destination), overwrite);
    fs.cpSync(this.nativePath, destinationPath, { recursive: true });
  }

  moveSync(destination, { overwrite } = {}) {
    fs.accessSync(this.nativePath);
    const destinationPath = prepareDestination(getDestinationPath(this, destination), overwrite);
    fs.renameSync(this.nativePath, destinationPath);
    this.nativePath = destinationPath;
  }

  // Both complete asynchronously, so a caller that omits `await` fails as it would on a device.
  copy(destination, options) {
    return Promise.resolve().then(() => this.copySync(destination, options));
  }

  move(destination, options) {
    return Promise.resolve().then(() => this.moveSync(destination, options));
  }
}

export class File extends FileSystemEntry {
  // As on Android, the response streams into the destination, so a failure leaves a partial file.
  static async downloadFileAsync(url, destination, { headers, idempotent, signal } = {}) {
    if (signal?.aborted) throw new Error('The operation was aborted.');
    const request = http.get(url, { headers, agent: false });
    const abortRequest = () => request.destroy(new Error('The operation was aborted.'));
    signal?.addEventListener('abort', abortRequest);
    try {
      const response = await new Promise((resolve, reject) =>
        request.on('response', resolve).on('error', reject),
      );
      if (response.statusCode < 200 || response.statusCode >= 300) {
        throw new Error(`Unable to download a file: response has status: ${response.statusCode}`);
      }
      await pipeline(response, fs.createWriteStream(prepareDestination(destination.nativePath, idempotent)));
      return new File(destination);
    } finally {
      signal?.removeEventListener('abort', abortRequest);
      request.destroy();
    }
  }

  get uri() {
    return pathToFileURL(this.nativePath).href;
  }

  get exists() {
    return getStats(this)?.isFile() ?? false;
  }

  get size() {
    return getStats(this)?.size ?? 0;
  }

  create({ intermediates, overwrite } = {}) {
    if (intermediates) fs.mkdirSync(path.dirname(this.nativePath), { recursive: true });
    fs.writeFileSync(prepareDestination(this.nativePath, overwrite), '');
  }

  write(content, { encoding = 'utf8' } = {}) {
    beginWrite();
    fs.writeFileSync(this.nativePath, Buffer.from(content, encoding));
  }

  bytesSync() {
    return new Uint8Array(fs.readFileSync(this.nativePath));
  }

  textSync() {
    return fs.readFileSync(this.nativePath, 'utf8');
  }

  async bytes() {
    return this.bytesSync();
  }

  async arrayBuffer() {
    return this.bytesSync().buffer;
  }
}

export class Directory extends FileSystemEntry {
  get uri() {
    return `${pathToFileURL(this.nativePath).href}/`;
  }

  get exists() {
    return getStats(this)?.isDirectory() ?? false;
  }

  get size() {
    return this.exists ? this.list().reduce((sum, entry) => sum + entry.size, 0) : null;
  }

  create({ intermediates = false, idempotent, overwrite } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists && !overwrite) throw new Error('Unable to create directory: it already exists');
    fs.rmSync(this.nativePath, { recursive: true, force: true });
    fs.mkdirSync(this.nativePath, { recursive: intermediates });
  }

  list() {
    return fs
      .readdirSync(this.nativePath, { withFileTypes: true })
      .map((entry) => (entry.isDirectory() ? new Directory(this, entry.name) : new File(this, entry.name)));
  }

  info() {
    if (!this.exists) return { exists: false, uri: this.uri };
    return { exists: true, uri: this.uri, size: this.size, files: this.list().map((entry) => entry.name) };
  }
}

export const Paths = {
  get document() {
    return new Directory(pathToFileURL(getDocumentPath()).href);
  },
  get cache() {
    return new Directory(pathToFileURL(getCachePath()).href);
  },
  get availableDiskSpace() {
    return availableDiskSpace;
  },
};

/** Test control: changes the absolute path of the documents directory, as an iOS app update does. */
export function moveDocumentDirectory() {
  const previousPath = getDocumentPath();
  containerIndex += 1;
  fs.renameSync(previousPath, getDocumentPath());
}

/** Test control: deletes everything in the cache directory, as the system does when storage is low. */
export function emptyCacheDirectory() {
  fs.rmSync(getCachePath(), { recursive: true });
}

/** Test control: the next file write, copy, move or download fails as on a full disk. */
export function failNextWrite() {
  shouldFailNextWrite = true;
}

/** Test control: deletes all files and clears the other controls. */
export function resetMock() {
  if (rootPath) fs.rmSync(rootPath, { recursive: true, force: true });
  rootPath = null;
  shouldFailNextWrite = false;
  availableDiskSpace = DEFAULT_DISK_SPACE_BYTES;
}
