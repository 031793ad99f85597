// Verifies model files by SHA-256 and downloads those that are missing or damaged.
import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

async function computeSha256(filePath) {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(filePath)) hash.update(chunk);
  return hash.digest('hex');
}

async function fetchBody(url, signal) {
  const response = await fetch(url, { signal }).catch((error) => {
    throw new Error(`GET ${url} failed: ${error.cause?.message || error.message}`, { cause: error });
  });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return response.body;
}

async function* streamParts({ fileName, sizeBytes, partUrls }, { onEvent, signal }) {
  let receivedBytes = 0;
  for (const url of partUrls) {
    for await (const chunk of await fetchBody(url, signal)) {
      receivedBytes += chunk.length;
      if (receivedBytes > sizeBytes) throw new Error(`the download exceeds sizeBytes ${sizeBytes}`);
      onEvent({ type: 'progress', fileName, receivedBytes, totalBytes: sizeBytes });
      yield chunk;
    }
  }
}

async function downloadFile(modelFile, filePath, options) {
  const temporaryPath = `${filePath}.download`;
  await mkdir(dirname(filePath), { recursive: true });
  try {
    await writeFile(temporaryPath, streamParts(modelFile, options));
    const sha256 = await computeSha256(temporaryPath);
    if (sha256 !== modelFile.sha256) {
      throw new Error(`the download has SHA-256 ${sha256}, expected ${modelFile.sha256}`);
    }
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/**
 * Resolves once every file of `modelFiles` is intact in `modelDirectory`. A complete directory needs
 * neither the network nor write access. `modelUrl` is an optional mirror that serves whole files by name.
 */
export async function ensureModelFiles(modelFiles, { modelDirectory, modelUrl, onEvent, signal }) {
  for (const modelFile of modelFiles) {
    const filePath = join(modelDirectory, modelFile.fileName);
    const isPresent = existsSync(filePath);
    if (isPresent && (await computeSha256(filePath)) === modelFile.sha256) continue;

    const partUrls = modelUrl ? [`${modelUrl.replace(/\/$/, '')}/${modelFile.fileName}`] : modelFile.partUrls;
    try {
      await downloadFile({ ...modelFile, partUrls }, filePath, { onEvent, signal });
    } catch (error) {
      const fileState = isPresent ? 'damaged' : 'missing';
      throw new Error(`${filePath} is ${fileState} and could not be downloaded: ${error.message}`, {
        cause: error,
      });
    }
  }
}
