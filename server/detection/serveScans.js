// The child's side of the inference process: one reply after loading, then one reply per scan.
import { DetectionError } from './DetectionError.js';

function sendError(error) {
  const code = error instanceof DetectionError ? error.code : undefined;
  process.send({ error: { code, message: error.message } });
}

/** `loadScanner` resolves with a function from `{ imageBuffer, point, signal }` to rows. */
export async function serveScans(loadScanner) {
  let scanImage;
  let scanController;

  async function handleScan({ imageBuffer, point }) {
    scanController = new AbortController();
    const rows = await scanImage({ imageBuffer, point, signal: scanController.signal });
    process.send({ rows });
  }

  process.on('disconnect', () => process.exit());
  process.on('message', (message) => {
    if (message.type === 'abort') scanController.abort();
    else handleScan(message).catch(sendError);
  });

  try {
    scanImage = await loadScanner();
    process.send({ isReady: true });
  } catch (error) {
    sendError(error);
  }
}
