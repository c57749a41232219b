import * as SecureStore from 'expo-secure-store';

// 500 code points are at most 2,000 bytes; some iOS releases refuse more than 2,048.
const CHUNK_PATTERN = /.{1,500}/gsu;
// Tokens are also refreshed while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** @typedef {{slot: number, chunkCount: number}} SlotManifest */

// expo-secure-store accepts only `[A-Za-z0-9._-]` in keys, and Firebase's keys hold `:` and `[`.
function getChunkKey(key, slot, index) {
  const encodedKey = key.replace(/[^A-Za-z0-9]/g, (character) => `_${character.charCodeAt(0)}_`);
  return `${encodedKey}.${slot}.${index}`;
}

const readChunk = (key, slot, index) =>
  SecureStore.getItemAsync(getChunkKey(key, slot, index), OPTIONS);

/**
 * Reads the value in a slot.
 * @param {string} key
 * @param {SlotManifest} manifest
 * @returns {Promise<string | null>} Null if a chunk is missing.
 */
export async function readSlot(key, { slot, chunkCount }) {
  const chunks = await Promise.all(
    Array.from({ length: chunkCount }, (_, index) => readChunk(key, slot, index)),
  );
  return chunks.includes(null) ? null : chunks.join('');
}

/**
 * Replaces the value in a slot.
 * @param {string} key
 * @param {number} slot
 * @param {string} value
 * @returns {Promise<SlotManifest>}
 */
export async function writeSlot(key, slot, value) {
  await deleteSlot(key, slot);
  const chunks = value.match(CHUNK_PATTERN) ?? [];
  for (const [index, chunk] of chunks.entries()) {
    await SecureStore.setItemAsync(getChunkKey(key, slot, index), chunk, OPTIONS);
  }
  return { slot, chunkCount: chunks.length };
}

/**
 * Deletes a slot's chunks. Keys cannot be listed, so it probes from index 0 and deletes from the
 * last index: the chunks that an interruption leaves are found again.
 * @param {string} key
 * @param {number} slot
 */
export async function deleteSlot(key, slot) {
  let chunkCount = 0;
  while ((await readChunk(key, slot, chunkCount)) !== null) chunkCount += 1;
  for (let index = chunkCount - 1; index >= 0; index -= 1) {
    await SecureStore.deleteItemAsync(getChunkKey(key, slot, index), OPTIONS);
  }
}
