// Combines the status of the last offline download with what is on the device now.

/** Returns 'running', 'complete', 'canceled', 'failed' or 'incomplete'. `remainingBytes` may be unknown. */
export function getOfflineDownloadPhase({ status, cachedAt, remainingBytes }) {
  if (status === 'running') return status;
  if (cachedAt && remainingBytes === 0) return 'complete';
  return status === 'canceled' || status === 'failed' ? status : 'incomplete';
}
