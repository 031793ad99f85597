// Keeps an inference process running, restarts it after a crash, and feeds it from the scan queue.
import { setTimeout as sleep } from 'node:timers/promises';

import { createScanQueue } from './createScanQueue.js';
import { DetectionError } from './DetectionError.js';

const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Returns a detector. `startProcess(signal)` resolves like `startInferenceProcess`. */
export function superviseInference({ startProcess, onEvent, initialRetryDelayMs = 5000 }) {
  const queue = createScanQueue();
  const closeController = new AbortController();
  const closeSignal = closeController.signal;
  let status = 'loading';
  let processPromise;

  async function startWithBackoff() {
    for (let delayMs = initialRetryDelayMs; ; delayMs = Math.min(2 * delayMs, MAX_RETRY_DELAY_MS)) {
      try {
        processPromise = startProcess(closeSignal);
        return await processPromise;
      } catch (error) {
        closeSignal.throwIfAborted();
        status = 'unavailable';
        onEvent({ type: 'unavailable', error });
        await sleep(delayMs, undefined, { signal: closeSignal });
      }
    }
  }

  async function runUntilClosed() {
    try {
      while (!closeSignal.aborted) {
        status = 'loading';
        const { exited } = await startWithBackoff();
        status = 'ready';
        onEvent({ type: 'ready' });
        await exited;
      }
    } catch (error) {
      if (!closeSignal.aborted) throw error;
    }
    status = 'unavailable';
  }

  async function runScan(request) {
    // A scan that was queued behind a crash waits here for the replacement process.
    const inferenceProcess = await processPromise.catch((error) => {
      throw new DetectionError('detector_unavailable', 'the inference process failed to restart', {
        cause: error,
      });
    });
    return inferenceProcess.runScan(request);
  }

  async function detectItems({ imageBuffer, point, userId, signal }) {
    if (status !== 'ready') throw new DetectionError(`detector_${status}`, `detector status is ${status}`);
    return queue.enqueueScan({ userId, signal, runScan: () => runScan({ imageBuffer, point, signal }) });
  }

  const stopped = runUntilClosed();

  async function close() {
    closeController.abort();
    await stopped;
  }

  return { getStatus: () => status, detectItems, close };
}
