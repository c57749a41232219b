import { hash } from 'node:crypto';

/** Returns `length` URL-safe characters of the SHA-256 hash of a string or Buffer. */
export function hashValue(value, length = 20) {
  return hash('sha256', value, 'base64url').slice(0, length);
}
