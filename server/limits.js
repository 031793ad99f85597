// Limits that only the server enforces. docs/server.md lists them for operators.
const MEGABYTE = 1024 * 1024;

export const MAX_JSON_BODY_BYTES = 100 * 1024;

// Uploads in progress are held in memory.
export const MAX_BUFFERED_BYTES = 128 * MEGABYTE;
export const MAX_BUFFERED_BYTES_PER_USER = 64 * MEGABYTE;

export const MAX_IMAGE_SIDE_PIXELS = 16_384;
export const MAX_IMAGE_PIXELS = 120_000_000;
// Progressive JPEG, interlaced PNG and WebP can need memory for every pixel while they are decoded.
export const MAX_BUFFERED_IMAGE_PIXELS = 26_000_000;

export const MAX_INVITATION_MAILS_PER_DAY = 50;

// `points` events are allowed per `duration` seconds.
export const RATE_LIMITS = {
  signUpsPerIp: { points: 200, duration: 3600 },
  failedSignInsPerEmail: { points: 10, duration: 900 },
  failedSignInsPerIp: { points: 100, duration: 900 },
  verificationMailsPerEmail: { points: 5, duration: 3600 },
  passwordResetMailsPerEmail: { points: 5, duration: 21_600 },
  verificationMailsPerUser: { points: 10, duration: 3600 },
  passwordResetRequestsPerIp: { points: 60, duration: 3600 },
};
