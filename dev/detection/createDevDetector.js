// The development detector: the real one, with a small CenterNet answering while the real one is unavailable.
import { createDetector } from '../../server/detection/createDetector.js';
import { reportDetectorEvent } from '../../server/detection/reportDetectorEvent.js';
import { startInferenceProcess } from '../../server/detection/startInferenceProcess.js';
import { superviseInference } from '../../server/detection/superviseInference.js';

const CENTER_NET_MODULE_URL = new URL('./centerNetMain.js', import.meta.url);

function reportFallbackEvent(event) {
  console.log(
    event.type === 'ready'
      ? 'Photo scanning uses the small development detector (CenterNet) for now. It names very few things.'
      : `The development detector failed to start: ${event.error.message}`,
  );
}

function createFallbackDetector() {
  return superviseInference({
    startProcess: (signal) => startInferenceProcess({ modulePath: CENTER_NET_MODULE_URL, args: [], signal }),
    onEvent: reportFallbackEvent,
  });
}

/** Has the interface of `createDetector`, plus `isFallbackActive()`. */
export function createDevDetector({ modelDirectory, modelUrl }) {
  let fallbackDetector;

  function handleEvent(event) {
    reportDetectorEvent(event);
    if (event.type === 'unavailable') fallbackDetector ??= createFallbackDetector();
    if (event.type === 'ready') {
      fallbackDetector?.close();
      fallbackDetector = undefined;
    }
  }

  const releaseDetector = createDetector({ modelDirectory, modelUrl, onEvent: handleEvent });
  const getActiveDetector = () => fallbackDetector ?? releaseDetector;

  return {
    getStatus: () => getActiveDetector().getStatus(),
    detectItems: (request) => getActiveDetector().detectItems(request),
    isFallbackActive: () => fallbackDetector !== undefined,
    async close() {
      await releaseDetector.close();
      await fallbackDetector?.close();
    },
  };
}
