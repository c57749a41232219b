import { LIMITS } from '@daysheaf/config';
import { ServiceError } from '@daysheaf/core';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { throwFileError } from './throwFileError.js';

/**
 * @typedef {object} PickedFile
 * @property {string} name
 * @property {number} byteCount
 * @property {() => Promise<Uint8Array>} readBytes For files of up to `LIMITS.importFileBytes`.
 */

/**
 * @typedef {object} FileSystem
 * @property {(filter: {mimeTypes: string[], extensions: string[]}) => Promise<PickedFile | null>} pickFile
 *   Opens the system's picker; null when it is cancelled. Phones filter by `mimeTypes` only.
 *   A file that cannot be read rejects with `fileUnreadable`.
 */

async function pickFile({ mimeTypes }) {
  const { canceled, assets } = await getDocumentAsync({ type: mimeTypes });
  if (canceled) return null;
  const [{ name, uri }] = assets;
  // The picker's copy in the cache directory would outlive a sign-out, so it is deleted at once.
  const cachedCopy = new File(uri);
  try {
    const byteCount = cachedCopy.size;
    const bytes = byteCount <= LIMITS.importFileBytes ? await cachedCopy.bytes() : null;
    const readBytes = async () => {
      if (bytes) return bytes;
      throw new ServiceError('invalidArgument', `byteCount ${byteCount} exceeds importFileBytes.`);
    };
    return { name, byteCount, readBytes };
  } finally {
    cachedCopy.delete();
  }
}

/**
 * Creates the adapter for the phone's document picker.
 * @returns {FileSystem}
 */
export function createFileSystem() {
  return { pickFile: (filter) => pickFile(filter).catch(throwFileError) };
}
