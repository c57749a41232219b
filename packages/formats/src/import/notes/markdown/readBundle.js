import { parseTimestamp } from '../../parseTimestamp.js';
import { decodeLoosely } from '../../reading/decodeText.js';

const MAX_INFO_BYTES = 100_000;

/** @type {(source: {path: string}) => boolean} Whether it is the text of a TextBundle. */
export const isBundleText = ({ path }) => /\.text(bundle|pack)\/text\.\w+$/i.test(path);

function parseBearInfo(bytes) {
  try {
    return JSON.parse(decodeLoosely(bytes))['net.shinyfrog.bear'];
  } catch {
    return undefined;
  }
}

/**
 * Reads what Bear writes to the `info.json` of a TextBundle.
 * @param {import('../../importTypes.js').ImportSource} source
 * @param {import('../../importTypes.js').ImportContext} context
 * @returns {Promise<{isTrashed?: boolean, pinned?: boolean, createdAt?: number, editedAt?: number}>}
 */
export async function readBearFields(source, { findFile, timeZone }) {
  const file = isBundleText(source) ? findFile('info.json') : null;
  const info = file?.byteCount < MAX_INFO_BYTES && parseBearInfo(await file.readBytes());
  if (!info) return {};
  return {
    isTrashed: Boolean(info.trashed),
    pinned: Boolean(info.pinned),
    createdAt: parseTimestamp(info.creationDate, timeZone),
    editedAt: parseTimestamp(info.modificationDate, timeZone),
  };
}
