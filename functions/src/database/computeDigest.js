import { createHash } from 'node:crypto';

/** Returns the SHA-256 hex digest of `text`, which is a valid document id for any input. */
export function computeDigest(text) {
  return createHash('sha256').update(text).digest('hex');
}
