import { getOrCompute, recordIdSchema } from '@daysheaf/core';
import { MAX_CLEAR_CONTENT_LENGTH, MAX_ENCRYPTED_CONTENT_LENGTH } from '@daysheaf/core/noteImages';
import { fromByteArray as encodeBase64 } from 'base64-js';
import * as v from 'valibot';
import { decodeText } from '../import/reading/decodeText.js';
import { createFileError, quoteText } from '../importErrors.js';
import {
  BACKUP_DIRECTORY,
  BACKUP_FILE_PATTERN,
  computeChecksum,
  FORMAT_NAME,
  FORMAT_VERSION,
  IMAGE_LIST_NAME,
  MANIFEST_PATH,
} from './backupFormat.js';

/** @typedef {{path: string, byteCount: number, readBytes: () => Promise<Uint8Array>}} Entry */

/**
 * @typedef {object} Backup
 * @property {number} exportedAt
 * @property {boolean} isPartial
 * @property {number} missingImageCount
 * @property {Map<string, object[]>} records By collection. They are not validated yet.
 * @property {{imageId: string, keyId: string | null, readContent: () => Promise<string>}[]} images
 * @property {string[]} otherPaths Of the entries outside the export's directory.
 */

// No file of a backup comes close: a part holds 256,000 characters and one record of up to 1 MB.
const MAX_FILE_BYTES = 16_000_000;
const CLEAR_CONTENT_PATTERN = /^(\/9j\/|iVBOR|UklGR)/;
const ENVELOPE_PATTERN = /^[1-9][A-Za-z0-9+/=]*$/;

const fileFields = { path: v.string(), sha256: v.string() };
const manifestSchema = v.object({
  format: v.literal(FORMAT_NAME),
  version: v.literal(FORMAT_VERSION),
  exportedAt: v.number(),
  isPartial: v.boolean(),
  missingImageCount: v.number(),
  parts: v.array(v.object({ collection: v.string(), ...fileFields })),
  sha256: v.string(),
});
const partSchema = v.array(v.object({ id: recordIdSchema }));
const imageListSchema = v.array(
  v.object({ imageId: recordIdSchema, keyId: v.nullable(recordIdSchema), ...fileFields }),
);

const createDamageError = (path, problem) =>
  createFileError(
    `A file of the backup ${problem}`,
    `This backup can’t be restored, because ${quoteText(path.split('/').at(-1))} ${problem}. Choose the whole zip, as Daysheaf saved it.`,
  );
const createChangeError = (path) => createDamageError(path, 'is damaged or has been changed');

function parseJson(bytes, path) {
  try {
    return JSON.parse(decodeText(bytes));
  } catch {
    throw createChangeError(path);
  }
}

function findRoot(entries) {
  const roots = new Set(
    entries
      .filter(({ path }) => BACKUP_FILE_PATTERN.test(path))
      .map(({ path }) => path.slice(0, path.lastIndexOf(`${BACKUP_DIRECTORY}/`))),
  );
  if (roots.size === 1) return [...roots][0];
  throw createFileError(
    `entries has ${roots.size} backups`,
    'There is more than one Daysheaf backup here. Restore them one at a time.',
  );
}

async function readManifest(readFile, pause) {
  const manifest = parseJson(await readFile(MANIFEST_PATH), MANIFEST_PATH);
  if (manifest?.version > FORMAT_VERSION) {
    throw createFileError(
      `The backup's version exceeds ${FORMAT_VERSION}`,
      'This backup was made by a newer version of Daysheaf. Update the app, then restore it.',
    );
  }
  if (!v.is(manifestSchema, manifest)) throw createChangeError(MANIFEST_PATH);
  const partList = new TextEncoder().encode(JSON.stringify(manifest.parts));
  if ((await computeChecksum(partList, pause)) !== manifest.sha256) {
    throw createChangeError(MANIFEST_PATH);
  }
  return manifest;
}

// The security rules would refuse any other content, and its upload would be retried for ever.
function getImageContent(bytes, { keyId, path }) {
  const content = keyId ? decodeText(bytes) : encodeBase64(bytes);
  const isValid = keyId
    ? content.length <= MAX_ENCRYPTED_CONTENT_LENGTH && ENVELOPE_PATTERN.test(content)
    : content.length <= MAX_CLEAR_CONTENT_LENGTH && CLEAR_CONTENT_PATTERN.test(content);
  if (!isValid) throw createChangeError(path);
  return content;
}

/**
 * Reads the records of a backup and verifies each of its files. Images are not kept in memory.
 * @param {Entry[]} entries
 * @param {{pause: Function, onProgress?: (fraction: number) => void}} options
 * @returns {Promise<Backup>} Rejects with `invalidFile`.
 */
export async function readBackup(entries, { pause, onProgress }) {
  const root = findRoot(entries);
  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));
  async function readFile(path, sha256) {
    const entry = entriesByPath.get(root + path);
    if (!entry) throw createDamageError(path, 'is missing');
    if (entry.byteCount > MAX_FILE_BYTES) throw createChangeError(path);
    const bytes = await entry.readBytes();
    if (sha256 && (await computeChecksum(bytes, pause)) !== sha256) throw createChangeError(path);
    return bytes;
  }

  const { parts, exportedAt, isPartial, missingImageCount } = await readManifest(readFile, pause);
  const records = new Map();
  for (const [index, { collection, path, sha256 }] of parts.entries()) {
    const items = parseJson(await readFile(path, sha256), path);
    const schema = collection === IMAGE_LIST_NAME ? imageListSchema : partSchema;
    if (!v.is(schema, items)) throw createChangeError(path);
    getOrCompute(records, collection, () => []).push(...items);
    onProgress?.((0.5 * (index + 1)) / parts.length);
    await pause();
  }

  const imageFiles = records.get(IMAGE_LIST_NAME) ?? [];
  records.delete(IMAGE_LIST_NAME);
  const images = [];
  for (const file of imageFiles) {
    getImageContent(await readFile(file.path, file.sha256), file);
    const readContent = async () => getImageContent(await readFile(file.path), file);
    images.push({ imageId: file.imageId, keyId: file.keyId, readContent });
    onProgress?.(0.5 + (0.5 * images.length) / imageFiles.length);
    await pause();
  }
  const otherPaths = entries.map(({ path }) => path).filter((path) => !path.startsWith(root));
  return { exportedAt, isPartial, missingImageCount, records, images, otherPaths };
}
