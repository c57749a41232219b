import { getImageDataUrl } from '@daysheaf/core/noteImages';
import { toByteArray as decodeBase64 } from 'base64-js';
import {
  BACKUP_DIRECTORY,
  computeChecksum,
  FORMAT_NAME,
  FORMAT_VERSION,
  IMAGE_LIST_NAME,
  MANIFEST_PATH,
} from './backupFormat.js';
import { createPathAllocator } from './createPathAllocator.js';

// A part is parsed in one step. It can exceed this length by one record.
const PART_LENGTH = 256_000;

const encoder = new TextEncoder();

function describeImageFile({ imageId: title, keyId, content }) {
  if (keyId) return { directory: `${BACKUP_DIRECTORY}/locked-images`, title, extension: '.txt' };
  const [, subtype] = /^data:image\/(\w+)/.exec(getImageDataUrl(content.slice(0, 8)));
  return { directory: 'Images', title, extension: `.${subtype.replace('jpeg', 'jpg')}` };
}

/** Writes the files that a restore reads: parts of records, images and the manifest. */
export class BackupWriter {
  #zip;
  #pause;
  #allocatePath = createPathAllocator();
  #parts = [];
  #buffers = new Map();

  /**
   * @param {import('./ZipWriter.js').ZipWriter} zip
   * @param {import('../import/importTypes.js').Pause} pause
   */
  constructor(zip, pause) {
    this.#zip = zip;
    this.#pause = pause;
  }

  /** Adds a whole record, without what ties it to its account. */
  addRecord(collectionName, { userId: _userId, revision: _revision, ...record }) {
    return this.#addItem(collectionName, record);
  }

  /**
   * @param {{imageId: string, keyId: string | null, content: string}} variant
   * @returns {Promise<string>} The path of its file.
   */
  async addImage(variant) {
    const { imageId, keyId, content } = variant;
    const path = this.#allocatePath(describeImageFile(variant));
    const bytes = keyId ? encoder.encode(content) : decodeBase64(content);
    const sha256 = await computeChecksum(bytes, this.#pause);
    await this.#zip.addFile(path, bytes, { isCompressible: false });
    await this.#addItem(IMAGE_LIST_NAME, { imageId, keyId, path, sha256 });
    return path;
  }

  /** @param {{exportedAt: number, missingImageCount: number, isPartial: boolean}} details */
  async end(details) {
    for (const [collection, buffer] of this.#buffers) await this.#flush(collection, buffer);
    const manifest = { format: FORMAT_NAME, version: FORMAT_VERSION, ...details };
    const parts = this.#parts;
    const sha256 = await computeChecksum(encoder.encode(JSON.stringify(parts)), this.#pause);
    await this.#zip.addFile(MANIFEST_PATH, JSON.stringify({ ...manifest, parts, sha256 }, null, 2));
  }

  async #addItem(collection, item) {
    if (!this.#buffers.has(collection)) {
      this.#buffers.set(collection, { lines: [], length: 0, partCount: 0 });
    }
    const buffer = this.#buffers.get(collection);
    const line = JSON.stringify(item);
    buffer.lines.push(line);
    buffer.length += line.length;
    await (buffer.length >= PART_LENGTH ? this.#flush(collection, buffer) : this.#pause());
  }

  async #flush(collection, buffer) {
    if (buffer.lines.length === 0) return;
    const bytes = encoder.encode(`[\n${buffer.lines.splice(0).join(',\n')}\n]\n`);
    buffer.length = 0;
    buffer.partCount += 1;
    const path = `${BACKUP_DIRECTORY}/${collection}-${buffer.partCount}.json`;
    this.#parts.push({ collection, path, sha256: await computeChecksum(bytes, this.#pause) });
    await this.#zip.addFile(path, bytes);
  }
}
