import { decodeLoosely, decodeText } from './decodeText.js';
import { splitFileName } from './paths.js';

const HEAD_BYTES = 65_536;

/**
 * @param {{path: string, fileName: string, directories: string[]}} entry
 * @param {Uint8Array} bytes
 * @returns {import('../importTypes.js').ImportSource}
 */
export function createSource({ path, fileName, directories }, bytes) {
  const { stem, extension } = splitFileName(fileName);
  let text;
  return {
    path,
    fileName,
    name: stem.replace(/ ?\(\d{1,2}\)$/, '').trim() || stem,
    extension,
    directories,
    bytes,
    head: decodeLoosely(bytes.subarray(0, HEAD_BYTES)),
    get text() {
      return (text ??= decodeText(bytes));
    },
  };
}
