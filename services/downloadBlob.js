// Downloads a file into memory, where there is no file system to stream it to.
import { createDownloadError, verifyDownload } from './downloads.js';

const DOWNLOAD_TIMEOUT_MS = 300_000;

export async function downloadBlob(apiClient, { expectedBytes, ...request }) {
  const buffer = await apiClient
    .request({ ...request, responseType: 'arraybuffer', timeout: DOWNLOAD_TIMEOUT_MS })
    .catch((error) => {
      throw error.status ? createDownloadError(request.url, error.status, error) : error;
    });
  const blob = new Blob([buffer]);
  await verifyDownload(blob, expectedBytes);
  return blob;
}
