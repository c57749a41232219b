import { zipSync } from 'fflate';
import { toBytes } from './runImport.js';

/**
 * @param {Record<string, string | Uint8Array>} contentsByPath
 * @param {{level?: number}} [options]
 * @returns {Uint8Array}
 */
export const createZip = (contentsByPath, options) =>
  zipSync(
    Object.fromEntries(
      Object.entries(contentsByPath).map(([path, content]) => [path, toBytes(content)]),
    ),
    options,
  );

/**
 * Changes each header of an archive's central directory in place.
 * @param {Uint8Array} zip Without a comment.
 * @param {(header: DataView) => void} change
 * @returns {Uint8Array} `zip`.
 */
export function changeHeaders(zip, change) {
  const view = new DataView(zip.buffer, zip.byteOffset);
  for (let offset = view.getUint32(zip.length - 6, true); offset < zip.length - 22;) {
    change(new DataView(zip.buffer, zip.byteOffset + offset));
    offset += 46 + view.getUint16(offset + 28, true);
  }
  return zip;
}

/**
 * @param {Record<string, object[]>} itemsByListName
 * @param {object} [listFields]
 * @returns {string} The text of Takeout's Tasks.json.
 */
export const createGoogleTasks = (itemsByListName, listFields) =>
  JSON.stringify({
    kind: 'tasks#taskLists',
    items: Object.entries(itemsByListName).map(([title, items]) => ({
      kind: 'tasks#tasks',
      title,
      items,
      ...listFields,
    })),
  });
