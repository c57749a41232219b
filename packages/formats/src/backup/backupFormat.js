import { COLLECTIONS } from '@daysheaf/core';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

export const FORMAT_NAME = 'daysheaf-backup';
/** Raise it for a change that an older app would restore wrongly. docs/export.md has the format. */
export const FORMAT_VERSION = 1;
export const BACKUP_DIRECTORY = 'daysheaf-backup';
export const MANIFEST_PATH = `${BACKUP_DIRECTORY}/manifest.json`;
/** Matches the path of the manifest or a part, inside any directories. */
export const BACKUP_FILE_PATTERN = new RegExp(`(^|/)${BACKUP_DIRECTORY}/[^/.][^/]*\\.json$`);
/** The name of the parts that list image variants instead of records. */
export const IMAGE_LIST_NAME = 'noteImages';
/** The most bytes that are hashed or compressed without a pause. */
export const SLICE_BYTE_COUNT = 32_768;

// A record of `phones` says what one phone has scheduled, which is untrue of a restored copy.
const EXCLUDED_COLLECTION_NAMES = ['phones'];

/** The definitions of the collections that a backup holds, parents first. */
export const BACKUP_COLLECTIONS = Object.values(COLLECTIONS).filter(
  ({ name, writer }) => writer === 'owner' && !EXCLUDED_COLLECTION_NAMES.includes(name),
);

/**
 * @param {Uint8Array} bytes
 * @param {import('../import/importTypes.js').Pause} pause
 * @returns {Promise<string>} SHA-256 in hexadecimal.
 */
export async function computeChecksum(bytes, pause) {
  const hash = sha256.create();
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTE_COUNT) {
    hash.update(bytes.subarray(offset, offset + SLICE_BYTE_COUNT));
    await pause();
  }
  return bytesToHex(hash.digest());
}
