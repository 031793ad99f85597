// Formats a byte count for display, in the binary units that the attachment limit uses.
const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 ** 2;
const BYTES_PER_GB = 1024 ** 3;

export function formatBytes(byteCount) {
  if (byteCount >= BYTES_PER_GB) return `${(byteCount / BYTES_PER_GB).toFixed(1)} GB`;
  if (byteCount >= BYTES_PER_MB) return `${(byteCount / BYTES_PER_MB).toFixed(1)} MB`;
  return `${Math.ceil(byteCount / BYTES_PER_KB)} KB`;
}
