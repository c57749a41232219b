import { LIMITS } from '@daysheaf/config';
import CRC32 from 'crc-32';
import { Inflate, inflateSync } from 'fflate';
import { createFileError } from '../../importErrors.js';
import { assertImportSize } from '../../importLimits.js';
import { createDamageError, listZipEntries } from './zipDirectory.js';

const METHODS = { stored: 0, deflated: 8 };
// Deflate expands up to 1,032 times, so one slice gives at most 4 MB.
const SLICE_BYTES = { [METHODS.stored]: 1_000_000, [METHODS.deflated]: 4_096 };
// Keep exports three files for a note with an image.
const MAX_FILE_COUNT = 3 * LIMITS.importRecordCount;
const REMEDY = 'Export less at a time, or unpack it and choose only the files that you need.';

/** @type {(bytes: Uint8Array) => boolean} Whether `bytes` starts as a zip archive does. */
export const isArchive = ([first, second, third, fourth]) =>
  first === 0x50 && second === 0x4b && [3, 5, 7].includes(third) && fourth === third + 1;

function createStream(method, packedByteCount, byteCount, append) {
  if (method === METHODS.stored) return { push: append };
  if (packedByteCount > SLICE_BYTES[method]) return new Inflate(append);
  // `Inflate` allocates 160 kB for each entry. The extra byte shows that a stated size is false.
  return { push: (bytes) => append(inflateSync(bytes, { out: new Uint8Array(byteCount + 1) })) };
}

async function unpackEntry({ method, readPackedBytes, byteCount, checksum }, archive, pause) {
  if (archive.error) throw archive.error;
  assertImportSize(byteCount);
  const packedBytes = await readPackedBytes();
  const bytes = new Uint8Array(byteCount);
  let length = 0;
  let actualChecksum = 0;
  function append(chunk) {
    if (length + chunk.length > byteCount) {
      // The other entries are refused too, so that false sizes cannot add up to a long wait.
      archive.error = createFileError(
        `An entry inflates past its stated byteCount ${byteCount}`,
        'This ZIP archive is damaged: it holds more than it states. Export or download it again.',
      );
      throw archive.error;
    }
    bytes.set(chunk, length);
    length += chunk.length;
    actualChecksum = CRC32.buf(chunk, actualChecksum);
  }
  const stream = createStream(method, packedBytes.length, byteCount, append);
  for (let start = 0; start < packedBytes.length; start += SLICE_BYTES[method]) {
    const end = start + SLICE_BYTES[method];
    try {
      stream.push(packedBytes.subarray(start, end), end >= packedBytes.length);
    } catch (error) {
      throw archive.error ?? createDamageError(`Inflating failed with code ${error.code}`);
    }
    await pause();
  }
  if (length < byteCount || actualChecksum !== checksum) {
    throw createDamageError('An entry differs from its stated size or checksum');
  }
  return bytes;
}

function assertReadableEntry({ isEncrypted, method }) {
  if (isEncrypted) {
    throw createFileError(
      'An entry is encrypted',
      'This ZIP archive is protected by a password. Unpack it and choose the files inside.',
    );
  }
  if (!(method in SLICE_BYTES)) {
    throw createFileError(
      `Compression method ${method} is not supported`,
      'This ZIP archive is compressed in a way that Daysheaf cannot read. Unpack it and choose the files inside.',
    );
  }
}

function assertWithinLimits({ byteCount, fileCount }) {
  if (byteCount <= LIMITS.importUnpackedBytes && fileCount <= MAX_FILE_COUNT) return;
  const limit =
    fileCount > MAX_FILE_COUNT
      ? `${MAX_FILE_COUNT.toLocaleString('en-GB')} files`
      : `${LIMITS.importUnpackedBytes / 1_000_000} MB`;
  throw createFileError(
    `byteCount ${byteCount} or fileCount ${fileCount} exceeds its limit`,
    `Unpacked, this ZIP archive takes the import over the limit of ${limit}. ${REMEDY}`,
  );
}

/** @type {(bytes: Uint8Array) => {byteCount: number, readRange: Function}} */
export const createMemoryFile = (bytes) => ({
  byteCount: bytes.length,
  readRange: async (start, end) => bytes.subarray(start, end),
});

/**
 * Like `openArchive` without its limits, for an archive that need not fit in memory.
 * @param {{byteCount: number, readRange: Function}} file
 * @param {import('../importTypes.js').Pause} pause
 * @returns {Promise<import('../importTypes.js').ImportFile[]>}
 */
export async function openLargeArchive(file, pause) {
  const archive = { error: null };
  return (await listZipEntries(file, pause)).map((entry) => ({
    name: entry.name,
    byteCount: entry.byteCount,
    async readBytes() {
      assertReadableEntry(entry);
      return unpackEntry(entry, archive, pause);
    },
  }));
}

/**
 * Lists the files of a zip archive. Each is inflated when it is read, and never past its stated
 * size. Rejects with `invalidFile`.
 * @param {Uint8Array} bytes
 * @param {object} options
 * @param {import('../importTypes.js').Pause} options.pause
 * @param {{byteCount: number, fileCount: number}} [options.totals] Those of the import's earlier
 *   archives. This one's are added unless it is refused.
 * @returns {Promise<import('../importTypes.js').ImportFile[]>}
 */
export async function openArchive(bytes, { pause, totals = { byteCount: 0, fileCount: 0 } }) {
  const archive = { error: null };
  const files = [];
  const newTotals = { ...totals };
  for (const entry of await listZipEntries(createMemoryFile(bytes), pause)) {
    await pause();
    const { name, byteCount } = entry;
    if (/[/\\]$/.test(name)) continue;
    assertReadableEntry(entry);
    newTotals.byteCount += byteCount;
    newTotals.fileCount += 1;
    assertWithinLimits(newTotals);
    files.push({ name, byteCount, readBytes: () => unpackEntry(entry, archive, pause) });
  }
  Object.assign(totals, newTotals);
  return files;
}
