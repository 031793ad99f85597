// An inference process with no model. The text in `imageBuffer` selects how a scan behaves.
import { once } from 'node:events';

import { DetectionError } from '../../../server/detection/DetectionError.js';
import { serveScans } from '../../../server/detection/serveScans.js';

const BEHAVIORS = {
  succeed: ({ point }) => [{ name: 'Mug', point, processId: process.pid }],
  crash: () => process.kill(process.pid, 'SIGKILL'),
  blockEventLoop: () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0),
  rejectImage: () => Promise.reject(new DetectionError('invalid_image', 'imageBuffer is corrupt')),
  waitForAbort: ({ signal }) => once(signal, 'abort').then(() => signal.throwIfAborted()),
};

const [loadErrorMessage] = process.argv.slice(2);
await serveScans(async () => {
  if (loadErrorMessage) throw new Error(loadErrorMessage);
  return (request) => BEHAVIORS[request.imageBuffer.toString()](request);
});
