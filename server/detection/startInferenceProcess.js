// The server's side of the inference child process. serveScans.js is the child's side.
import { fork } from 'node:child_process';

import { DetectionError } from './DetectionError.js';

const DEFAULT_TIMEOUT_MS = 120_000;
const MMAP_THRESHOLD_BYTES = 1024 * 1024;

/**
 * Forks `modulePath` and resolves once it has loaded its models. The process takes one scan at a time.
 * It is killed when `signal` aborts, or when loading or a scan exceeds its timeout.
 */
export async function startInferenceProcess({
  modulePath,
  args,
  signal,
  scanTimeoutMs = DEFAULT_TIMEOUT_MS,
}) {
  const child = fork(modulePath, args, {
    // With a fixed threshold, glibc returns a large photo's decode buffers to the system after each scan.
    env: { ...process.env, MALLOC_MMAP_THRESHOLD_: String(MMAP_THRESHOLD_BYTES) },
    execArgv: [],
    serialization: 'advanced',
    signal,
    killSignal: 'SIGKILL',
  });
  let pendingReply;
  let killReason;

  function killChild(reason) {
    killReason ??= reason;
    child.kill('SIGKILL');
  }

  child.on('message', (message) => pendingReply.resolve(message));
  child.on('error', (error) => killChild(error.message));
  const exited = new Promise((resolve) => {
    child.once('close', (exitCode, signalName) => {
      const reason = killReason ?? signalName ?? `exit code ${exitCode}`;
      resolve();
      pendingReply.reject(
        new DetectionError('detector_unavailable', `the inference process ended: ${reason}`),
      );
    });
  });

  function waitForReply(timeoutMs) {
    const timer = setTimeout(() => killChild(`no reply within timeoutMs ${timeoutMs}`), timeoutMs);
    return new Promise((resolve, reject) => {
      pendingReply = { resolve, reject };
    }).finally(() => clearTimeout(timer));
  }

  async function runScan({ imageBuffer, point, signal: scanSignal }) {
    scanSignal?.throwIfAborted();
    if (!child.connected) throw new DetectionError('detector_unavailable', 'the inference process has ended');
    const sendAbort = () => child.send({ type: 'abort' });
    scanSignal?.addEventListener('abort', sendAbort);
    try {
      child.send({ type: 'scan', imageBuffer, point });
      const { rows, error } = await waitForReply(scanTimeoutMs);
      if (error) throw error.code ? new DetectionError(error.code, error.message) : new Error(error.message);
      return rows;
    } finally {
      scanSignal?.removeEventListener('abort', sendAbort);
    }
  }

  const { error } = await waitForReply(DEFAULT_TIMEOUT_MS);
  if (error) {
    killChild(error.message);
    await exited;
    throw new Error(`the models failed to load: ${error.message}`);
  }
  return { runScan, exited };
}
