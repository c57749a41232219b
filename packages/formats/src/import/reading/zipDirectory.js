import { LIMITS } from '@daysheaf/config';
import { createFileError } from '../../importErrors.js';
import { decodeLoosely } from './decodeText.js';

// Offsets follow PKWARE's APPNOTE.TXT, section 4.3. fflate reads archives only from start to end,
// so it can neither inflate one attachment later nor refuse a bad archive before inflating.
const SIGNATURES = { local: 0x04034b50, central: 0x02014b50, end: 0x06054b50, zip64: 0x07064b50 };
const END_RECORD_BYTES = 22;
const ZIP64_RECORD_BYTES = 56;
const LOCAL_HEADER_BYTES = 30;
// The longest comment, and the Zip64 records before the end record.
const MAX_TAIL_BYTES = 0xffff + 1_000;
const ZIP64_FIELD = 0x0001;
const UNICODE_PATH_FIELD = 0x7075;
const ZIP64_MARKER = 0xffffffff;

/** @type {(message: string) => Error} */
export const createDamageError = (message) =>
  createFileError(message, 'This ZIP archive is damaged. Export or download it again.');

const readUint64 = (view, offset) =>
  view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;

async function readView(file, start, byteCount) {
  if (start + byteCount > file.byteCount || byteCount > LIMITS.importFileBytes) {
    throw createDamageError('An offset is outside the archive');
  }
  const bytes = await file.readRange(start, start + byteCount);
  return { bytes, view: new DataView(bytes.buffer, bytes.byteOffset, bytes.length) };
}

async function findDirectory(file) {
  const tailOffset = Math.max(0, file.byteCount - MAX_TAIL_BYTES);
  const { view } = await readView(file, tailOffset, file.byteCount - tailOffset);
  for (let end = view.byteLength - END_RECORD_BYTES; end >= 0; end -= 1) {
    if (view.getUint32(end, true) !== SIGNATURES.end) continue;
    if (end >= 20 && view.getUint32(end - 20, true) === SIGNATURES.zip64) {
      const record = (await readView(file, readUint64(view, end - 12), ZIP64_RECORD_BYTES)).view;
      return { offset: readUint64(record, 48), byteCount: readUint64(record, 40) };
    }
    return { offset: view.getUint32(end + 16, true), byteCount: view.getUint32(end + 12, true) };
  }
  throw createFileError(
    'bytes has no end of central directory record',
    'This ZIP archive is incomplete: its end is missing. Download it again.',
  );
}

function findExtraField(view, start, end, id) {
  for (let offset = start; offset + 4 <= end; offset += 4 + view.getUint16(offset + 2, true)) {
    if (view.getUint16(offset, true) !== id) continue;
    return { start: offset + 4, end: offset + 4 + view.getUint16(offset + 2, true) };
  }
  return null;
}

async function readPackedBytes(file, headerOffset, byteCount) {
  const { view } = await readView(file, headerOffset, LOCAL_HEADER_BYTES);
  if (view.getUint32(0, true) !== SIGNATURES.local) {
    throw createDamageError(`No local header at offset ${headerOffset}`);
  }
  const dataOffset =
    headerOffset + LOCAL_HEADER_BYTES + view.getUint16(26, true) + view.getUint16(28, true);
  return (await readView(file, dataOffset, byteCount)).bytes;
}

function readEntry(file, { bytes, view }, offset) {
  if (view.getUint32(offset, true) !== SIGNATURES.central) {
    throw createDamageError(`No central directory header at offset ${offset}`);
  }
  const nameEnd = offset + 46 + view.getUint16(offset + 28, true);
  const extraEnd = nameEnd + view.getUint16(offset + 30, true);
  const unicodePath = findExtraField(view, nameEnd, extraEnd, UNICODE_PATH_FIELD);
  let zip64Offset = findExtraField(view, nameEnd, extraEnd, ZIP64_FIELD)?.start;
  const [byteCount, packedByteCount, headerOffset] = [24, 20, 42].map((fieldOffset) => {
    const value = view.getUint32(offset + fieldOffset, true);
    if (value !== ZIP64_MARKER || !zip64Offset) return value;
    zip64Offset += 8;
    return readUint64(view, zip64Offset - 8);
  });
  return {
    // macOS writes UTF-8 without setting the flag for it.
    name: decodeLoosely(
      unicodePath
        ? bytes.subarray(unicodePath.start + 5, unicodePath.end)
        : bytes.subarray(offset + 46, nameEnd),
    ),
    isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
    method: view.getUint16(offset + 10, true),
    checksum: view.getInt32(offset + 16, true),
    byteCount,
    readPackedBytes: () => readPackedBytes(file, headerOffset, packedByteCount),
    nextOffset: extraEnd + view.getUint16(offset + 32, true),
  };
}

/**
 * Lists the entries of a zip archive. It reads only the archive's directory.
 * @param {{byteCount: number, readRange: (start: number, end: number) => Promise<Uint8Array>}} file
 * @param {import('../importTypes.js').Pause} pause
 * @returns {Promise<{name: string, isEncrypted: boolean, method: number, checksum: number,
 *   byteCount: number, readPackedBytes: () => Promise<Uint8Array>}[]>}
 */
export async function listZipEntries(file, pause) {
  const { offset, byteCount } = await findDirectory(file);
  const directory = await readView(file, offset, byteCount);
  const entries = [];
  while ((entries.at(-1)?.nextOffset ?? 0) < byteCount) {
    try {
      entries.push(readEntry(file, directory, entries.at(-1)?.nextOffset ?? 0));
    } catch (error) {
      if (error.name !== 'RangeError') throw error;
      throw createDamageError('An offset is outside the directory');
    }
    await pause();
  }
  return entries;
}
