// SHA-256 for session tokens, email codes and Apple nonces.
import { createHash } from 'node:crypto';

export function hashSha256(text) {
  return createHash('sha256').update(text).digest('hex');
}
