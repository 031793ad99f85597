// Polls a detector until it reports a status.
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 120_000;

/** `detector.getStatus` may be async. */
export async function waitForStatus(detector, expectedStatus) {
  const deadline = Date.now() + TIMEOUT_MS;
  while ((await detector.getStatus()) !== expectedStatus) {
    if (Date.now() > deadline) {
      throw new Error(`status is not ${expectedStatus} after TIMEOUT_MS ${TIMEOUT_MS}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
