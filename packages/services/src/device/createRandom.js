import { getRandomValues } from 'expo-crypto';

/** @typedef {{getBytes: (byteCount: number) => Uint8Array}} Random */

/**
 * Creates the source of cryptographically secure bytes. expo-crypto's `getRandomBytes` is avoided,
 * since it falls back to `Math.random` under a remote debugger.
 * @returns {Random}
 */
export function createRandom() {
  return { getBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)) };
}
