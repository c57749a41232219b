import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

const ID_BYTE_COUNT = 12;
const encoder = new TextEncoder();

/**
 * Derives a record id that is the same on every device and in every import.
 * @param {...(string | number)} parts What identifies the item in its source.
 * @returns {string}
 */
export function deriveId(...parts) {
  return bytesToHex(sha256(encoder.encode(JSON.stringify(parts))).subarray(0, ID_BYTE_COUNT));
}
