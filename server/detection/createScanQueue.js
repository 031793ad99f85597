// A bounded queue that runs one scan at a time, round-robin between users.
import { DetectionError } from './DetectionError.js';

// Both limits count waiting scans, not the running one.
export const MAX_QUEUED_SCANS = 24;
export const MAX_QUEUED_SCANS_PER_USER = 6;

export function createScanQueue() {
  let waitingJobs = [];
  let isRunning = false;

  const listUserJobs = (userId) => waitingJobs.filter((job) => job.userId === userId);

  function assertCapacity(userId) {
    if (waitingJobs.length >= MAX_QUEUED_SCANS) {
      throw new DetectionError('scan_queue_full', `the queue holds MAX_QUEUED_SCANS ${MAX_QUEUED_SCANS}`);
    }
    if (listUserJobs(userId).length >= MAX_QUEUED_SCANS_PER_USER) {
      throw new DetectionError(
        'scan_queue_full',
        `the queue holds MAX_QUEUED_SCANS_PER_USER ${MAX_QUEUED_SCANS_PER_USER} for this user`,
      );
    }
  }

  function moveUserJobsToEnd(userId) {
    waitingJobs = [...waitingJobs.filter((job) => job.userId !== userId), ...listUserJobs(userId)];
  }

  async function runWaitingJobs() {
    isRunning = true;
    while (waitingJobs.length > 0) {
      const job = waitingJobs.shift();
      await job.runScan().then(job.resolve, job.reject);
      moveUserJobsToEnd(job.userId);
    }
    isRunning = false;
  }

  /** Resolves with the result of the async `runScan`. Rejects with `signal.reason` as soon as it aborts. */
  function enqueueScan({ userId, signal, runScan }) {
    return new Promise((resolve, reject) => {
      signal?.throwIfAborted();
      assertCapacity(userId);
      const job = { userId, runScan, resolve, reject };
      signal?.addEventListener('abort', () => {
        waitingJobs = waitingJobs.filter((waitingJob) => waitingJob !== job);
        reject(signal.reason);
      });
      waitingJobs.push(job);
      if (!isRunning) runWaitingJobs();
    });
  }

  return { enqueueScan };
}
